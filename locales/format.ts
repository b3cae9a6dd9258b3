import { type Day, type Instant, toDate } from '@/domain/days';
import { type Cents, toDecimal } from '@/domain/money';
import type { DecimalMark } from '@/domain/typedNumbers';

/** Day-first dates in English; in Arabic, the digits that German paperwork uses. */
const LOCALES: Record<string, string> = { en: 'en-GB', ar: 'ar-u-nu-latn' };

const DAY = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

function createFormats(language: string) {
	const locale = LOCALES[language] ?? language;
	const dates = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options);
	const numbers = (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options);
	const euros = numbers({ style: 'currency', currency: 'EUR', maximumFractionDigits: 4 });
	const plain = numbers({ maximumFractionDigits: 4 });
	const percents = numbers({ style: 'percent', maximumFractionDigits: 2 });
	const [days, times, moments] = [dates(DAY), dates(TIME), dates({ ...DAY, ...TIME })];
	const decimalMark: DecimalMark = plain.format(1.5).includes(',') ? ',' : '.';
	const money = (decimal: string, currency = 'EUR') =>
		(currency === 'EUR' ? euros : numbers({ style: 'currency', currency })).format(Number(decimal));
	return {
		locale,
		decimalMark,
		money,
		cents: (cents: Cents) => money(toDecimal(cents)),
		number: (value: string | number) => plain.format(Number(value)),
		/** `19` reads "19 %". */
		percent: (value: string | number) => percents.format(Number(value) / 100),
		day: (day: Day, options?: Intl.DateTimeFormatOptions) =>
			(options ? dates(options) : days).format(toDate(day)),
		/** Takes a day or `YYYY-MM`. */
		month: (month: string) => dates({ month: 'long', year: 'numeric' }).format(toDate(month)),
		time: (instant: Instant) => times.format(new Date(instant)),
		dateTime: (instant: Instant) => moments.format(new Date(instant)),
	};
}

export type Formats = ReturnType<typeof createFormats>;

const byLanguage = new Map<string, Formats>();

export function formatsFor(language: string): Formats {
	const formats = byLanguage.get(language) ?? createFormats(language);
	byLanguage.set(language, formats);
	return formats;
}
