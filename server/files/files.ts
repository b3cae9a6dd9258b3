import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { fileBytes, files } from '@/db/tables/files';
import type { Download } from '@/server/http/download';
import { getRecord, insertRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

interface NewFile extends Download {
	/** Keeps it from office staff: exports, returns, statements. */
	isOwnerOnly?: boolean;
	/** An upload stays readable to its sender in any role; an invoice they once issued does not. */
	isUpload?: boolean;
}

export function storeFile(
	scope: Scope,
	{ name, contentType, bytes, isOwnerOnly = false, isUpload }: NewFile,
) {
	return atomically(scope, () => {
		const memberId = isUpload ? scope.memberId : null;
		const size = bytes.length;
		const file = insertRecord(scope, files, { memberId, isOwnerOnly, name, contentType, size });
		const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, size);
		scope.db.insert(fileBytes).values({ fileKey: file.id, bytes: buffer }).run();
		return file;
	});
}

export function readFile(scope: Scope, fileKey: string, field = 'fileKey') {
	const file = getRecord(scope, files, fileKey, field);
	const stored = scope.db.select().from(fileBytes).where(eq(fileBytes.fileKey, file.id)).get();
	if (!stored) throw new Error(`The bytes of file ${file.id} are missing`);
	return { ...file, bytes: stored.bytes };
}
