import { eq, getTableName } from 'drizzle-orm';

import { RETENTION_YEARS } from '@/db/guards';
import { businesses } from '@/db/tables/business';
import { type Day, yearOf } from '@/domain/days';
import type { Scope } from '@/server/records/scope';

import { HOLDINGS, OWN, rowsOf } from './holdings';
import { purge, runFor } from './purge';

/** The records that are under retention in their own right, and the day that each counts from. */
const DATED_RECORDS = {
	sales_docs: 'date',
	postings: 'booking_date',
	settlements: 'date',
	documents: 'list_date',
	bank_txs: 'booking_date',
	tax_returns: 'created_at',
	time_entries: 'start',
	payroll_exports: 'created_at',
};

function latestRecordDay({ db, businessId }: Scope) {
	const days = Object.entries(DATED_RECORDS).map(
		([table, column]) => `select max(${column}) as day from ${table} where ${OWN}`,
	);
	return db.$client
		.prepare<object, Day | null>(`select max(day) from (${days.join(' union all ')})`)
		.pluck()
		.get({ business: businessId });
}

/** Removes all that is not under retention and locks the rest. Call it in a transaction. */
export function closeBusiness(scope: Scope): void {
	for (const holding of HOLDINGS) {
		const { dropped, erased } = holding;
		const [table, rows] = [getTableName(holding.table), rowsOf(holding)];
		if (dropped) runFor(scope, `delete from ${table} where ${rows} and (${dropped})`);
		if (erased) runFor(scope, `update ${table} set ${erased} where ${rows}`);
	}
	const latest = latestRecordDay(scope);
	if (!latest) return purge(scope);
	const lastYear = Math.max(yearOf(latest), yearOf(scope.today)) + RETENTION_YEARS;
	scope.db
		.update(businesses)
		.set({ retainedUntil: `${lastYear}-12-31` })
		.where(eq(businesses.id, scope.businessId))
		.run();
}
