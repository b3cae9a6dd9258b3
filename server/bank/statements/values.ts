import { composeIBAN } from 'ibantools';

import type { Entry } from '@/domain/bank/statement';
import type { Day } from '@/domain/days';
import { amount, day, singleLine } from '@/domain/fields';
import { type Cents, toCents } from '@/domain/money';

import { unreadable } from './unreadable';

const MAX_NAME = 200;
const MAX_PURPOSE = 4000;

const anyLine = singleLine(Infinity);

const tidy = (text: string, max: number) => anyLine.parse(text.replace(/\s+/g, ' ').slice(0, max));

/** Goes by the shape alone: a bank's own file needs no proof of its check digits. */
export function asIban(text: string): string | null {
	const compact = text.replace(/\s/g, '').toUpperCase();
	return /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(compact) ? compact : null;
}

/** `BLZ/number` becomes the IBAN, so that an account is the same one in every format. */
export function accountName(text: string): string | null {
	const bare = text.replace(/\s/g, '').replace(/EUR$/, '');
	const [, bankCode, number] = /^(\d{8})\/?0*(\d{1,10})$/.exec(bare) ?? [];
	const composed =
		number && composeIBAN({ countryCode: 'DE', bban: bankCode + number.padStart(10, '0') });
	return composed || asIban(bare.split('/').at(-1) ?? '') || tidy(bare, 40) || null;
}

/** `place` is the line or the entry's number, for the message. */
export function checkedCents(decimal: string | null, place: number, written: string): Cents {
	const { data } = amount.safeParse(decimal?.replace(/(\.\d\d)0+$/, '$1'));
	if (data === undefined) throw unreadable('statementAmount', { place, value: tidy(written, 40) });
	return toCents(data);
}

export function checkedDay(read: string | null, place: number, written: string): Day {
	const { data } = day.safeParse(read);
	if (data === undefined) throw unreadable('statementDate', { place, value: tidy(written, 40) });
	return data;
}

export function requireEuro(currency: string): void {
	if (!/^(EUR|EURO|€)?$/i.test(currency.trim())) {
		throw unreadable('statementCurrency', { currency: tidy(currency, 10) });
	}
}

const SEPA_TAG = /(EREF|KREF|MREF|CRED|DEBT|COAM|OAMT|SVWZ|ABWA|ABWE|IBAN|BIC)\+/;

/** Of a text with SEPA tags, the part that the payer wrote; references only if there is none. */
function withoutSepaTags(text: string): string {
	const parts = text.split(SEPA_TAG);
	const at = parts.indexOf('SVWZ');
	return at < 0 ? text : `${parts[0]} ${parts[at + 1]}`;
}

/** Some banks put the payer's invoice number only into the end-to-end reference. */
export const purposeOr = (purpose: string, ...fallbacks: string[]): string =>
	[purpose, ...fallbacks].find((text) => !/^\s*(NOTPROVIDED)?\s*$/.test(text)) ?? '';

type RawEntry = Omit<Entry, 'counterpartyIban'> & { counterpartyAccount: string };

export const toEntry = (raw: RawEntry): Entry => ({
	bookingDate: raw.bookingDate,
	amount: raw.amount,
	counterparty: tidy(raw.counterparty, MAX_NAME),
	counterpartyIban: asIban(raw.counterpartyAccount),
	purpose: tidy(withoutSepaTags(raw.purpose), MAX_PURPOSE),
});
