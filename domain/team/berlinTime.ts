import { addDays, berlinDay, type Day, type Instant, TIME_ZONE } from '@/domain/days';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

const BERLIN_TIME = new Intl.DateTimeFormat('sv-SE', {
	timeZone: TIME_ZONE,
	hour: '2-digit',
	minute: '2-digit',
	hourCycle: 'h23',
});

/** `HH:mm` on a German clock, wherever the machine stands. */
export const timeAt = (instant: Instant): string => BERLIN_TIME.format(new Date(instant));

export const dayAt = (instant: Instant): Day => berlinDay(new Date(instant));

export const shifted = (instant: Instant, milliseconds: number): Instant =>
	new Date(Date.parse(instant) + milliseconds).toISOString();

/** When German clocks show this: never in spring's skipped hour, twice in autumn's repeated one. */
export const instantsOf = (day: Day, time: string): Instant[] =>
	['+02:00', '+01:00']
		.map((offset) => new Date(`${day}T${time}:00${offset}`).toISOString())
		.filter((instant) => timeAt(instant) === time);

/** The first such moment. A clock that was not put forward decides a skipped time. */
export const instantOf = (day: Day, time = '00:00'): Instant =>
	instantsOf(day, time)[0] ?? new Date(`${day}T${time}:00+01:00`).toISOString();

export interface Span {
	start: Instant;
	end: Instant;
}

const midnights = new Map<Day, Instant>();

/** Remembered, since a month of hours asks for the same few days a thousand times. */
function midnightOf(day: Day): Instant {
	const midnight = midnights.get(day) ?? instantOf(day);
	midnights.set(day, midnight);
	return midnight;
}

/** From the first moment of `from` to the first moment after `to`. */
export const spanOfDays = (from: Day, to: Day): Span => ({
	start: midnightOf(from),
	end: midnightOf(addDays(to, 1)),
});

/** The days that a span touches; one that ends at midnight does not touch the next. */
export function daysOf({ start, end }: Span): Day[] {
	const first = dayAt(start);
	const days = [first];
	for (let day = addDays(first, 1); midnightOf(day) < end; day = addDays(day, 1)) days.push(day);
	return days;
}

/** The part of a span that lies within `bounds`. */
export const clipped = (span: Span, bounds: Span): Span => ({
	start: span.start > bounds.start ? span.start : bounds.start,
	end: span.end < bounds.end ? span.end : bounds.end,
});

const minuteOf = (instant: Instant) => Math.floor(Date.parse(instant) / MINUTE);

/** Seconds are dropped from both ends, so a length always agrees with the times shown. */
export const minutesOf = ({ start, end }: Span): number => minuteOf(end) - minuteOf(start);

/** Spans that only meet, one ending in the minute in which the other starts, do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
	minuteOf(a.start) < minuteOf(b.end) && minuteOf(b.start) < minuteOf(a.end);
