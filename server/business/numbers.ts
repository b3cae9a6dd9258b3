import { and, eq } from 'drizzle-orm';

import { type businesses, counters } from '@/db/tables/business';
import { type Day, yearOf } from '@/domain/days';
import type { Scope } from '@/server/records/scope';

type Business = typeof businesses.$inferSelect;
export type Series = (typeof counters.$inferSelect)['series'];

export const countersOf = ({ db, businessId }: Scope, series: Series) =>
	db
		.select()
		.from(counters)
		.where(and(eq(counters.businessId, businessId), eq(counters.series, series)))
		.all();

/** The number that a document issued on `day` would get. Only `takeNumber` uses it up. */
export function nextNumber(scope: Scope, business: Business, series: Series, day: Day) {
	const { numberPrefix, quotePrefix, restartNumbersYearly } = business.profile;
	const year = yearOf(day);
	const all = countersOf(scope, series);
	const running = all.filter((counter) => !restartNumbersYearly || counter.year === year);
	const first = series === 'invoice' && all.length === 0 ? business.firstInvoiceNo : 1;
	const serial = Math.max(first, ...running.map(({ last }) => last + 1));
	const prefix = series === 'invoice' ? numberPrefix : quotePrefix;
	return { series, year, serial, text: `${prefix}${year}-${serial}` };
}

export type NextNumber = ReturnType<typeof nextNumber>;

export function takeNumber({ db, businessId }: Scope, { series, year, serial }: NextNumber): void {
	db.insert(counters)
		.values({ businessId, series, year, last: serial })
		.onConflictDoUpdate({
			target: [counters.businessId, counters.series, counters.year],
			set: { last: serial },
		})
		.run();
}
