import { salesDocs } from '@/db/tables/sales';
import { later } from '@/domain/days';
import { findingIf } from '@/domain/findings';
import type { Posting } from '@/domain/ledger/postings';
import { checkCorrection } from '@/domain/sales/credits';
import type { Letter } from '@/domain/sales/letter';
import { asCreditNote, mirrored } from '@/domain/sales/postings';
import { sumOf } from '@/domain/sales/receivable';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { standingPostings } from '@/server/ledger/journal';
import { logEvent } from '@/server/records/events';
import { updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { jobDocs, type SalesDoc } from './docs';
import type { IssueRules } from './issue';
import { refreshOrder } from './orders';
import { refuseIfDeducted } from './payments';
import { correctionsOf, type Invoice, invoiceOf } from './receivables';
import { getInvoice, settle, unsettle } from './settlements';

export function creditableInvoice(scope: Scope, id: string | null, field = 'id'): Invoice {
	const invoice = getInvoice(scope, id ?? refuse(field, 'required'), field);
	if (invoice.doc.status === 'cancelled') refuse('status', 'alreadyCancelled', { status: 409 });
	refuseIfDeducted(scope, invoice.doc);
	return invoice;
}

const creditsOn = ({ settlements }: Invoice) => settlements.filter(({ kind }) => kind === 'credit');

/** Skonto and write-offs fall away with their invoice, and a final invoice lets go of its down payments. */
function undoSideEffects(scope: Scope, invoice: Invoice, cancellation: SalesDoc): void {
	const waived = invoice.settlements.filter(({ kind }) => kind === 'skonto' || kind === 'writeOff');
	for (const one of waived) {
		unsettle(scope, one, later(cancellation.taxDate ?? '', one.date), cancellation.id);
	}
	const closings = jobDocs(scope, invoice.doc)
		.filter(({ kind, number }) => kind === 'downPayment' && number)
		.flatMap((doc) => invoiceOf(scope, doc).settlements)
		.filter(({ kind, causeId }) => kind === 'closing' && causeId === invoice.docId);
	for (const closing of closings) unsettle(scope, closing, cancellation.date);
}

function creditRows(scope: Scope, invoice: Invoice, letter: Letter, ownRows: Posting[]): Posting[] {
	if (letter.kind !== 'cancellation') return ownRows;
	const sources = [invoice.docId, ...creditsOn(invoice).map(({ id }) => id)];
	return mirrored(standingPostings(scope, sources), letter.content.issueDate);
}

export const CREDIT_RULES: IssueRules = {
	admit(scope, draft, letter) {
		const invoice = creditableInvoice(scope, draft.sourceId, 'sourceId');
		if (letter.kind === 'correction') {
			const isWrittenOff = invoice.settlements.some(({ kind }) => kind === 'writeOff');
			refuseIfAny([
				...checkCorrection(letter, invoice.letter, correctionsOf(scope, invoice.doc)),
				...findingIf(isWrittenOff, 'sourceId', 'undoWriteOff'),
			]);
		}
		return {
			vatMethod: invoice.vatMethod,
			taxDate: later(letter.content.issueDate, invoice.taxDate),
		};
	},

	afterwards(scope, doc, letter) {
		const before = getInvoice(scope, doc.sourceId ?? '');
		if (letter.kind === 'cancellation') undoSideEffects(scope, before, doc);
		const entry = {
			kind: 'credit',
			date: doc.date,
			amounts: letter.figures.due,
			causeId: doc.id,
		} as const;
		const { invoice } = settle(scope, before, entry, (rows) =>
			asCreditNote(creditRows(scope, before, letter, rows), doc.id, letter),
		);
		const { figures } = invoice.letter;
		const isUsedUp =
			figures.deductions.length === 0 && sumOf(creditsOn(invoice)).gross === figures.total.gross;
		const isCancelled =
			letter.kind === 'cancellation' || (isUsedUp && invoice.doc.kind !== 'finalInvoice');
		logEvent(scope, invoice.docId, isCancelled ? 'cancelled' : 'corrected', { number: doc.number });
		if (!isCancelled) return;
		updateRecord(scope, salesDocs, invoice.doc, { status: 'cancelled' });
		refreshOrder(scope, doc);
	},
};
