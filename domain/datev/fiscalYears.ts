import { addDays, type Day, yearOf } from '@/domain/days';

/** A fiscal year is named by the calendar year in which it begins. */
export const fiscalYearOf = (day: Day, startMonth: number): number =>
	yearOf(day) - (Number(day.slice(5, 7)) < startMonth ? 1 : 0);

export const fiscalYearStart = (year: number, startMonth: number): Day =>
	`${year}-${String(startMonth).padStart(2, '0')}-01`;

export const fiscalYearEnd = (year: number, startMonth: number): Day =>
	addDays(fiscalYearStart(year + 1, startMonth), -1);

/** `2026`, or `2026/27` for a year that does not begin in January. */
export const fiscalYearName = (year: number, startMonth: number): string =>
	startMonth === 1 ? String(year) : `${year}/${String(year + 1).slice(2)}`;
