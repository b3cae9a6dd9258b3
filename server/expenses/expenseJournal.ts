import { eq, sql } from 'drizzle-orm';

import { expensePayments } from '@/db/tables/documents';
import { totalOf } from '@/domain/expenses/costRows';
import { type Expense, expensePostings, paidTotalOf } from '@/domain/expenses/expensePostings';
import type { Posting } from '@/domain/ledger/postings';
import { freeMatchOf } from '@/server/bank/freeMatch';
import { changeDocument, type Document } from '@/server/documents/documents';
import { refuse } from '@/server/http/refusal';
import { post, reverse, standingPostings } from '@/server/ledger/journal';
import { deleteRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

export type StoredPayment = typeof expensePayments.$inferSelect;

/** The payments of a document that the caller has been given, as they were recorded. */
export const paymentsOf = ({ db }: Scope, document: { id: string }): StoredPayment[] =>
	db
		.select()
		.from(expensePayments)
		.where(eq(expensePayments.documentId, document.id))
		.orderBy(sql`rowid`)
		.all();

export function dropPayment(scope: Scope, payment: StoredPayment): void {
	reverse(scope, payment.id);
	freeMatchOf(scope, payment.id);
	deleteRecord(scope, expensePayments, payment.id);
}

function expenseOf(document: Document, payments: StoredPayment[]): Expense {
	const { id, booking, supplierId, serial, isSmallBusiness } = document;
	if (!booking || !supplierId) refuse('status', 'notBooked', { status: 409 });
	const isOnTheSpot = ({ isWithBooking, date, amount }: StoredPayment) =>
		isWithBooking && date === booking.docDate && amount === totalOf(booking.amounts);
	return {
		...{ documentId: id, booking, supplierId, isSmallBusiness, payments },
		reference: booking.number ?? `B-${serial}`,
		isDirect: !booking.supplierId && payments.length === 1 && payments.every(isOnTheSpot),
	};
}

/** A posting's content, whether it comes from the journal or from the rules. */
const contentOf = (row: Posting) =>
	JSON.stringify([
		[row.bookingDate, row.taxDate, row.amount, row.account, row.contra, row.taxCase],
		[row.partnerId, row.reference, row.text, row.dueDate, row.vatId],
		row.effects.map((one) => [one.role, one.taxCase, one.net, one.vat, one.taxDate, one.cashDate]),
	]);

/** Reverses and posts anew, unless the journal already says just this. */
function repost(scope: Scope, sourceId: string, rows: Posting[]): void {
	const standing = standingPostings(scope, [sourceId]);
	if (standing.map(contentOf).join() === rows.map(contentOf).join()) return;
	reverse(scope, sourceId);
	post(scope, sourceId, rows);
}

/** Brings the journal and the open amount in line with the booking and its payments. */
export function postExpense(scope: Scope, document: Document): Document {
	const payments = paymentsOf(scope, document);
	const expense = expenseOf(document, payments);
	const rows = expensePostings(expense);
	repost(scope, document.id, rows.costs);
	payments.forEach(({ id }, index) => repost(scope, id, rows.payments.slice(index, index + 1)));
	const openTotal = totalOf(expense.booking.amounts) - paidTotalOf(payments);
	return changeDocument(scope, document, { openTotal });
}
