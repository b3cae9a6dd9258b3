import { eq, isNull, type SQL, sql } from 'drizzle-orm';

import { documents, expensePayments } from '@/db/tables/documents';
import type { Target } from '@/domain/bank/claims';
import { groupBy } from '@/domain/bank/groupBy';
import { negate, toDecimal } from '@/domain/money';
import { payExpense, undoExpensePayment } from '@/server/expenses/payments';
import { getRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { type Book, documentsOf, liesIn, type Recorded } from './book';

const recordedWhere = (scope: Scope, where: SQL | undefined) =>
	scope.db
		.select()
		.from(expensePayments)
		.where(
			visible(
				scope,
				expensePayments,
				eq(expensePayments.via, 'bank'),
				isNull(expensePayments.bankTxId),
				where,
			),
		)
		.all()
		.map(({ id, documentId, date, amount }) => ({
			id,
			docId: documentId,
			date,
			amount: negate(amount),
		}));

/** An expense counts upwards what the bank counts downwards. */
function targetsWhere(scope: Scope, where: SQL | undefined, payments: Recorded[]): Target[] {
	const { id, number, supplier, supplierId, listDate, openTotal } = documents;
	const byDocument = groupBy(payments, ({ docId }) => docId);
	return scope.db
		.select({ id, number, supplier, supplierId, listDate, openTotal })
		.from(documents)
		.where(where)
		.all()
		.map((row) => ({
			kind: 'expense',
			docId: row.id,
			number: row.number ?? '',
			partyKey: row.supplierId ?? row.id,
			party: row.supplier ?? '',
			date: row.listDate,
			open: negate(row.openTotal),
			skonto: null,
			recorded: byDocument.get(row.id) ?? [],
		}));
}

export const expenseBook: Book = {
	recorded(scope, span) {
		const mirrored = { ...span, amounts: span.amounts.map(negate) };
		return recordedWhere(scope, liesIn(mirrored, expensePayments.date, expensePayments.amount));
	},
	targets(scope, payments) {
		return [
			visible(scope, documents, sql`${documents.openTotal} <> 0`),
			documentsOf(scope, documents, payments, eq(documents.openTotal, 0)),
		].flatMap((where) => targetsWhere(scope, where, payments));
	},
	find: (scope, docId) =>
		targetsWhere(
			scope,
			visible(scope, documents, eq(documents.id, docId)),
			recordedWhere(scope, eq(expensePayments.documentId, docId)),
		)[0],
	pay: (scope, tx, { target, amount }) =>
		payExpense(scope, getRecord(scope, documents, target.docId), {
			date: tx.bookingDate,
			amount: toDecimal(Math.abs(amount)),
			via: 'bank',
			bankTxId: tx.id,
		}).id,
	undo: undoExpensePayment,
	setTx: (scope, paymentId, bankTxId) =>
		updateRecord(scope, expensePayments, getRecord(scope, expensePayments, paymentId), {
			bankTxId,
		}),
};
