import { addDays, type Day, toDate } from '@/domain/days';

import { type Span, spanOfDays } from './berlinTime';

/** Monday to Sunday of the day's week. */
export function weekOf(day: Day) {
	const from = addDays(day, -((toDate(day).getDay() + 6) % 7));
	return {
		from,
		to: addDays(from, 6),
		days: Array.from({ length: 7 }, (_, n) => addDays(from, n)),
	};
}

export function onDay<Item extends Span>(items: Item[], day: Day): Item[] {
	const { start, end } = spanOfDays(day, day);
	return items.filter((item) => item.start < end && item.end > start);
}
