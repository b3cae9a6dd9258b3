import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { salesBodies, salesDocs } from '@/db/tables/sales';
import type { Content, ContentInput } from '@/domain/sales/content';
import type { Figures } from '@/domain/sales/figures';
import { checkDraft } from '@/domain/sales/issueChecks';
import type { LetterKind } from '@/domain/sales/letter';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { checkVersion, deleteRecord, insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { searchText } from '@/server/records/search';
import { withDefaultTexts } from '@/server/texts/texts';

import { contentOf, getDoc, isDraft, jobDocs, type SalesDoc } from './docs';
import { completeContent } from './draftContent';
import { draftFigures, type DraftPlace } from './draftLetter';
import { refreshOrder } from './orders';

interface Listed {
	kind: LetterKind;
	content: Content;
	figures: Figures;
	customerName: string;
	number?: string | null;
}

/** The columns of `salesDocs` that repeat a document's content for its lists. */
export const listColumns = (
	scope: Scope,
	{ kind, content, figures, customerName, number }: Listed,
) => ({
	kind,
	customerId: content.customerId,
	customerName,
	title: content.title ?? null,
	date: content.issueDate ?? scope.today,
	dueDate: content.dueDate ?? null,
	validUntil: content.validUntil ?? null,
	format: content.format,
	netTotal: figures.due.net,
	vatTotal: figures.due.vat,
	grossTotal: figures.due.gross,
	search: searchText(number, customerName, content.title),
});

function workOut(scope: Scope, draft: DraftPlace, input: ContentInput) {
	const { content, customer } = completeContent(scope, draft, input);
	const { kind, figures } = draftFigures(scope, draft, content);
	refuseIfAny(checkDraft(content, figures));
	const columns = listColumns(scope, {
		kind,
		content,
		figures,
		customerName: customer?.name ?? '',
	});
	return { content, columns };
}

export interface NewDraft extends Partial<DraftPlace> {
	type: SalesDoc['type'];
	origin?: string;
}

const PLAIN_KINDS = { quote: 'quote', invoice: 'invoice', credit: 'correction' } as const;

export function addDraft(scope: Scope, draft: NewDraft, input: ContentInput): SalesDoc {
	const { id = randomUUID(), type, origin } = draft;
	const { kind = PLAIN_KINDS[type], jobId = id, sourceId = null, replacesId = null } = draft;
	const place = { id, type, kind, jobId, sourceId, replacesId };
	return atomically(scope, () => {
		const { content, columns } = workOut(scope, place, withDefaultTexts(scope, type, input));
		const doc = insertRecord(
			scope,
			salesDocs,
			{ ...place, ...columns, origin, status: 'draft' },
			id,
		);
		scope.db.insert(salesBodies).values({ docId: id, content }).run();
		logEvent(scope, id, 'created');
		if (sourceId) refreshOrder(scope, doc);
		return doc;
	});
}

/** The draft that the same request made before, if it is still a draft. */
export const draftMadeBy = (scope: Scope, source: SalesDoc, origin: string) =>
	jobDocs(scope, source).find((doc) => isDraft(doc) && doc.origin === origin);

function getDraft(scope: Scope, id: string, version?: number): SalesDoc {
	const doc = getDoc(scope, id);
	if (!isDraft(doc)) refuse('status', 'frozen', { status: 409 });
	checkVersion(doc, version);
	return doc;
}

export function changeDraft(
	scope: Scope,
	id: string,
	{ version, ...changes }: Partial<ContentInput> & { version?: number },
): SalesDoc {
	return atomically(scope, () => {
		const draft = getDraft(scope, id, version);
		const before = contentOf(scope, draft);
		const isNewCustomer = changes.customerId && changes.customerId !== before.customerId;
		const proposeAgain = isNewCustomer && { format: undefined, taxMode: undefined };
		const { content, columns } = workOut(scope, draft, { ...before, ...proposeAgain, ...changes });
		scope.db.update(salesBodies).set({ content }).where(eq(salesBodies.docId, id)).run();
		const doc = updateRecord(scope, salesDocs, draft, columns);
		if (doc.sourceId) refreshOrder(scope, doc);
		return doc;
	});
}

export function deleteDraft(scope: Scope, id: string): void {
	atomically(scope, () => {
		const draft = getDraft(scope, id);
		deleteRecord(scope, salesDocs, id);
		logEvent(scope, id, 'deleted');
		refreshOrder(scope, draft);
	});
}
