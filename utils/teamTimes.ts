import type { Day, Instant } from '@/domain/days';
import { dayAt, type Span, timeAt } from '@/domain/team/berlinTime';

import type { Formats } from '@/locales/format';

export const WEEKDAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

/** The isolate keeps the start before the end in right-to-left text. */
const range = (start?: string, end?: string) => `\u2066${start}–${end}\u2069`;

export const timesOf = ({ start, end }: { start: Instant; end?: Instant | null }): string =>
	range(timeAt(start), end ? timeAt(end) : '…');

/** Dots stand for a start or an end on another day. */
export function timesOnDay(span: Span, day: Day): string {
	const [start, end] = [span.start, span.end].map((at) => (dayAt(at) === day ? timeAt(at) : '…'));
	return range(start, end);
}

/** Day and times; the second day too where it is another. */
export function spanText(format: Formats, span: Span): string {
	const [first, last] = [span.start, span.end].map((at) => format.day(dayAt(at), WEEKDAY));
	if (first === last) return `${first}, ${timesOf(span)}`;
	return `${first}, ${timeAt(span.start)} – ${last}, ${timeAt(span.end)}`;
}
