import { type AnyColumn, and, eq, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { documentReadings, documents } from '@/db/tables/documents';
import { files } from '@/db/tables/files';
import type { Day } from '@/domain/days';
import {
	AWAITING_STATUSES,
	type DocumentKind,
	type DocumentsQuery,
} from '@/domain/documents/schemas';
import type { Reading } from '@/domain/reading/reading';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { listPage } from '@/server/records/pages';
import { getRecord, insertRecord, updateRecord, type Values } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

export type Document = typeof documents.$inferSelect;

const SEARCH_LENGTH = 20_000;

export const readingOf = ({ db }: Scope, document: { id: string }): Reading | null =>
	db.select().from(documentReadings).where(eq(documentReadings.documentId, document.id)).get()
		?.reading ?? null;

/** Each word once, which keeps the column that a search runs through short. */
function searchOf(document: Partial<Document>, text?: string): string {
	const { supplier, number, fileName, booking } = document;
	const words = searchText(supplier, number, fileName, booking?.description, text).split(/\s+/);
	return [...new Set(words)].join(' ').slice(0, SEARCH_LENGTH);
}

export function fileFields(scope: Scope, fileKey: string | null | undefined) {
	const file = fileKey ? getRecord(scope, files, fileKey, 'fileKey') : null;
	return { fileKey: file?.id ?? null, fileName: file?.name ?? null };
}

export function addDocument(
	scope: Scope,
	{ kind, fileKey }: { kind?: DocumentKind; fileKey?: string | null },
	id?: string,
): Document {
	const file = fileFields(scope, fileKey);
	const values = { ...file, kind, memberId: scope.memberId, listDate: scope.today };
	const status = file.fileKey ? 'uploaded' : 'review';
	const document = insertRecord(
		scope,
		documents,
		{ ...values, status, search: searchOf(file) },
		id,
	);
	logEvent(scope, document.id, 'uploaded');
	return document;
}

/** Every change goes through here, so that list order and search follow the fields. */
export function changeDocument(
	scope: Scope,
	document: Document,
	values: Partial<Values<typeof documents>>,
): Document {
	const next = { ...document, ...values };
	return updateRecord(scope, documents, document, {
		...values,
		listDate: next.docDate ?? document.listDate,
		search: searchOf(next, readingOf(scope, document)?.text),
	});
}

export function refuseIfBooked(document: Document): void {
	if (document.status === 'booked') refuse('status', 'documentBooked', { status: 409 });
}

export const isAwaiting = inArray(documents.status, AWAITING_STATUSES);

/** Spelt as in the partial index, which SQLite uses only then. */
export const isUnpaid = sql`${documents.openTotal} <> 0`;

export const inPeriod = (column: AnyColumn, { from, to }: { from?: Day; to?: Day }) =>
	and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);

function withStatus(status: DocumentsQuery['status']): SQL | undefined {
	if (status === 'awaiting') return isAwaiting;
	return status === 'unpaid' ? isUnpaid : status && eq(documents.status, status);
}

export const listDocuments = (scope: Scope, query: DocumentsQuery) =>
	listPage(scope, documents, query, {
		sort: documents.listDate,
		descending: true,
		search: documents.search,
		where: and(
			query.kind && eq(documents.kind, query.kind),
			withStatus(query.status),
			inPeriod(documents.listDate, query),
		),
	});
