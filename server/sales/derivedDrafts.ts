import { atomically } from '@/db/connection';
import { salesDocs } from '@/db/tables/sales';
import { isItem } from '@/domain/sales/content';
import {
	copyOf,
	creditFrom,
	discountOnPart,
	negated,
	resolvePicks,
	undated,
} from '@/domain/sales/derive';
import { isCounted } from '@/domain/sales/figures';
import type { DocInput, PickedLines } from '@/domain/sales/schemas';
import { hashToken } from '@/server/accounts/secrets';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { checkVersion, createOnce } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { contentOf, getDoc, isDraft, jobDocs, type SalesDoc } from './docs';
import { addDraft, draftMadeBy } from './drafts';
import { refuseUnlessRevisable } from './finalise';
import { creditableInvoice } from './issueCredit';

export function createDoc(scope: Scope, input: DocInput): SalesDoc {
	const { id: _, type, sourceId = null, ...content } = input;
	return createOnce(scope, salesDocs, input, (id) => {
		if (type !== 'credit') return addDraft(scope, { id, type }, content);
		const { jobId } = creditableInvoice(scope, sourceId, 'sourceId').doc;
		return addDraft(scope, { id, type, sourceId, jobId }, content);
	});
}

/** Makes a draft from `source` once: the same request gives the same draft for as long as it is one. */
export function deriveOnce(
	scope: Scope,
	sourceId: string,
	{ version, ...request }: { action: string; version?: number },
	derive: (source: SalesDoc, origin: string) => SalesDoc,
): SalesDoc {
	return atomically(scope, () => {
		const source = getDoc(scope, sourceId);
		const origin = hashToken(JSON.stringify([sourceId, request]));
		const earlier = draftMadeBy(scope, source, origin);
		if (earlier) return earlier;
		checkVersion(source, version);
		return derive(source, origin);
	});
}

export function pickLines(source: Parameters<typeof resolvePicks>[0], picks: PickedLines) {
	const result = resolvePicks(source, picks);
	refuseIfAny(result.findings ?? []);
	return result.findings ? [] : result.data;
}

interface CreditRequest {
	lines?: PickedLines;
	version?: number;
	/** Keeps a reissue's cancellation apart from a draft that the user may have edited. */
	purpose?: 'reissue';
}

/** For everything unless lines are given. */
export function draftCredit(scope: Scope, id: string, input: CreditRequest): SalesDoc {
	return deriveOnce(scope, id, { action: 'credit', ...input }, ({ jobId }, origin) => {
		const { content } = creditableInvoice(scope, id).letter;
		const all = content.lines.filter((line) => !isItem(line) || isCounted(line));
		const lines = input.lines ? pickLines(all, input.lines) : all.map(copyOf);
		const credit = {
			...creditFrom(content, lines),
			documentDiscount: discountOnPart(content, lines),
		};
		return addDraft(scope, { type: 'credit', sourceId: id, jobId, origin }, credit);
	});
}

export function reviseQuote(scope: Scope, id: string, version?: number): SalesDoc {
	return deriveOnce(scope, id, { action: 'revise', version }, (_, origin) => {
		const quote = getDoc(scope, id, 'quote');
		if (isDraft(quote)) refuse('status', 'notIssued', { status: 409 });
		refuseUnlessRevisable(quote);
		const place = { type: 'quote', jobId: quote.jobId, replacesId: id, origin } as const;
		return addDraft(scope, place, undated(contentOf(scope, quote)));
	});
}

/** A new job with the same lines and texts, and none of the dates or references. */
export function duplicateDoc(scope: Scope, id: string): SalesDoc {
	const doc = getDoc(scope, id);
	if (doc.type === 'credit') refuse('type', 'wrongType', { status: 409 });
	const content = undated(contentOf(scope, doc));
	const lines = content.lines.map((line) => ({ ...line, sourceLineId: null }));
	const reset = { serviceDate: null, serviceEnd: null, orderNumber: null, retention: null };
	return addDraft(scope, { type: doc.type }, { ...content, ...reset, lines });
}

/** The invoice again, less what its corrections took off. */
export function draftReissue(scope: Scope, invoice: SalesDoc): SalesDoc {
	const content = undated(contentOf(scope, invoice));
	const corrections = jobDocs(scope, invoice)
		.filter((doc) => doc.sourceId === invoice.id && doc.kind === 'correction' && !isDraft(doc))
		.map((doc) => contentOf(scope, doc));
	const lines = [
		...content.lines,
		...corrections.flatMap((one) => one.lines.filter(isCounted).map(negated)),
	];
	const { type, kind, jobId, sourceId } = invoice;
	const place = { type, kind, jobId, sourceId, replacesId: invoice.id };
	return addDraft(scope, place, {
		...content,
		lines,
		documentDiscount: discountOnPart(content, lines),
	});
}
