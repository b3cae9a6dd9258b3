import { regimeOn } from '@/domain/business/regimes';
import { later } from '@/domain/days';
import { negate } from '@/domain/money';
import { checkTaxMode } from '@/domain/sales/issueChecks';
import { invoicePostings } from '@/domain/sales/postings';
import { taxDayOf } from '@/domain/sales/proposals';
import { openOn, shareOfOpen } from '@/domain/sales/receivable';
import { getBusiness } from '@/server/business/business';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { post } from '@/server/ledger/journal';
import type { Scope } from '@/server/records/scope';

import { jobDocs, type SalesDoc } from './docs';
import type { IssueRules } from './issue';
import { downPaymentsOf, type Invoice, isStanding, settlementsOf } from './receivables';
import { getInvoice, moveMoney, refreshBalance, settle } from './settlements';

const cancellationOf = (job: SalesDoc[], reissue: SalesDoc) =>
	job.find(
		(doc) => doc.kind === 'cancellation' && doc.number && doc.sourceId === reissue.replacesId,
	);

/** A down payment needs a final invoice still to come, and is deducted in only one. */
function checkPlaceInJob(job: SalesDoc[], draft: SalesDoc, kind: SalesDoc['kind']): void {
	const standing = job.filter(isStanding);
	const closedBy = kind === 'downPayment' ? ['invoice', 'finalInvoice'] : ['finalInvoice'];
	if (kind !== 'downPayment' && kind !== 'finalInvoice') return;
	if (standing.some((doc) => closedBy.includes(doc.kind)))
		refuse('status', 'alreadyBilled', { status: 409 });
	if (standing.some((doc) => doc.kind === 'downPayment' && doc.customerId !== draft.customerId)) {
		refuse('customerId', 'otherCustomer');
	}
}

/** Moves what was paid on the cancelled invoice to its reissue, with the Skonto it had earned. */
function takeOverPayments(scope: Scope, reissue: Invoice, cancelled: Invoice): void {
	const paid = negate(openOn(cancelled).gross);
	if (paid <= 0 || cancelled.doc.customerId !== reissue.doc.customerId) return;
	const entry = { date: reissue.doc.date, causeId: reissue.docId };
	const waived = settlementsOf(scope, cancelled.doc).filter(({ undoneBy }) => undoneBy);
	let invoice = reissue;
	for (const { kind, amount } of waived) {
		const part = Math.min(amount, openOn(invoice).gross - paid);
		if (part > 0)
			invoice = settle(scope, invoice, {
				...entry,
				kind,
				amounts: shareOfOpen(invoice, part),
			}).invoice;
	}
	moveMoney(scope, cancelled, invoice, paid, entry);
}

export const INVOICE_RULES: IssueRules = {
	admit(scope, draft, letter) {
		const { content, figures, kind } = letter;
		const job = draft.jobId === draft.id ? [] : jobDocs(scope, draft);
		checkPlaceInJob(job, draft, kind);
		const serviceDay = taxDayOf(content, scope.today);
		const regime = regimeOn(getBusiness(scope).regimes, serviceDay);
		refuseIfAny(checkTaxMode(letter, regime.smallBusiness));
		const ownTaxDate = kind === 'downPayment' ? content.issueDate : serviceDay;
		return {
			vatMethod: regime.vatMethod,
			// A reissue shares its cancellation's VAT period, so the two cancel out in one return.
			taxDate: later(ownTaxDate, cancellationOf(job, draft)?.taxDate ?? ownTaxDate),
			retentionTotal: figures.retention,
			retentionRelease: content.retention?.releaseDate ?? null,
		};
	},

	afterwards(scope, doc) {
		const invoice = refreshBalance(scope, doc.id);
		const downPayments = doc.kind === 'finalInvoice' ? downPaymentsOf(scope, doc) : [];
		post(scope, doc.id, invoicePostings(invoice, downPayments));
		for (const downPayment of downPayments) {
			const amounts = openOn(downPayment);
			if (amounts.gross === 0) continue;
			settle(scope, downPayment, { kind: 'closing', date: doc.date, amounts, causeId: doc.id });
		}
		if (doc.replacesId) takeOverPayments(scope, invoice, getInvoice(scope, doc.replacesId));
	},
};
