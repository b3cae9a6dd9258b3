import { and, between, count, eq, max, sql } from 'drizzle-orm';

import { bankTxs } from '@/db/tables/bank';
import { groupBy } from '@/domain/bank/groupBy';
import type { MonthQuery, TxQuery } from '@/domain/bank/schemas';
import { monthOf } from '@/domain/days';
import { toDecimal } from '@/domain/money';
import { listPage } from '@/server/records/pages';
import { type Scope, visible } from '@/server/records/scope';

import type { BankTx } from './matching/book';
import { matchesOf, type PaymentMatch, restOf } from './matching/matches';
import { suggestionsFor } from './matching/suggestions';

const matchView = ({
	id,
	txId,
	kind,
	docId,
	paymentId,
	number,
	party,
	isLink,
	amount,
}: PaymentMatch) => ({
	...{ id, txId, kind, docId, paymentId, number, party, isLink },
	amount: toDecimal(Math.abs(amount)),
});

export function txViews(scope: Scope, txs: BankTx[]) {
	const matches = groupBy(matchesOf(scope, txs), ({ txId }) => txId);
	const rest = (tx: BankTx) => restOf(tx, matches.get(tx.id) ?? []);
	const open = txs.filter(({ matchStatus }) => matchStatus === 'unmatched');
	const suggestions = suggestionsFor(
		scope,
		open.map((tx) => ({ ...tx, amount: rest(tx) })),
	);
	return txs.map((tx) => {
		const { search, layout, ...shown } = tx;
		return {
			...shown,
			amount: toDecimal(tx.amount),
			unassigned: toDecimal(Math.abs(rest(tx))),
			matches: (matches.get(tx.id) ?? []).map(matchView),
			suggestions: suggestions.get(tx.id) ?? [],
		};
	});
}

export type BankTxView = ReturnType<typeof txViews>[number];

export function txView(scope: Scope, tx: BankTx): BankTxView {
	const [view] = txViews(scope, [tx]);
	if (!view) throw new Error('A transaction has no view');
	return view;
}

const filterOf = ({ month, accountId, matchStatus }: TxQuery) =>
	and(
		month ? between(bankTxs.bookingDate, `${month}-01`, `${month}-31`) : undefined,
		accountId ? eq(bankTxs.accountId, accountId) : undefined,
		matchStatus && eq(bankTxs.matchStatus, matchStatus),
	);

export function listTxs(scope: Scope, query: TxQuery) {
	const { items, nextCursor } = listPage(scope, bankTxs, query, {
		sort: bankTxs.bookingDate,
		descending: true,
		where: filterOf(query),
		search: bankTxs.search,
	});
	return { items: txViews(scope, items), nextCursor };
}

/** A month's money in and out; by default that of the latest transaction. */
export function monthSummary(scope: Scope, { accountId, ...query }: MonthQuery) {
	const { db, today } = scope;
	const where = (filter: TxQuery) => visible(scope, bankTxs, filterOf({ ...filter, accountId }));
	const latest = db
		.select({ day: max(bankTxs.bookingDate) })
		.from(bankTxs)
		.where(where({}))
		.get();
	const month = query.month ?? monthOf(latest?.day ?? today);
	const { income = 0, spending = 0 } =
		db
			.select({
				income: sql<number>`coalesce(sum(max(${bankTxs.amount}, 0)), 0)`,
				spending: sql<number>`coalesce(sum(min(${bankTxs.amount}, 0)), 0)`,
			})
			.from(bankTxs)
			.where(where({ month }))
			.get() ?? {};
	const unmatched = db
		.select({ count: count() })
		.from(bankTxs)
		.where(where({ matchStatus: 'unmatched' }))
		.get();
	return {
		month,
		income: toDecimal(income),
		spending: toDecimal(spending),
		total: toDecimal(income + spending),
		/** Of all months. */
		unmatchedCount: unmatched?.count ?? 0,
	};
}
