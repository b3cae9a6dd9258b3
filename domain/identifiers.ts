import { isValidBIC, isValidIBAN } from 'ibantools';
import { checkVAT, countries } from 'jsvat-next';
import * as z from 'zod';

import { says } from './findings';

const compact = z
	.string()
	.max(60)
	.overwrite((value) => value.replace(/[\s.]/g, '').toUpperCase());

export const iban = compact.refine((value) => isValidIBAN(value), says('iban'));

export const bic = compact.refine(isValidBIC, says('bic'));

export const vatId = compact
	.overwrite((value) => value.replaceAll('-', ''))
	.refine((value) => /^[A-Z]{2}/.test(value) && checkVAT(value, countries).isValid, says('vatId'));

/** Without hyphens, and with A to Z read as 10 to 35, a Leitweg-ID leaves 1 modulo 97. */
export function isLeitwegId(value: string): boolean {
	if (!/^\d{2,12}(-[A-Z\d]{1,30})?-\d{2}$/i.test(value)) return false;
	const digits = [...value.replaceAll('-', '')].map((sign) => parseInt(sign, 36)).join('');
	return BigInt(digits) % 97n === 1n;
}

export const leitwegId = compact.refine(isLeitwegId, says('leitwegId'));

// prettier-ignore
export const EU_COUNTRIES: readonly string[] = [
	'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU',
	'IE', 'IT', 'LT', 'LU', 'LV', 'MT', 'NL', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
];
