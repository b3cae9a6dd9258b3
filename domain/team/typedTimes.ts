import * as z from 'zod';

import { addDays, type Day, type Instant } from '@/domain/days';
import { says } from '@/domain/findings';

import { dayAt, instantOf, instantsOf, type Span, timeAt } from './berlinTime';

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, says('clockTime'));

/** A time that a form left as it was keeps its moment, which matters in autumn's repeated hour. */
export const momentOf = (day: Day, time: string, stored?: Instant | null): Instant =>
	stored && dayAt(stored) === day && timeAt(stored) === time ? stored : instantOf(day, time);

/** An end before the start lies on the next day. */
export function shiftOf(
	typed: { day: Day; start: string; end: string },
	stored?: { start: Instant; end: Instant | null },
): Span {
	const start = momentOf(typed.day, typed.start, stored?.start);
	const sameDay = momentOf(typed.day, typed.end, stored?.end);
	if (sameDay >= start || typed.end === typed.start) return { start, end: sameDay };
	const repeated = instantsOf(typed.day, typed.end).find((instant) => instant > start);
	return { start, end: repeated ?? momentOf(addDays(typed.day, 1), typed.end, stored?.end) };
}
