import { regimeOn } from '@/domain/business/regimes';
import { type Finding, findingIf } from '@/domain/findings';
import { type Cents, sum, toDecimal } from '@/domain/money';
import { type Content, isItem } from '@/domain/sales/content';
import {
	checkQuantities,
	downPaymentInvoice,
	linesInvoice,
	restOf,
	withVatAdded,
} from '@/domain/sales/conversion';
import type { NewContent } from '@/domain/sales/derive';
import { calculate } from '@/domain/sales/figures';
import { taxDayOf } from '@/domain/sales/proposals';
import type { ConvertInput } from '@/domain/sales/schemas';
import { getBusiness } from '@/server/business/business';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import { deriveOnce, pickLines } from './derivedDrafts';
import { contentOf, getDoc, issuedLetter, type SalesDoc } from './docs';
import { addDraft } from './drafts';
import { type Billing, billingOf, orderOf } from './orders';

const KINDS = {
	full: 'invoice',
	part: 'partInvoice',
	downPayment: 'downPayment',
	final: 'finalInvoice',
} as const;

/** Rounding on each of several invoices can add a few cents to their sum. */
const CENT_PER_INVOICE = 3;

/** How far an invoice of `net` goes beyond the order. Down payments count only against each other. */
export function checkExcess(
	{ order, invoices, parts }: Billing,
	kind: SalesDoc['kind'],
	net: Cents,
): Finding[] {
	const earlier = kind === 'downPayment' ? invoices : parts;
	const excess = net + sum(earlier.map(({ netTotal }) => netTotal)) - calculate(order).total.net;
	const isOver = excess > earlier.length * CENT_PER_INVOICE;
	return findingIf(isOver, 'allowExcess', 'exceedsQuote', { amount: toDecimal(excess) });
}

/** An order taken without VAT cannot be billed that way once the exemption has ended. */
function underTodaysLaw(scope: Scope, order: Content, { addVat }: ConvertInput): Content {
	const taxDay = taxDayOf({ ...order, issueDate: null }, scope.today);
	const { smallBusiness } = regimeOn(getBusiness(scope).regimes, taxDay);
	if (order.taxMode !== 'smallBusiness' || smallBusiness) return order;
	return withVatAdded(order, addVat ?? refuse('addVat', 'chooseVat', { status: 409 }));
}

function contentFor(
	scope: Scope,
	quote: SalesDoc,
	billing: Billing,
	input: ConvertInput,
): NewContent {
	const { order, billed, left } = billing;
	if (input.kind === 'downPayment') {
		const { language } = issuedLetter(scope, quote).buyer;
		return downPaymentInvoice(order, input, { number: quote.number ?? '', language });
	}
	if (!input.lines) return linesInvoice(order, billed, restOf(left), true);
	// A picked line without a quantity takes what is left of it.
	const lines = pickLines([...order.lines, ...left], input.lines);
	if (input.kind === 'part' && !input.allowExcess) refuseIfAny(checkQuantities(left, lines));
	return linesInvoice(order, billed, lines, input.kind !== 'part');
}

export function convertQuote(scope: Scope, id: string, input: ConvertInput): SalesDoc {
	return deriveOnce(scope, id, { action: 'convert', ...input }, (_, origin) => {
		const quote = getDoc(scope, id, 'quote');
		const billing = billingOf(scope, quote, {
			order: underTodaysLaw(scope, orderOf(scope, quote), input),
		});
		const isUsedUp = !billing.left.some(isItem) && !input.lines;
		if (billing.isClosed || isUsedUp) refuse('status', 'alreadyBilled', { status: 409 });
		const place = {
			type: 'invoice',
			kind: KINDS[input.kind],
			jobId: quote.jobId,
			sourceId: id,
			origin,
		} as const;
		const draft = addDraft(scope, place, contentFor(scope, quote, billing, input));
		const { net } = calculate(contentOf(scope, draft)).total;
		if (!input.allowExcess) refuseIfAny(checkExcess(billing, draft.kind, net));
		return draft;
	});
}
