import { and, eq, gte, inArray, lt, lte, ne, not, type SQL, sql } from 'drizzle-orm';

import { salesDocs } from '@/db/tables/sales';
import type { Day } from '@/domain/days';
import type { ListQuery } from '@/domain/fields';
import type { DocListQuery } from '@/domain/sales/schemas';
import { expiringUntil, UNANSWERED } from '@/domain/sales/status';
import { listPage, mapPage } from '@/server/records/pages';
import type { Scope } from '@/server/records/scope';

import { docSummary } from './views';

const { openTotal, dueDate, retentionRelease, retentionTotal, validUntil, status, type } =
	salesDocs;

/** Spelt with a literal, or SQLite would not use the index of open invoices. */
export const IS_OPEN = sql`${openTotal} > 0`;

/** `overdueAmount` in SQL. */
export const overdueSql = (today: Day) => sql<number>`iif(${dueDate} < ${today},
	max(0, ${openTotal} - iif(${retentionRelease} >= ${today}, ${retentionTotal}, 0)), 0)`;

function hasStatus(wanted: NonNullable<DocListQuery['status']>, today: Day): SQL | undefined {
	const isWaiting = and(eq(type, 'quote'), inArray(status, UNANSWERED));
	const isOverdue = sql`(${IS_OPEN} and ${overdueSql(today)} > 0)`;
	const isExpired = sql`(${isWaiting} and ${validUntil} < ${today})`;
	if (wanted === 'overdue') return isOverdue;
	if (wanted === 'expired') return isExpired;
	if (wanted === 'open') return sql`(${IS_OPEN} or (${isWaiting} and ${validUntil} >= ${today}))`;
	if (wanted === 'expiringSoon')
		return and(isWaiting, gte(validUntil, today), lt(validUntil, expiringUntil(today)));
	return and(eq(status, wanted), not(isOverdue), not(isExpired));
}

export const docFilter = ({ today }: Scope, query: DocListQuery): SQL | undefined =>
	and(
		query.type && (query.type === 'billing' ? ne(type, 'quote') : eq(type, query.type)),
		query.status && hasStatus(query.status, today),
		query.customerId ? eq(salesDocs.customerId, query.customerId) : undefined,
		query.from ? gte(salesDocs.date, query.from) : undefined,
		query.to ? lte(salesDocs.date, query.to) : undefined,
	);

export function listDocs(scope: Scope, query: DocListQuery) {
	const page = listPage(scope, salesDocs, query, {
		sort: salesDocs.date,
		descending: true,
		search: salesDocs.search,
		where: docFilter(scope, query),
	});
	return mapPage(page, (doc) => docSummary(scope, doc));
}

/** Open invoices, the longest due first. */
export function listReceivables(scope: Scope, query: ListQuery) {
	const page = listPage(scope, salesDocs, query, {
		sort: dueDate,
		search: salesDocs.search,
		where: IS_OPEN,
	});
	return mapPage(page, (doc) => docSummary(scope, doc));
}
