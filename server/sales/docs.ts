import { eq, sql } from 'drizzle-orm';

import { preparedOnce } from '@/db/connection';
import { salesBodies, salesDocs } from '@/db/tables/sales';
import type { Content, DocType } from '@/domain/sales/content';
import type { DocReference, Letter } from '@/domain/sales/letter';
import { refuse } from '@/server/http/refusal';
import { getRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

export type SalesDoc = typeof salesDocs.$inferSelect;

export function getDoc(scope: Scope, id: string, type?: DocType, field = 'id'): SalesDoc {
	const doc = getRecord(scope, salesDocs, id, field);
	if (type && doc.type !== type) refuse('type', 'wrongType', { status: 409 });
	return doc;
}

const bodyQuery = preparedOnce((db) =>
	db
		.select()
		.from(salesBodies)
		.where(eq(salesBodies.docId, sql.placeholder('id')))
		.prepare(),
);

function bodyOf({ db }: Scope, { id }: SalesDoc) {
	const body = bodyQuery(db).get({ id });
	if (!body) throw new Error(`Document ${id} has no body`);
	return body;
}

export const contentOf = (scope: Scope, doc: SalesDoc): Content => bodyOf(scope, doc).content;

/** The letter as it was issued; a draft has none and is refused. */
export function issuedLetter(scope: Scope, doc: SalesDoc): Letter {
	const { content, frozen } = bodyOf(scope, doc);
	if (!frozen) refuse('status', 'notIssued', { status: 409 });
	return { ...frozen, content: { ...content, issueDate: doc.date } };
}

export const isDraft = (doc: SalesDoc): boolean => doc.status === 'draft';

export const referenceTo = (doc: SalesDoc): DocReference => ({
	number: doc.number ?? '',
	issueDate: doc.date,
});

/** The chain that `doc` belongs to, in the order it was made. */
export const jobDocs = (scope: Scope, doc: Pick<SalesDoc, 'jobId'>): SalesDoc[] =>
	scope.db
		.select()
		.from(salesDocs)
		.where(visible(scope, salesDocs, eq(salesDocs.jobId, doc.jobId)))
		.orderBy(sql`rowid`)
		.all();
