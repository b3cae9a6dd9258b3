import { eq, inArray, isNull, notExists, type SQL, sql } from 'drizzle-orm';

import { paymentMatches } from '@/db/tables/bank';
import { salesBodies, salesDocs, settlements } from '@/db/tables/sales';
import type { Target } from '@/domain/bank/claims';
import { groupBy } from '@/domain/bank/groupBy';
import { toDecimal } from '@/domain/money';
import { type Scope, visible } from '@/server/records/scope';
import { recordPayment, recordRefund, undoPayment } from '@/server/sales/payments';

import { type Book, documentsOf, liesIn, type Recorded } from './book';

function recordedWhere(scope: Scope, where: SQL | undefined) {
	const { id, docId, date, amount, kind, via, undoneAt } = settlements;
	const match = scope.db
		.select({ one: sql`1` })
		.from(paymentMatches)
		.where(eq(paymentMatches.paymentId, id));
	const isUnlinked = [
		inArray(kind, ['payment', 'refund']),
		eq(via, 'bank'),
		isNull(undoneAt),
		notExists(match),
	];
	return scope.db
		.select({ id, docId, date, amount })
		.from(settlements)
		.where(visible(scope, settlements, where, ...isUnlinked))
		.all();
}

const COLUMNS = {
	docId: salesDocs.id,
	number: salesDocs.number,
	customerId: salesDocs.customerId,
	party: salesDocs.customerName,
	date: salesDocs.date,
	open: salesDocs.openTotal,
	retention: salesDocs.retentionTotal,
	skonto: sql<number | null>`${salesBodies.frozen} ->> '$.figures.skonto.gross'`,
	until: sql<
		string | null
	>`date(${salesDocs.date}, (${salesBodies.content} ->> '$.skonto.days') || ' days')`,
};

function targetsWhere(scope: Scope, where: SQL | undefined, payments: Recorded[]): Target[] {
	const byInvoice = groupBy(payments, ({ docId }) => docId);
	return scope.db
		.select(COLUMNS)
		.from(salesDocs)
		.innerJoin(salesBodies, eq(salesBodies.docId, salesDocs.id))
		.where(where)
		.all()
		.map(({ docId, number, customerId, party, date, open, retention, skonto, until }) => {
			const reduced = open - retention - (skonto ?? 0);
			return {
				kind: 'invoice',
				docId,
				number: number ?? '',
				partyKey: customerId ?? docId,
				party,
				date,
				open,
				skonto: skonto && until && reduced > 0 ? { amount: reduced, until } : null,
				recorded: byInvoice.get(docId) ?? [],
			};
		});
}

/** An invoice with less than nothing open is owed a refund, which an outgoing payment settles. */
export const invoiceBook: Book = {
	recorded: (scope, span) =>
		recordedWhere(scope, liesIn(span, settlements.date, settlements.amount)),
	targets(scope, payments) {
		const { openTotal } = salesDocs;
		return [
			visible(scope, salesDocs, sql`${openTotal} > 0`),
			visible(scope, salesDocs, sql`${openTotal} < 0`),
			documentsOf(scope, salesDocs, payments, eq(openTotal, 0)),
		].flatMap((where) => targetsWhere(scope, where, payments));
	},
	find: (scope, docId) =>
		targetsWhere(
			scope,
			visible(scope, salesDocs, eq(salesDocs.id, docId)),
			recordedWhere(scope, eq(settlements.docId, docId)),
		)[0],
	pay(scope, { bookingDate: date }, { target: { docId }, amount, isSkonto }) {
		const payment = { date, amount: toDecimal(Math.abs(amount)), via: 'bank' as const };
		if (amount < 0) return recordRefund(scope, docId, payment).id;
		return recordPayment(scope, docId, { ...payment, settleRest: isSkonto ? 'skonto' : null }).id;
	},
	undo: undoPayment,
};
