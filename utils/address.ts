import type { Address } from '@/domain/fields';

export const addressLine = ({ street, postcode, city, country }: Address) =>
	[street, `${postcode} ${city}`, country !== 'DE' && country].filter(Boolean).join(', ');
