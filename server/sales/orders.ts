import { eq, isNull } from 'drizzle-orm';

import { contracts, quoteAnswers, salesDocs } from '@/db/tables/sales';
import { applyChoices } from '@/domain/sales/choices';
import { type Content, isItem } from '@/domain/sales/content';
import { linesLeft } from '@/domain/sales/conversion';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { contentOf, jobDocs, type SalesDoc } from './docs';

export const answerTo = (scope: Scope, quote: SalesDoc) =>
	scope.db
		.select()
		.from(quoteAnswers)
		.where(
			visible(
				scope,
				quoteAnswers,
				eq(quoteAnswers.quoteId, quote.id),
				isNull(quoteAnswers.undoneAt),
			),
		)
		.get();

export const isOrdered = (quote: SalesDoc): boolean =>
	quote.status === 'accepted' || quote.status === 'converted';

/** An accepted quote as the customer chose it. */
export function orderOf(scope: Scope, quote: SalesDoc): Content {
	if (!isOrdered(quote)) refuse('status', 'notAccepted', { status: 409 });
	const content = contentOf(scope, quote);
	const chosen = answerTo(scope, quote)?.chosenLineIds ?? [];
	return { ...content, lines: applyChoices(content.lines, chosen) };
}

export const contractFor = (scope: Scope, quote: SalesDoc) =>
	scope.db
		.select()
		.from(contracts)
		.where(visible(scope, contracts, eq(contracts.quoteId, quote.id)))
		.get();

/** Drafts count as well, so that two of them cannot bill the same work. */
export const invoicesFor = (scope: Scope, quote: SalesDoc): SalesDoc[] =>
	jobDocs(scope, quote).filter((doc) => doc.type === 'invoice' && doc.status !== 'cancelled');

/** How far an order has been billed by its lines; down payments bill none. */
export function billingOf(
	scope: Scope,
	quote: SalesDoc,
	{ order = orderOf(scope, quote), exceptId }: { order?: Content; exceptId?: string } = {},
) {
	const invoices = invoicesFor(scope, quote).filter(({ id }) => id !== exceptId);
	const parts = invoices.filter(({ kind }) => kind === 'partInvoice');
	const billed = parts.map((doc) => contentOf(scope, doc));
	const isClosed =
		invoices.some(({ kind }) => kind === 'invoice' || kind === 'finalInvoice') ||
		contractFor(scope, quote) !== undefined;
	return {
		order,
		invoices,
		parts,
		billed,
		isClosed,
		left: isClosed ? [] : linesLeft(order, billed),
	};
}

export type Billing = ReturnType<typeof billingOf>;

/** Call after any invoice of the job comes, changes or goes. */
export function refreshOrder(scope: Scope, doc: SalesDoc): void {
	const quote = jobDocs(scope, doc).find(isOrdered);
	if (!quote) return;
	const status = billingOf(scope, quote).left.some(isItem) ? 'accepted' : 'converted';
	if (status === quote.status) return;
	updateRecord(scope, salesDocs, quote, { status });
	logEvent(scope, quote.id, status === 'converted' ? 'converted' : 'freed');
}
