import { atomically } from '@/db/connection';
import { documents, expensePayments } from '@/db/tables/documents';
import type { ExpensePaymentInput } from '@/domain/expenses/schemas';
import { toCents, toDecimal } from '@/domain/money';
import type { Document } from '@/server/documents/documents';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { getRecord, insertRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { dropPayment, postExpense, type StoredPayment } from './expenseJournal';

/** Pays an open expense in part or in full. For a credit note it records the supplier's refund. */
export function payExpense(
	scope: Scope,
	document: Document,
	{ id, date, via, bankTxId, ...input }: ExpensePaymentInput & { id?: string; bankTxId?: string },
): StoredPayment {
	if (!document.booking) refuse('status', 'notBooked', { status: 409 });
	const open = Math.abs(document.openTotal);
	const cents = toCents(input.amount);
	if (cents > open) refuse('amount', 'aboveOpenExpense', { params: { open: toDecimal(open) } });
	return atomically(scope, () => {
		const amount = Math.sign(document.openTotal) * cents;
		const values = { documentId: document.id, date, amount, via, bankTxId, isWithBooking: false };
		const payment = insertRecord(scope, expensePayments, values, id);
		postExpense(scope, document);
		logEvent(scope, document.id, 'expensePaid', { date, amount: toDecimal(amount) });
		return payment;
	});
}

export function undoExpensePayment(scope: Scope, paymentId: string): Document {
	return atomically(scope, () => {
		const payment = getRecord(scope, expensePayments, paymentId);
		dropPayment(scope, payment);
		logEvent(scope, payment.documentId, 'expensePaymentUndone', {
			date: payment.date,
			amount: toDecimal(payment.amount),
		});
		return postExpense(scope, getRecord(scope, documents, payment.documentId));
	});
}
