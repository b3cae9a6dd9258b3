import type { Instant } from '@/domain/days';
import { dayAt, type Span, timeAt } from '@/domain/team/berlinTime';

import type { Formats } from './format';

export const WEEKDAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

/** The isolate keeps the start before the end in right-to-left text. */
export const timesOf = ({ start, end }: { start: Instant; end?: Instant | null }): string =>
	`\u2066${timeAt(start)}–${end ? timeAt(end) : '…'}\u2069`;

/** Day and times; the second day too where it is another. */
export function spanText(format: Formats, span: Span): string {
	const [first, last] = [span.start, span.end].map((at) => format.day(dayAt(at), WEEKDAY));
	if (first === last) return `${first}, ${timesOf(span)}`;
	return `${first}, ${timeAt(span.start)} – ${last}, ${timeAt(span.end)}`;
}
