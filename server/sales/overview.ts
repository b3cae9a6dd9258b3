import { and, between, count, eq, notInArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { effects } from '@/db/tables/ledger';
import { salesDocs } from '@/db/tables/sales';
import { regimeOn } from '@/domain/business/regimes';
import { addMonths, type Day, monthOf, startOfMonth, yearOf } from '@/domain/days';
import { sum, toCents, toDecimal } from '@/domain/money';
import type { DocListQuery } from '@/domain/sales/schemas';
import { limitWarning, UNCOUNTED_CASES } from '@/domain/sales/smallBusinessLimit';
import { expiringUntil, UNANSWERED } from '@/domain/sales/status';
import { getBusiness } from '@/server/business/business';
import { type Scope, visible } from '@/server/records/scope';

import { docFilter, IS_OPEN, overdueSql } from './lists';

const total = (value: SQLWrapper) => sql<number>`coalesce(sum(${value}), 0)`;

export function receivableTotals(scope: Scope, where?: SQL) {
	const overdue = overdueSql(scope.today);
	const [row] = scope.db
		.select({
			openCount: count(),
			open: total(salesDocs.openTotal),
			overdueCount: total(sql`${overdue} > 0`),
			overdue: total(overdue),
		})
		.from(salesDocs)
		.where(visible(scope, salesDocs, IS_OPEN, where))
		.all();
	const { openCount = 0, open = 0, overdueCount = 0, overdue: late = 0 } = row ?? {};
	return { openCount, openTotal: toDecimal(open), overdueCount, overdueTotal: toDecimal(late) };
}

/** What the customer owes, less what is to be refunded to them. */
export function customerBalance(scope: Scope, customerId: string) {
	const [row] = scope.db
		.select({ balance: total(salesDocs.openTotal), overdue: total(overdueSql(scope.today)) })
		.from(salesDocs)
		.where(visible(scope, salesDocs, eq(salesDocs.customerId, customerId)))
		.all();
	return { balance: toDecimal(row?.balance ?? 0), overdueTotal: toDecimal(row?.overdue ?? 0) };
}

/** The share won counts every quote that is decided: ordered, turned down or run out. */
export function quoteTotals(scope: Scope) {
	const { status, validUntil, netTotal } = salesDocs;
	const isValid = sql`${validUntil} >= ${scope.today}`;
	const rows = scope.db
		.select({
			status,
			all: count(),
			valid: total(isValid),
			validNet: total(sql`iif(${isValid}, ${netTotal}, 0)`),
			expiring: total(sql`${isValid} and ${validUntil} < ${expiringUntil(scope.today)}`),
		})
		.from(salesDocs)
		.where(visible(scope, salesDocs, eq(salesDocs.type, 'quote')))
		.groupBy(status)
		.all();
	const add = (statuses: string[], key: 'all' | 'valid' | 'validNet' | 'expiring') =>
		sum(rows.filter((row) => statuses.includes(row.status)).map((row) => row[key]));
	const openCount = add(UNANSWERED, 'valid');
	const won = add(['accepted', 'converted'], 'all');
	const lost = add(['declined', 'withdrawn', ...UNANSWERED], 'all') - openCount;
	return {
		openCount,
		openNet: toDecimal(add(UNANSWERED, 'validNet')),
		expiringCount: add(UNANSWERED, 'expiring'),
		wonPercent: won + lost > 0 ? Math.round((won * 100) / (won + lost)) : null,
	};
}

/** The heads of the grouped list, newest first. Grouping by day follows the index and needs no sort. */
export function quartersOf(scope: Scope, type: DocListQuery['type']) {
	const days = scope.db
		.select({ day: salesDocs.date, count: count(), unpaid: total(IS_OPEN) })
		.from(salesDocs)
		.where(visible(scope, salesDocs, docFilter(scope, { type })))
		.groupBy(salesDocs.date)
		.all();
	const quarters = new Map<Day, { from: Day; count: number; unpaid: number }>();
	for (const { day, ...counts } of days.reverse()) {
		const firstMonth = Math.floor((Number(day.slice(5, 7)) - 1) / 3) * 3 + 1;
		const from = `${yearOf(day)}-${String(firstMonth).padStart(2, '0')}-01`;
		const quarter = quarters.get(from) ?? { from, count: 0, unpaid: 0 };
		quarters.set(from, {
			from,
			count: quarter.count + counts.count,
			unpaid: quarter.unpaid + counts.unpaid,
		});
	}
	return [...quarters.values()];
}

const receivedByDay = (scope: Scope, from: Day, to: Day, where?: SQL) =>
	scope.db
		.select({ day: sql<Day>`${effects.cashDate}`, net: total(effects.net) })
		.from(effects)
		.where(
			visible(
				scope,
				effects,
				between(effects.cashDate, from, to),
				and(eq(effects.role, 'revenue'), where),
			),
		)
		.groupBy(effects.cashDate)
		.all();

/** Net money received in each of the last twelve months. */
export function incomeByMonth(scope: Scope) {
	const first = addMonths(startOfMonth(scope.today), -11);
	const days = receivedByDay(scope, first, `${monthOf(scope.today)}-31`);
	return Array.from({ length: 12 }, (_, index) => {
		const month = monthOf(addMonths(first, index));
		const own = days.filter(({ day }) => monthOf(day) === month);
		return { month, net: toDecimal(sum(own.map(({ net }) => net))) };
	});
}

export function smallBusinessWarning(scope: Scope) {
	const { regimes, profile } = getBusiness(scope);
	if (!regimeOn(regimes, scope.today).smallBusiness) return null;
	const year = yearOf(scope.today);
	const isCounted = notInArray(effects.taxCase, UNCOUNTED_CASES);
	const receivedIn = (which: number) =>
		sum(receivedByDay(scope, `${which}-01-01`, `${which}-12-31`, isCounted).map(({ net }) => net));
	const thisYear = receivedIn(year);
	const warning = limitWarning({
		lastYear: receivedIn(year - 1),
		thisYear,
		open: toCents(receivableTotals(scope).openTotal),
		isFoundingYear: profile.foundedYear === year,
	});
	return (
		warning && {
			level: warning.level,
			limit: toDecimal(warning.limit),
			received: toDecimal(thisYear),
			year,
		}
	);
}
