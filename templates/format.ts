import { type Day, type Instant, TIME_ZONE } from '@/domain/days';
import type { Address } from '@/domain/fields';
import type { LetterLanguage } from '@/domain/languages';
import { type Cents, toDecimal } from '@/domain/money';

const NO_BREAK = '\u00a0';

function createFormat(locale: string, dateOptions: Intl.DateTimeFormatOptions) {
	const decimals = (minimumFractionDigits: number) => {
		const format = new Intl.NumberFormat(locale, {
			minimumFractionDigits,
			maximumFractionDigits: 4,
		});
		return (decimal: string) => format.format(Number(decimal) || 0);
	};
	const [number, price] = [decimals(0), decimals(2)];
	const euros = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
	const days = new Intl.DateTimeFormat(locale, { ...dateOptions, timeZone: 'UTC' });
	const moments = new Intl.DateTimeFormat(locale, {
		...dateOptions,
		hour: '2-digit',
		minute: '2-digit',
		timeZone: TIME_ZONE,
		timeZoneName: 'short',
	});
	const countries = new Intl.DisplayNames(locale, { type: 'region' });
	return {
		/** A quantity, with the decimals that it needs. */
		number,
		/** A unit price, with two to four decimals. */
		price,
		amount: (cents: Cents) => price(toDecimal(cents)),
		money: (cents: Cents) => euros.format(Number(toDecimal(cents))),
		percent: (value: string | number) => `${number(String(value))}${NO_BREAK}%`,
		day: (day: Day) => days.format(new Date(day)),
		moment: (instant: Instant) => moments.format(new Date(instant)),
		/** The country is named only when it is not `home`. */
		addressLines: ({ street, postcode, city, country }: Address, home = 'DE') => [
			street,
			`${postcode} ${city}`,
			...(country === home ? [] : [countries.of(country) ?? country]),
		],
	};
}

export type Format = ReturnType<typeof createFormat>;

const formats: Partial<Record<LetterLanguage, Format>> = {};

/** How figures, days and addresses are written in PDFs, mails and the customer's page. */
export const formatIn = (language: LetterLanguage): Format =>
	(formats[language] ??=
		language === 'de'
			? createFormat('de-DE', { day: '2-digit', month: '2-digit', year: 'numeric' })
			: createFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' }));

export const groupIban = (iban: string): string => iban.replace(/.{4}(?=.)/g, '$& ');
