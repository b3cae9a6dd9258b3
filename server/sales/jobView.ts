import { sum, toDecimal } from '@/domain/money';
import { calculate } from '@/domain/sales/figures';
import { sumOf } from '@/domain/sales/receivable';
import { eventsOf } from '@/server/records/events';
import type { Scope } from '@/server/records/scope';

import { isDraft, jobDocs, type SalesDoc } from './docs';
import { billingOf, contractFor, isOrdered } from './orders';
import { invoiceOf } from './receivables';
import { docSummary, pricedLines } from './views';

/** What an invoice still asks for in all: credit notes, and a final invoice taking over, lower it. */
function billedBy(scope: Scope, doc: SalesDoc): number {
	const { settlements } = invoiceOf(scope, doc);
	return (
		doc.grossTotal -
		sumOf(settlements.filter(({ kind }) => kind === 'credit' || kind === 'closing')).gross
	);
}

/** The chain of documents that `doc` belongs to, its gross sums, and the log of `doc` itself. */
export function jobView(scope: Scope, doc: SalesDoc) {
	const docs = jobDocs(scope, doc);
	const invoices = docs.filter((one) => one.type === 'invoice' && !isDraft(one));
	const quote = docs.find(isOrdered);
	const billing = quote && billingOf(scope, quote);
	const contract = quote && contractFor(scope, quote);
	const quoted = billing && calculate(billing.order).total.gross;
	const billed = sum(invoices.map((invoice) => billedBy(scope, invoice)));
	const isFinished = quote?.status === 'converted' && !billing?.invoices.some(isDraft);
	const left = billing && { ...billing.order, lines: billing.left };
	return {
		docs: docs.map((one) => docSummary(scope, one)),
		quoted: quoted === undefined ? null : toDecimal(quoted),
		billed: toDecimal(billed),
		paid: toDecimal(sum(invoices.map(({ paidTotal }) => paidTotal))),
		open: toDecimal(sum(invoices.map(({ openTotal }) => openTotal))),
		left:
			quoted === undefined || contract
				? null
				: toDecimal(isFinished ? 0 : Math.max(0, quoted - billed)),
		linesLeft: left ? pricedLines(left, calculate(left)) : [],
		contractId: contract?.id ?? null,
		events: eventsOf(scope, doc),
	};
}

export type JobView = ReturnType<typeof jobView>;
