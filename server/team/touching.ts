import { and, gt, lt } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { addDays, type Day } from '@/domain/days';
import { HOUR, instantOf, shifted, type Span } from '@/domain/team/berlinTime';

/** Rows that reach into the span. Knowing their greatest length keeps the index range short. */
export const touching = (
	table: { start: SQLiteColumn; end: SQLiteColumn },
	{ start, end }: Partial<Span>,
	maxHours: number,
) =>
	and(
		end ? lt(table.start, end) : undefined,
		start ? gt(table.start, shifted(start, -(maxHours + 1) * HOUR)) : undefined,
		start ? gt(table.end, start) : undefined,
	);

export const spanOfQuery = ({ from, to }: { from?: Day; to?: Day }): Partial<Span> => ({
	start: from && instantOf(from),
	end: to && instantOf(addDays(to, 1)),
});
