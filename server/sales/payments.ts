import { atomically } from '@/db/connection';
import { settlements } from '@/db/tables/sales';
import { later } from '@/domain/days';
import { type Cents, negate, percentOf, toCents, toDecimal } from '@/domain/money';
import { openOn, shareOfMoney, shareOfOpen } from '@/domain/sales/receivable';
import type { PaymentInput, RefundInput } from '@/domain/sales/schemas';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { checkVersion, createOnce, getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import type { SalesDoc } from './docs';
import { finalInvoiceFor, type Invoice, invoiceOf, type StoredSettlement } from './receivables';
import { getInvoice, moveMoney, settle, unsettle } from './settlements';

/** Catches a mistyped payment: § 48 EStG withholds 15 %, and Skonto beyond 10 % must be agreed. */
const MOST_PERCENT = { skonto: '10', taxWithheld: '15', writeOff: '100' };
const ROUNDING_ALLOWED: Cents = 100;

/** What `settleRest` settles. A security that is still held stays open, unless it is written off. */
function restAfter(invoice: Invoice, { amount, date, settleRest }: PaymentInput): Cents {
	if (!settleRest) return 0;
	const { doc, letter } = invoice;
	const unpaid = openOn(invoice).gross - toCents(amount);
	const isHeld = settleRest !== 'writeOff' && (doc.retentionRelease ?? '') >= date;
	const rest = isHeld && unpaid >= doc.retentionTotal ? unpaid - doc.retentionTotal : unpaid;
	const agreed = settleRest === 'skonto' ? (letter.figures.skonto?.gross ?? 0) : 0;
	const most = Math.max(agreed, percentOf(letter.figures.total.gross, MOST_PERCENT[settleRest]));
	if (rest > most + ROUNDING_ALLOWED) {
		refuse('settleRest', 'restTooLarge', { params: { amount: toDecimal(rest) } });
	}
	return Math.max(rest, 0);
}

/** Money that arrives after all makes its VAT due again (§ 17 (2) no. 1 UStG). */
function reviveWrittenOff(scope: Scope, invoice: Invoice, input: PaymentInput) {
	const writeOffs = invoice.settlements.filter(({ kind }) => kind === 'writeOff');
	if (writeOffs.length === 0 || toCents(input.amount) <= openOn(invoice).gross)
		return { invoice, input };
	for (const writeOff of writeOffs) unsettle(scope, writeOff, later(input.date, writeOff.date));
	const settleRest = input.settleRest ?? 'writeOff';
	return { invoice: getInvoice(scope, invoice.docId), input: { ...input, settleRest } };
}

function bookPayment(
	scope: Scope,
	found: Invoice,
	wanted: PaymentInput,
	id: string,
): StoredSettlement {
	const { invoice, input } = reviveWrittenOff(scope, found, wanted);
	const { date, via, settleRest } = input;
	const [amount, rest] = [toCents(input.amount), restAfter(invoice, input)];
	if (amount === 0 && rest === 0) refuse('amount', 'nothingOpen', { status: 409 });
	let current = invoice;
	if (settleRest && rest > 0) {
		// The rest goes first, so that the payment takes exactly what it leaves.
		const amounts = (settleRest === 'taxWithheld' ? shareOfMoney : shareOfOpen)(invoice, rest);
		const place = amount === 0 ? { id } : { causeId: id };
		const settled = settle(scope, invoice, { ...place, kind: settleRest, date, amounts });
		logEvent(scope, invoice.docId, settleRest, { amount: toDecimal(rest), date });
		if (amount === 0) return settled.settlement;
		current = settled.invoice;
	}
	logEvent(scope, invoice.docId, 'payment', { amount: toDecimal(amount), date });
	const amounts = shareOfMoney(current, amount);
	return settle(scope, current, { id, kind: 'payment', date, via, amounts }).settlement;
}

/** Money for a down payment that a final invoice has closed settles that final invoice. */
export function recordPayment(scope: Scope, docId: string, input: PaymentInput): StoredSettlement {
	const request = { ...input, docId, version: undefined };
	return createOnce(scope, settlements, request, (id) => {
		const named = getInvoice(scope, docId);
		checkVersion(named.doc, input.version);
		const final = finalInvoiceFor(scope, named.doc);
		const invoice = final ? invoiceOf(scope, final) : named;
		if (invoice.doc.status === 'cancelled') refuse('status', 'alreadyCancelled', { status: 409 });
		return bookPayment(scope, invoice, input, id);
	});
}

export function refuseIfDeducted(scope: Scope, doc: SalesDoc): void {
	const number = finalInvoiceFor(scope, doc)?.number;
	if (number) refuse('status', 'deducted', { status: 409, params: { number } });
}

export function recordRefund(scope: Scope, docId: string, input: RefundInput): StoredSettlement {
	const request = { ...input, docId, version: undefined };
	return createOnce(scope, settlements, request, (id) => {
		const invoice = getInvoice(scope, docId);
		checkVersion(invoice.doc, input.version);
		const [amount, most] = [toCents(input.amount), Math.max(0, negate(openOn(invoice).gross))];
		if (amount > most)
			refuse('amount', 'exceedsOverpayment', { params: { amount: toDecimal(most) } });
		const { date, via } = input;
		logEvent(scope, docId, 'refund', { amount: toDecimal(amount), date });
		const amounts = shareOfMoney(invoice, negate(amount));
		return settle(scope, invoice, { id, kind: 'refund', date, via, amounts }).settlement;
	});
}

export const isUndoable = ({ kind, undoneAt }: StoredSettlement): boolean =>
	!undoneAt && !['credit', 'closing', 'offset'].includes(kind);

/** Money that a cancelled invoice passed on to its reissue comes back once it turns out not to exist. */
function takeBackFromReissue(scope: Scope, docId: string): void {
	const invoice = getInvoice(scope, docId);
	const missing = openOn(invoice).gross;
	if (invoice.doc.status !== 'cancelled' || missing <= 0) return;
	const moved = invoice.settlements.find(
		({ kind, causeId }) => kind === 'offset' && causeId !== docId,
	);
	if (!moved?.causeId) refuse('id', 'undoRefund', { status: 409 });
	const reissue = getInvoice(scope, moved.causeId);
	refuseIfDeducted(scope, reissue.doc);
	moveMoney(scope, reissue, invoice, missing, { date: moved.date, causeId: moved.causeId });
	takeBackFromReissue(scope, reissue.docId);
}

/** Also undoes the Skonto, write-off or withholding that came with a payment. */
export function undoPayment(scope: Scope, settlementId: string): void {
	atomically(scope, () => {
		const settlement = getRecord(scope, settlements, settlementId);
		if (settlement.undoneAt) return;
		if (!isUndoable(settlement)) refuse('id', 'cannotUndo', { status: 409 });
		const invoice = getInvoice(scope, settlement.docId);
		refuseIfDeducted(scope, invoice.doc);
		const companions = invoice.settlements.filter(({ causeId }) => causeId === settlement.id);
		for (const one of [settlement, ...companions]) unsettle(scope, one);
		takeBackFromReissue(scope, invoice.docId);
		const { amount, date } = settlement;
		logEvent(scope, invoice.docId, 'undone', { amount: toDecimal(amount), date });
	});
}
