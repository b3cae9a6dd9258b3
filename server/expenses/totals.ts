import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { documents } from '@/db/tables/documents';
import type { Period } from '@/domain/documents/schemas';
import { toDecimal } from '@/domain/money';
import { inPeriod, isUnpaid } from '@/server/documents/documents';
import { type Scope, visible } from '@/server/records/scope';

export const isBookedIn = (period: Period) =>
	and(eq(documents.status, 'booked'), inPeriod(documents.listDate, period));

function total(scope: Scope, column: SQLiteColumn, where: SQL | undefined): string {
	const sums = scope.db.select({ cents: sql<number | null>`sum(${column})` }).from(documents);
	return toDecimal(sums.where(visible(scope, documents, where)).get()?.cents ?? 0);
}

/** What was booked in the period, and what is unpaid from any time. */
export const expenseTotals = (scope: Scope, period: Period) => ({
	grossTotal: total(scope, documents.gross, isBookedIn(period)),
	openTotal: total(scope, documents.openTotal, isUnpaid),
});
