import { customers } from '@/db/tables/customers';
import { addDays } from '@/domain/days';
import { type Content, isItem } from '@/domain/sales/content';
import { linesLeft } from '@/domain/sales/conversion';
import { creditFigures } from '@/domain/sales/credits';
import { calculate, type Figures } from '@/domain/sales/figures';
import type { Letter, LetterKind } from '@/domain/sales/letter';
import { getBusiness } from '@/server/business/business';
import { refuse } from '@/server/http/refusal';
import { getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { getDoc, issuedLetter, referenceTo, type SalesDoc } from './docs';
import { billingOf, isOrdered } from './orders';
import { correctionsOf, deductionsOf, downPaymentsOf } from './receivables';

/** Where a draft stands in its job. */
export type DraftPlace = Pick<
	SalesDoc,
	'id' | 'type' | 'kind' | 'jobId' | 'sourceId' | 'replacesId'
>;

function billsTheRest(scope: Scope, draft: DraftPlace, content: Content): boolean {
	const quote = getDoc(scope, draft.sourceId ?? '');
	if (!isOrdered(quote)) return false;
	const { order, billed, isClosed } = billingOf(scope, quote, { exceptId: draft.id });
	return !isClosed && !linesLeft(order, [...billed, content]).some(isItem);
}

/** The invoice that completes an order with down payments is its final invoice, however it was made. */
export function draftFigures(
	scope: Scope,
	draft: DraftPlace,
	content: Content,
): { kind: LetterKind; figures: Figures } {
	const { type, kind, sourceId } = draft;
	if (type === 'credit') {
		const invoice = getDoc(scope, sourceId ?? '', 'invoice', 'sourceId');
		return creditFigures(content, issuedLetter(scope, invoice), correctionsOf(scope, invoice));
	}
	const downPayments = sourceId && kind !== 'downPayment' ? downPaymentsOf(scope, draft) : [];
	const isFinal =
		downPayments.length > 0 && (kind !== 'partInvoice' || billsTheRest(scope, draft, content));
	if (!isFinal) return { kind, figures: calculate(content) };
	return { kind: 'finalInvoice', figures: calculate(content, deductionsOf(downPayments)) };
}

function buyerOf(scope: Scope, customerId: string | null): Letter['buyer'] {
	const customer = getRecord(
		scope,
		customers,
		customerId ?? refuse('customerId', 'required'),
		'customerId',
	);
	const { id, businessId, version, createdAt, search, notes, archived, ...buyer } = customer;
	return buyer;
}

/** Fills in what was left to the day of issue. An XRechnung must be told its service date. */
function dated(
	content: Content,
	draft: DraftPlace,
	parties: Pick<Letter, 'seller' | 'buyer'>,
	today: string,
) {
	const { seller, buyer } = parties;
	const issueDate = content.issueDate ?? today;
	const isQuote = draft.type === 'quote';
	const takesIssueDate = !isQuote && content.format !== 'xrechnung' && draft.kind !== 'downPayment';
	const paymentDays = buyer.paymentDays ?? seller.paymentDays;
	return {
		...content,
		issueDate,
		serviceDate: content.serviceDate ?? (takesIssueDate && !content.serviceEnd ? issueDate : null),
		dueDate: draft.type === 'invoice' ? (content.dueDate ?? addDays(issueDate, paymentDays)) : null,
		validUntil: isQuote ? (content.validUntil ?? addDays(issueDate, seller.quoteValidDays)) : null,
		buyerReference: content.buyerReference ?? buyer.leitwegId,
	};
}

/** The letter that the draft would be if it were issued now, but for its number. */
export function draftLetter(scope: Scope, draft: DraftPlace, content: Content): Letter {
	const { profile } = getBusiness(scope);
	const seller = { ...profile, contactName: profile.contactName ?? profile.name };
	const source = draft.sourceId ? getDoc(scope, draft.sourceId) : null;
	const isCredit = source && draft.type === 'credit';
	// A credit note goes to the buyer as the invoice named them.
	const buyer = isCredit ? issuedLetter(scope, source).buyer : buyerOf(scope, content.customerId);
	const replaced =
		draft.type === 'invoice' && draft.replacesId ? getDoc(scope, draft.replacesId) : null;
	const corrected = isCredit ? source : replaced;
	return {
		...draftFigures(scope, draft, content),
		number: null,
		seller,
		buyer,
		content: dated(content, draft, { seller, buyer }, scope.today),
		quote: source && !isCredit ? referenceTo(source) : null,
		corrects: corrected && referenceTo(corrected),
	};
}
