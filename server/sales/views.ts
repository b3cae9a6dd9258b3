import type { Finding } from '@/domain/findings';
import { toDecimal } from '@/domain/money';
import { blockToWire } from '@/domain/sales/blocks';
import type { Content } from '@/domain/sales/content';
import { calculate, type Figures } from '@/domain/sales/figures';
import { hintsFor } from '@/domain/sales/issueChecks';
import { skontoOffer } from '@/domain/sales/letterFacts';
import { changesBetween } from '@/domain/sales/revisions';
import { isExpiringSoon, overdueAmount, statusOn } from '@/domain/sales/status';
import type { Scope } from '@/server/records/scope';

import { checkExcess } from './convert';
import { contentOf, getDoc, isDraft, issuedLetter, type SalesDoc } from './docs';
import { draftFigures, draftLetter } from './draftLetter';
import { answerTo, billingOf, contractFor, isOrdered, orderOf } from './orders';
import { isUndoable } from './payments';
import { settlementsOf } from './receivables';
import { quoteLink } from './sending';

/** A document as lists show it, without the columns that only the server reads. */
export function docSummary({ today }: Scope, doc: SalesDoc) {
	const {
		businessId,
		jobId,
		origin,
		linkToken,
		search,
		vatMethod,
		taxDate,
		retentionTotal,
		retentionRelease,
		...shown
	} = doc;
	return {
		...shown,
		issueDate: isDraft(doc) ? null : doc.date,
		status: statusOn(doc, today),
		isExpiringSoon: isExpiringSoon(doc, today),
		netTotal: toDecimal(doc.netTotal),
		vatTotal: toDecimal(doc.vatTotal),
		grossTotal: toDecimal(doc.grossTotal),
		paidTotal: toDecimal(doc.paidTotal),
		openTotal: toDecimal(doc.openTotal),
		overdueTotal: toDecimal(overdueAmount(doc, today)),
	};
}

export type DocSummary = ReturnType<typeof docSummary>;

export const pricedLines = ({ lines }: Pick<Content, 'lines'>, figures: Figures) =>
	lines.map((line, index) => ({
		...line,
		amount: toDecimal(figures.lines[index]?.amount ?? 0),
		net: toDecimal(figures.lines[index]?.net ?? 0),
	}));

const figuresView = (figures: Figures) => ({
	subtotal: toDecimal(figures.subtotal),
	discounts: figures.discounts.map(({ taxCase, amount }) => ({
		taxCase,
		amount: toDecimal(amount),
	})),
	total: blockToWire(figures.total),
	deductions: figures.deductions.map((one) => ({ ...one, amounts: blockToWire(one.amounts) })),
	due: blockToWire(figures.due),
	skontoShare: figures.skonto && blockToWire(figures.skonto),
	retentionTotal: toDecimal(figures.retention),
	labour: figures.labour && blockToWire(figures.labour),
	netTotal: toDecimal(figures.due.net),
	vatTotal: toDecimal(figures.due.vat),
	grossTotal: toDecimal(figures.due.gross),
});

function draftHints(scope: Scope, draft: SalesDoc, content: Content, figures: Figures): Finding[] {
	if (!draft.customerId) return [];
	const hints = hintsFor(draftLetter(scope, draft, content), scope.today);
	const quote = draft.type === 'invoice' && draft.sourceId ? getDoc(scope, draft.sourceId) : null;
	if (!quote || !isOrdered(quote) || contractFor(scope, quote)) return hints;
	const billing = billingOf(scope, quote, { exceptId: draft.id });
	return [...hints, ...checkExcess(billing, draft.kind, figures.total.net)];
}

function answerView(scope: Scope, quote: SalesDoc) {
	const found = answerTo(scope, quote);
	if (!found) return null;
	const { answer, name, createdAt: at, chosenLineIds, confirmationKey, memberId } = found;
	const total = isOrdered(quote) ? blockToWire(calculate(orderOf(scope, quote)).total) : null;
	return { answer, name, at, chosenLineIds, confirmationKey, total, isByCustomer: !memberId };
}

const settlementViews = (scope: Scope, invoice: SalesDoc) =>
	settlementsOf(scope, invoice).map((settlement) => {
		const { id, kind, date, via, causeId, undoneAt, amounts } = settlement;
		const { net, vat, gross: amount } = blockToWire(amounts);
		return {
			id,
			kind,
			date,
			via,
			causeId,
			undoneAt,
			amount,
			net,
			vat,
			isUndoable: isUndoable(settlement),
		};
	});

/** A document in full. A draft's figures are worked out afresh, since payments change its deductions. */
export function docView(scope: Scope, doc: SalesDoc) {
	const letter = isDraft(doc) ? null : issuedLetter(scope, doc);
	const content = letter?.content ?? contentOf(scope, doc);
	const { kind, figures } = letter ?? draftFigures(scope, doc, content);
	const isQuote = doc.type === 'quote';
	const earlier = isQuote && doc.replacesId ? getDoc(scope, doc.replacesId) : null;
	const offer = letter && doc.type === 'invoice' ? skontoOffer(letter) : null;
	return {
		...docSummary(scope, doc),
		...content,
		...figuresView(figures),
		kind,
		issueDate: content.issueDate ?? null,
		lines: pricedLines(content, figures),
		hints: letter ? [] : draftHints(scope, doc, content, figures),
		skontoOffer: offer && { until: offer.until, amount: toDecimal(offer.amount) },
		payments: letter && doc.type === 'invoice' ? settlementViews(scope, doc) : [],
		answer: isQuote ? answerView(scope, doc) : null,
		changes: earlier && changesBetween(contentOf(scope, earlier), content),
		link: quoteLink(scope, doc),
	};
}

export type DocView = ReturnType<typeof docView>;
