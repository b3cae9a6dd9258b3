import { parseSteuernummer, validateSteuernummer } from 'validate-steuernummer';

import type { BusinessProfile } from '@/domain/business/schemas';

type Taxpayer = Pick<BusinessProfile, 'taxNumber' | 'state'>;

export const taxNumberDigits = ({ taxNumber }: Taxpayer): string => taxNumber.replace(/\D/g, '');

/** ELSTER's 13 digits, or null if the number has no such form in the business's state. */
export function elsterTaxNumber(taxpayer: Taxpayer): string | null {
	try {
		const options = { bundesland: taxpayer.state ?? undefined };
		return parseSteuernummer(taxNumberDigits(taxpayer), options).normalizedSteuernummer;
	} catch {
		return null;
	}
}

/** The check digit and a list of tax offices, which ages: reason to warn, never to block. */
export const isPlausibleTaxNumber = (elsterNumber: string): boolean =>
	validateSteuernummer(elsterNumber) === undefined;
