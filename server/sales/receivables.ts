import { eq, sql } from 'drizzle-orm';

import { settlements } from '@/db/tables/sales';
import type { Deduction } from '@/domain/sales/figures';
import { openOn, type Receivable, receivedOn } from '@/domain/sales/receivable';
import { type Scope, visible } from '@/server/records/scope';

import { isDraft, issuedLetter, jobDocs, referenceTo, type SalesDoc } from './docs';

export type StoredSettlement = typeof settlements.$inferSelect;

export interface Invoice extends Receivable {
	doc: SalesDoc;
	settlements: StoredSettlement[];
}

/** Also those that were undone, oldest first. */
export const settlementsOf = (scope: Scope, doc: SalesDoc): StoredSettlement[] =>
	scope.db
		.select()
		.from(settlements)
		.where(visible(scope, settlements, eq(settlements.docId, doc.id)))
		.orderBy(sql`rowid`)
		.all();

/** An issued invoice with the settlements that stand. */
export const invoiceOf = (scope: Scope, doc: SalesDoc): Invoice => ({
	doc,
	docId: doc.id,
	letter: issuedLetter(scope, doc),
	vatMethod: doc.vatMethod ?? 'accrual',
	taxDate: doc.taxDate ?? doc.date,
	settlements: settlementsOf(scope, doc).filter(({ undoneAt }) => !undoneAt),
});

export const isStanding = (doc: SalesDoc): boolean =>
	doc.type === 'invoice' && !isDraft(doc) && doc.status !== 'cancelled';

/** The final invoice that has taken this down payment over. */
export const finalInvoiceFor = (scope: Scope, doc: SalesDoc): SalesDoc | undefined =>
	doc.kind === 'downPayment'
		? jobDocs(scope, doc).find((other) => other.kind === 'finalInvoice' && isStanding(other))
		: undefined;

/** The job's down payments on which anything was received or is open. */
export const downPaymentsOf = (scope: Scope, doc: Pick<SalesDoc, 'jobId'>): Invoice[] =>
	jobDocs(scope, doc)
		.filter((other) => other.kind === 'downPayment' && !isDraft(other))
		.map((other) => invoiceOf(scope, other))
		.filter((invoice) => receivedOn(invoice).gross !== 0 || openOn(invoice).gross !== 0);

/** Only money received is deducted (§ 14 (5) UStG). */
export const deductionsOf = (downPayments: Invoice[]): Deduction[] =>
	downPayments
		.map((invoice) => ({
			kind: 'downPayment' as const,
			docId: invoice.docId,
			...referenceTo(invoice.doc),
			amounts: receivedOn(invoice),
		}))
		.filter(({ amounts }) => amounts.gross !== 0);

export const correctionsOf = (scope: Scope, invoice: SalesDoc): Deduction[] =>
	jobDocs(scope, invoice)
		.filter((doc) => doc.sourceId === invoice.id && doc.kind === 'correction' && !isDraft(doc))
		.map((doc) => ({
			kind: 'correction',
			docId: doc.id,
			...referenceTo(doc),
			amounts: issuedLetter(scope, doc).figures.due,
		}));
