import { extname } from 'node:path';

import { eq, isNull, sql } from 'drizzle-orm';

import { documents } from '@/db/tables/documents';
import { files } from '@/db/tables/files';
import { salesDocs } from '@/db/tables/sales';
import { asciiName } from '@/domain/datev/text';
import { type Scope, visible } from '@/server/records/scope';

import { isAnyOf } from './partners';

export const documentsWithoutFile = (scope: Scope): string[] =>
	scope.db
		.select({ id: documents.id })
		.from(documents)
		.where(visible(scope, documents, isNull(documents.fileKey)))
		.all()
		.map(({ id }) => id);

/** A document of the package. Its record's id is its GUID, the same in every export. */
export interface Attachment {
	guid: string;
	isOutgoing: boolean;
	files: { key: string; name: string; size: number }[];
}

const fileColumns = {
	key: files.id,
	name: files.name,
	contentType: files.contentType,
	size: files.size,
};

const EXTENSIONS: Record<string, string> = {
	'application/pdf': 'pdf',
	'image/jpeg': 'jpg',
	'image/png': 'png',
	'image/webp': 'webp',
};

function filesOf(scope: Scope, guids: string[]) {
	const outgoing = scope.db
		.select({ ...fileColumns, guid: salesDocs.id, title: salesDocs.number })
		.from(salesDocs)
		.innerJoin(files, sql`${files.id} in (${salesDocs.fileKey}, ${salesDocs.pdfKey})`)
		.where(visible(scope, salesDocs, sql`${salesDocs.id} in ${isAnyOf(guids)}`));
	const incoming = scope.db
		.select({ ...fileColumns, guid: documents.id, title: documents.supplier })
		.from(documents)
		.innerJoin(files, eq(files.id, documents.fileKey))
		.where(visible(scope, documents, sql`${documents.id} in ${isAnyOf(guids)}`));
	return [
		...outgoing.all().map((file) => ({ ...file, isOutgoing: true })),
		...incoming.all().map((file) => ({ ...file, isOutgoing: false })),
	];
}

/** In the order of `guids`. An XRechnung has two files, its XML and its PDF view. */
export function attachmentsOf(scope: Scope, guids: string[]): Attachment[] {
	const places = new Map(guids.map((guid, index) => [guid, index]));
	const attachments: Attachment[] = [];
	for (const { guid, isOutgoing, title, key, size, ...file } of filesOf(scope, guids)) {
		const place = places.get(guid) ?? 0;
		const extension = EXTENSIONS[file.contentType] ?? asciiName(extname(file.name).toLowerCase());
		const stem = `${String(place + 1).padStart(4, '0')}_${asciiName(title ?? '')}`;
		attachments[place] ??= { guid, isOutgoing, files: [] };
		attachments[place].files.push({ key, size, name: `${stem}.${extension || 'bin'}` });
	}
	return attachments.filter(Boolean);
}
