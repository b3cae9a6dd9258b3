import { and, eq, isNotNull, notExists } from 'drizzle-orm';
import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { documents } from '@/db/tables/documents';
import { files } from '@/db/tables/files';
import type { documentPatch } from '@/domain/documents/schemas';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { deleteRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { changeDocument, type Document, fileFields, refuseIfBooked } from './documents';

/** A missing file can be added at any time. A booked expense changes only by booking it again. */
export function editDocument(
	scope: Scope,
	document: Document,
	{ fileKey, ...fields }: z.infer<typeof documentPatch>,
): Document {
	if (fields.supplier !== undefined || fields.docDate !== undefined) refuseIfBooked(document);
	const isNewFile = fileKey !== undefined && fileKey !== document.fileKey;
	if (isNewFile && document.fileKey) refuse('fileKey', 'hasFile', { status: 409 });
	const file = isNewFile ? fileFields(scope, fileKey) : {};
	return changeDocument(scope, document, { ...fields, ...file });
}

/** Marks a document as looked at, with nothing to book. */
export function fileAway(scope: Scope, document: Document): Document {
	refuseIfBooked(document);
	return atomically(scope, () => {
		logEvent(scope, document.id, 'filed');
		return changeDocument(scope, document, { status: 'filed', failure: null });
	});
}

/** Only an upload goes, and only if no other document or bank import stands on it. */
function dropUnusedUpload(scope: Scope, fileKey: string): void {
	const users = scope.db
		.select({ id: documents.id })
		.from(documents)
		.where(eq(documents.fileKey, fileKey));
	const isUpload = and(isNotNull(files.memberId), eq(files.isOwnerOnly, false));
	scope.db
		.delete(files)
		.where(visible(scope, files, eq(files.id, fileKey), isUpload, notExists(users)))
		.run();
}

export function deleteDocument(scope: Scope, document: Document): void {
	if (document.serial !== null) refuse('status', 'documentRetained', { status: 409 });
	if (scope.role === 'field' && document.status === 'filed')
		refuse('', 'forbidden', { status: 403 });
	atomically(scope, () => {
		deleteRecord(scope, documents, document.id);
		if (document.fileKey) dropUnusedUpload(scope, document.fileKey);
		logEvent(scope, document.id, 'documentDeleted', { fileName: document.fileName });
	});
}
