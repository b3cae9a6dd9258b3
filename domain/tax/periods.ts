import type { BusinessProfile } from '@/domain/business/schemas';
import { addMonths, type Day, endOfMonth, monthOf } from '@/domain/days';

/** A month (`2027-03`), a quarter (`2027-Q1`) or a year (`2027`). */
export type Period = string;
export type Frequency = BusinessProfile['vatPeriod'];

export const RETURN_KINDS = ['vat_advance', 'pnl'] as const;
export type ReturnKind = (typeof RETURN_KINDS)[number];

export const PERIOD_PATTERN = /^20\d\d(-(0[1-9]|1[0-2]|Q[1-4]))?$/;

export interface DayRange {
	from: Day;
	to: Day;
}

export const lengthOf = (period: Period): Frequency | 'year' =>
	period.includes('Q') ? 'quarter' : period.includes('-') ? 'month' : 'year';

export const kindOf = (period: Period): ReturnKind =>
	lengthOf(period) === 'year' ? 'pnl' : 'vat_advance';

/** Its number within the year: 1 to 12, or 1 to 4. */
export const ordinalOf = (period: Period): number => Number(period.slice(5).replace('Q', '') || 1);

const MONTH_COUNT = { month: 1, quarter: 3, year: 12 };

export function rangeOf(period: Period): DayRange {
	const count = MONTH_COUNT[lengthOf(period)];
	const from = addMonths(`${period.slice(0, 4)}-01-01`, (ordinalOf(period) - 1) * count);
	return { from, to: endOfMonth(addMonths(from, count - 1)) };
}

export function monthsOf(period: Period): Period[] {
	const { from } = rangeOf(period);
	return Array.from({ length: MONTH_COUNT[lengthOf(period)] }, (_, index) =>
		monthOf(addMonths(from, index)),
	);
}

export function overlaps(a: Period, b: Period): boolean {
	const [first, second] = [rangeOf(a), rangeOf(b)];
	return first.from <= second.to && second.from <= first.to;
}

/** A year's VAT periods. A quarter with a filed return keeps the length it was filed in. */
export function vatPeriodsOf(year: number, frequency: Frequency, filed: Period[]): Period[] {
	return [1, 2, 3, 4].flatMap((ordinal) => {
		const quarter = `${year}-Q${ordinal}`;
		if (filed.includes(quarter)) return [quarter];
		const months = monthsOf(quarter);
		const isMonthly = frequency === 'month' || months.some((month) => filed.includes(month));
		return isMonthly ? months : [quarter];
	});
}
