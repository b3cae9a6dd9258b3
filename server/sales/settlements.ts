import { salesDocs, settlements } from '@/db/tables/sales';
import type { Day } from '@/domain/days';
import type { Posting } from '@/domain/ledger/postings';
import { type Cents, negate } from '@/domain/money';
import { settlementPostings } from '@/domain/sales/postings';
import {
	isMoney,
	openOn,
	receivedOn,
	type Settlement,
	shareOfMoney,
	sumOf,
} from '@/domain/sales/receivable';
import type { StoredStatus } from '@/domain/sales/status';
import { freeMatchOf } from '@/server/bank/freeMatch';
import { post, reverse } from '@/server/ledger/journal';
import { insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { getDoc } from './docs';
import { type Invoice, invoiceOf, type StoredSettlement } from './receivables';

export const getInvoice = (scope: Scope, id: string, field = 'id'): Invoice =>
	invoiceOf(scope, getDoc(scope, id, 'invoice', field));

function statusOf(invoice: Invoice): StoredStatus {
	const { doc, settlements: standing } = invoice;
	if (doc.status === 'cancelled') return 'cancelled';
	if (standing.some(({ kind, amount }) => kind === 'closing' && amount > 0)) return 'closed';
	if (openOn(invoice).gross <= 0) return 'paid';
	if (receivedOn(invoice).gross > 0) return 'partiallyPaid';
	return doc.sentAt ? 'sent' : 'finalised';
}

/** Stores the totals and status that follow from the invoice's settlements. */
export function refreshBalance(scope: Scope, docId: string): Invoice {
	const invoice = getInvoice(scope, docId);
	const paid = invoice.settlements.filter((one) => isMoney(one) && one.kind !== 'taxWithheld');
	const doc = updateRecord(scope, salesDocs, invoice.doc, {
		paidTotal: sumOf(paid).gross,
		openTotal: openOn(invoice).gross,
		status: statusOf(invoice),
	});
	return { ...invoice, doc };
}

type NewSettlement = Omit<Settlement, 'via'> &
	Partial<Pick<StoredSettlement, 'id' | 'via' | 'causeId'>>;

/** Stores a settlement with its postings, which `adapt` may change, and gives the invoice after it. */
export function settle(
	scope: Scope,
	invoice: Invoice,
	{ id, ...values }: NewSettlement,
	adapt = (rows: Posting[]) => rows,
) {
	const row = { ...values, docId: invoice.docId, amount: values.amounts.gross };
	const settlement = insertRecord(scope, settlements, row, id);
	post(scope, settlement.id, adapt(settlementPostings(invoice, settlement)));
	return { settlement, invoice: refreshBalance(scope, invoice.docId) };
}

export function moveMoney(
	scope: Scope,
	from: Invoice,
	to: Invoice,
	amount: Cents,
	entry: Pick<NewSettlement, 'date' | 'causeId'>,
): void {
	settle(scope, from, { ...entry, kind: 'offset', amounts: shareOfMoney(from, negate(amount)) });
	settle(scope, to, { ...entry, kind: 'offset', amounts: shareOfMoney(to, amount) });
}

/** With no `day` the settlement was a mistake, and is reversed on its own dates. */
export function unsettle(
	scope: Scope,
	settlement: StoredSettlement,
	day?: Day,
	undoneBy?: string,
): Invoice {
	updateRecord(scope, settlements, settlement, { undoneAt: scope.now, undoneBy });
	reverse(scope, settlement.id, day);
	freeMatchOf(scope, settlement.id);
	return refreshBalance(scope, settlement.docId);
}
