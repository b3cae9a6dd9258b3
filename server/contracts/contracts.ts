import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { contracts } from '@/db/tables/sales';
import type { Day } from '@/domain/days';
import { toDecimal } from '@/domain/money';
import { nextPeriod, periodInvoice } from '@/domain/sales/contracts';
import { withLineIds } from '@/domain/sales/derive';
import { calculate } from '@/domain/sales/figures';
import type { ContractInput, contractPatch } from '@/domain/sales/schemas';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import {
	checkVersion,
	createOnce,
	deleteRecord,
	getRecord,
	insertRecord,
	updateRecord,
} from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';
import { getDoc, issuedLetter, type SalesDoc } from '@/server/sales/docs';
import { addDraft } from '@/server/sales/drafts';
import { billingOf, invoicesFor, isOrdered, orderOf, refreshOrder } from '@/server/sales/orders';

type Contract = typeof contracts.$inferSelect;

/** Drafts each period that is due by `until`. The mark moves in the same transaction, so none is drafted twice. */
export function draftDuePeriods(scope: Scope, id: string, until: Day): SalesDoc[] {
	return atomically(scope, () => {
		let contract = getRecord(scope, contracts, id);
		const quote = getDoc(scope, contract.quoteId);
		const drafts: SalesDoc[] = [];
		if (!isOrdered(quote)) return drafts;
		for (let period; (period = nextPeriod(contract)) && period.billOn <= until;) {
			const content = periodInvoice(
				orderOf(scope, quote),
				contract,
				period,
				issuedLetter(scope, quote).buyer.language,
			);
			drafts.push(
				addDraft(scope, { type: 'invoice', jobId: quote.jobId, sourceId: quote.id }, content),
			);
			contract = updateRecord(scope, contracts, contract, { draftedUntil: period.to });
		}
		return drafts;
	});
}

export const draftAllDue = (scope: Scope, until: Day = scope.today): SalesDoc[] =>
	scope.db
		.select()
		.from(contracts)
		.where(visible(scope, contracts))
		.all()
		.filter((contract) => (nextPeriod(contract)?.billOn ?? '9') <= until)
		.flatMap(({ id }) => draftDuePeriods(scope, id, until));

export function startContract(scope: Scope, input: ContractInput): Contract {
	return createOnce(scope, contracts, input, (id) => {
		const quote = getDoc(scope, input.quoteId, 'quote', 'quoteId');
		const { invoices, isClosed } = billingOf(scope, quote);
		if (isClosed || invoices.length > 0) refuse('quoteId', 'alreadyBilled', { status: 409 });
		insertRecord(scope, contracts, { ...input, priceChanges: [] }, id);
		logEvent(scope, quote.id, 'contractStarted');
		refreshOrder(scope, quote);
		draftDuePeriods(scope, id, scope.today);
		return getRecord(scope, contracts, id);
	});
}

export function changeContract(
	scope: Scope,
	id: string,
	{ version, ...changes }: z.infer<typeof contractPatch>,
) {
	return atomically(scope, () => {
		const contract = getRecord(scope, contracts, id);
		checkVersion(contract, version);
		const { endDate } = changes;
		if (endDate && endDate < contract.startDate) refuse('endDate', 'beforeStart');
		if (endDate && contract.draftedUntil && endDate < contract.draftedUntil) {
			refuse('endDate', 'alreadyDrafted', { params: { date: contract.draftedUntil } });
		}
		logEvent(scope, contract.quoteId, 'contractChanged', { changes: JSON.stringify(changes) });
		return updateRecord(scope, contracts, contract, changes);
	});
}

/** Only a contract that has billed nothing can go; any other is given an end. */
export function deleteContract(scope: Scope, id: string): void {
	atomically(scope, () => {
		const quote = getDoc(scope, getRecord(scope, contracts, id).quoteId);
		if (invoicesFor(scope, quote).length > 0) refuse('id', 'alreadyBilled', { status: 409 });
		deleteRecord(scope, contracts, id);
		refreshOrder(scope, quote);
	});
}

function nextInvoiceOf(scope: Scope, contract: Contract, quote: SalesDoc) {
	const period = nextPeriod(contract);
	if (!period || !isOrdered(quote)) return null;
	const order = orderOf(scope, quote);
	const { lines, documentDiscount } = periodInvoice(order, contract, period, 'de');
	const { gross } = calculate({
		...order,
		documentDiscount,
		lines: withLineIds(lines, () => ''),
	}).total;
	return { from: period.from, to: period.to, billOn: period.billOn, grossTotal: toDecimal(gross) };
}

export function contractView(scope: Scope, contract: Contract) {
	const quote = getDoc(scope, contract.quoteId);
	const { number: quoteNumber, customerName, title } = quote;
	return {
		...contract,
		quoteNumber,
		customerName,
		title,
		next: nextInvoiceOf(scope, contract, quote),
	};
}

export type ContractView = ReturnType<typeof contractView>;
