import type { CustomerFields, CustomerKind } from '@/domain/customers/schemas';
import type { Day } from '@/domain/days';
import { EU_COUNTRIES } from '@/domain/identifiers';

import type { Content, Format } from './content';
import type { TaxMode } from './taxCases';

export const DEFAULT_FORMATS: Record<CustomerKind, Format> = {
	public: 'xrechnung',
	b2b: 'zugferd',
	b2c: 'pdf',
};

type Buyer = Pick<CustomerFields, 'kind' | 'address' | 'vatId' | 'reverseChargeUntil'>;

/** The usual treatment of a service to this customer on that day. */
export function proposeTaxMode(buyer: Buyer | null, isSmallBusiness: boolean, day: Day): TaxMode {
	const atHome = isSmallBusiness ? 'smallBusiness' : 'standard';
	if (!buyer || buyer.kind === 'b2c') return atHome;
	const { country } = buyer.address;
	if (!EU_COUNTRIES.includes(country)) return 'nonEuService';
	if (country !== 'DE') return buyer.vatId && !buyer.vatId.startsWith('DE') ? 'euService' : atHome;
	const isCertified = (buyer.reverseChargeUntil ?? '') >= day;
	return isCertified && !isSmallBusiness ? 'reverseCharge' : atHome;
}

/** The day whose law applies to a document: its last service day, or else the day of issue. */
export const taxDayOf = (
	content: Pick<Content, 'serviceDate' | 'serviceEnd' | 'issueDate'>,
	today: Day,
): Day => content.serviceEnd ?? content.serviceDate ?? content.issueDate ?? today;
