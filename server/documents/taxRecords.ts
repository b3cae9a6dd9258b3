import { and, desc, inArray, ne, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import { documents } from '@/db/tables/documents';
import { salesDocs } from '@/db/tables/sales';
import type { Period, RecordsQuery } from '@/domain/documents/schemas';
import { toDecimal } from '@/domain/money';
import { expenseTotals, isBookedIn } from '@/server/expenses/totals';
import { type Scope, visible } from '@/server/records/scope';
import { matches } from '@/server/records/search';

import { inPeriod } from './documents';

const isIssuedIn = (period: Period) =>
	and(
		inPeriod(salesDocs.date, period),
		inArray(salesDocs.type, ['invoice', 'credit']),
		ne(salesDocs.status, 'draft'),
	);

/** A credit note is stored with positive amounts. */
const signed = (cents: SQLWrapper) =>
	sql<number>`iif(${salesDocs.type} = 'credit', -${cents}, ${cents})`;

/** The cursor is the last row's day and id. */
const before = (cursor: string | undefined, day: SQLWrapper, id: SQLWrapper) =>
	cursor ? sql`(${day}, ${id}) < (${cursor.slice(0, 10)}, ${cursor.slice(10)})` : undefined;

function salesRows(scope: Scope, { cursor, q, ...period }: RecordsQuery) {
	const { id, date, number, customerName, grossTotal, vatTotal, search } = salesDocs;
	return scope.db
		.select({
			...{ date, id, number },
			side: sql<'sale' | 'expense'>`'sale'`,
			name: sql<string>`${customerName}`,
			gross: signed(grossTotal),
			vat: signed(vatTotal),
		})
		.from(salesDocs)
		.where(
			visible(scope, salesDocs, isIssuedIn(period), matches(search, q), before(cursor, date, id)),
		);
}

function expenseRows(scope: Scope, { cursor, q, ...period }: RecordsQuery) {
	const { id, listDate: date, number, supplier, gross, vat, search } = documents;
	return scope.db
		.select({
			...{ date, id, number },
			side: sql<'sale' | 'expense'>`'expense'`,
			name: sql<string>`${supplier}`,
			gross: sql<number>`${gross}`,
			vat: sql<number>`${vat}`,
		})
		.from(documents)
		.where(
			visible(scope, documents, isBookedIn(period), matches(search, q), before(cursor, date, id)),
		);
}

function totalsOf(scope: Scope, period: Period) {
	const sales = scope.db
		.select({ cents: sql<number | null>`sum(${signed(salesDocs.grossTotal)})` })
		.from(salesDocs);
	return {
		sales: toDecimal(sales.where(visible(scope, salesDocs, isIssuedIn(period))).get()?.cents ?? 0),
		expenses: expenseTotals(scope, period).grossTotal,
	};
}

/** The issued invoices and credit notes and the booked expenses of a period, by document date. */
export function taxRecords(scope: Scope, query: RecordsQuery) {
	const { limit = 50 } = query;
	const rows = unionAll(salesRows(scope, query), expenseRows(scope, query))
		.orderBy(desc(sql`1`), desc(sql`2`))
		.limit(limit + 1)
		.all();
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows
			.slice(0, limit)
			.map((row) => ({ ...row, gross: toDecimal(row.gross), vat: toDecimal(row.vat) })),
		nextCursor: last ? last.date + last.id : null,
		totals: totalsOf(scope, query),
	};
}
