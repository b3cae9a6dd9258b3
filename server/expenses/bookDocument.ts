import { atomically } from '@/db/connection';
import { documents, expensePayments } from '@/db/tables/documents';
import { regimeOn } from '@/domain/business/regimes';
import { billedVat, checkBooking, totalOf } from '@/domain/expenses/costRows';
import { paidTotalOf } from '@/domain/expenses/expensePostings';
import type { Booking, BookingInput } from '@/domain/expenses/schemas';
import { type Cents, toDecimal } from '@/domain/money';
import { getBusiness } from '@/server/business/business';
import { changeDocument, type Document } from '@/server/documents/documents';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { reverse } from '@/server/ledger/journal';
import { logEvent } from '@/server/records/events';
import { insertRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { dropPayment, paymentsOf, postExpense, type StoredPayment } from './expenseJournal';
import { nextSerial } from './nextSerial';
import { supplierFor } from './suppliers';

const isReplaceable = ({ isWithBooking, bankTxId }: StoredPayment) => isWithBooking && !bankTxId;

/** `paid` pays whatever the payments recorded apart from the booking leave open. */
function replacePaid(scope: Scope, document: Document, total: Cents, paid: BookingInput['paid']) {
	const payments = paymentsOf(scope, document);
	const kept = paidTotalOf(payments.filter((payment) => !isReplaceable(payment)));
	const rest = total - kept;
	if (kept * total < 0 || rest * total < 0) {
		refuse('amounts.0.gross', 'belowPaid', { params: { paid: toDecimal(kept) } });
	}
	const old = payments.find(isReplaceable);
	if (old && old.date === paid?.date && old.via === paid.via && old.amount === rest) return;
	if (old) dropPayment(scope, old);
	if (!paid || rest === 0) return;
	const payment = { ...paid, documentId: document.id, amount: rest, isWithBooking: true };
	insertRecord(scope, expensePayments, payment);
}

const bookedFields = (scope: Scope, booking: Booking) => ({
	booking,
	status: 'booked' as const,
	failure: null,
	supplier: booking.supplier,
	supplierId: supplierFor(scope, booking).id,
	number: booking.number ?? null,
	docDate: booking.docDate,
	currency: 'EUR',
	gross: totalOf(booking.amounts),
	vat: billedVat(booking),
	isSmallBusiness: regimeOn(getBusiness(scope).regimes, booking.docDate).smallBusiness,
});

/** Books a document as an expense. Booking it again corrects it: reversed, and posted anew. */
export function bookDocument(scope: Scope, document: Document, input: BookingInput): Document {
	const { paid, ...booking } = input;
	refuseIfAny(checkBooking(booking));
	return atomically(scope, () => {
		replacePaid(scope, document, totalOf(booking.amounts), paid);
		const booked = changeDocument(scope, document, {
			...bookedFields(scope, booking),
			kind: document.kind ?? (paid?.date === booking.docDate ? 'receipt' : 'incoming_invoice'),
			serial: document.serial ?? nextSerial(scope, documents),
		});
		logEvent(scope, document.id, document.booking ? 'corrected' : 'booked');
		return postExpense(scope, booked);
	});
}

/** Takes back a booking that was a mistake, with its payments. The document stays on file. */
export function unbookDocument(scope: Scope, document: Document): Document {
	if (!document.booking) refuse('status', 'notBooked', { status: 409 });
	return atomically(scope, () => {
		for (const payment of paymentsOf(scope, document)) dropPayment(scope, payment);
		reverse(scope, document.id);
		logEvent(scope, document.id, 'unbooked');
		return changeDocument(scope, document, { status: 'filed', booking: null, openTotal: 0 });
	});
}
