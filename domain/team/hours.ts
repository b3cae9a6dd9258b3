import type { Day, Instant } from '@/domain/days';
import { type Finding, findingIf } from '@/domain/findings';
import { fractionOf, split } from '@/domain/money';

import { clipped, daysOf, minutesOf, type Span, spanOfDays } from './berlinTime';

/** A full day, and the hour that the autumn clock change adds to it. */
export const MAX_ENTRY_HOURS = 25;

export interface Work extends Span {
	breakMin: number;
}

/** Work that is still running has no end. */
export interface OpenWork extends Omit<Work, 'end'> {
	end?: Instant | null;
}

export interface DayOfWork extends Work {
	day: Day;
	minutes: number;
}

export const isFinished = <Entry extends OpenWork>(entry: Entry): entry is Entry & Work =>
	Boolean(entry.end);

export const workedMinutes = (work: Work): number => minutesOf(work) - work.breakMin;

/** Cuts work at German midnight. When the break was taken is unknown, so the days share it. */
export function byDay(work: Work): DayOfWork[] {
	const parts = daysOf(work).map((day) => ({ day, ...clipped(work, spanOfDays(day, day)) }));
	const breaks = split(work.breakMin, parts.map(minutesOf));
	return parts.map((part, index) => {
		const breakMin = breaks[index] ?? 0;
		return { ...part, breakMin, minutes: workedMinutes({ ...part, breakMin }) };
	});
}

export const daysWithin = (work: Work, from: Day, to: Day): DayOfWork[] =>
	byDay(work).filter(({ day }) => day >= from && day <= to);

/** Decimal hours, in hundredths. Add the minutes first and round once. */
export const hundredthsOf = (minutes: number): number => fractionOf(minutes, 100, 60);

/** `7:05` */
export const hoursAndMinutes = (minutes: number): string =>
	`${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export function checkWork(work: OpenWork): Finding[] {
	if (!isFinished(work)) return [];
	if (work.end <= work.start) return [{ field: 'end', code: 'endNotAfterStart' }];
	const length = minutesOf(work);
	return [
		...findingIf(length > MAX_ENTRY_HOURS * 60, 'end', 'entryTooLong'),
		...findingIf(work.breakMin > 0 && work.breakMin >= length, 'breakMin', 'breakTooLong'),
	];
}
