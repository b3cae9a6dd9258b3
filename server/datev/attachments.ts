import { extname, parse } from 'node:path';

import { eq, isNull, sql } from 'drizzle-orm';

import { documentReadings, documents } from '@/db/tables/documents';
import { files } from '@/db/tables/files';
import { salesDocs } from '@/db/tables/sales';
import { asciiName } from '@/domain/datev/text';
import { type Scope, visible } from '@/server/records/scope';
import { renderIncomingInvoice } from '@/templates/datev/incomingInvoice';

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
	/** Stored under a key, or made for the package. */
	files: ({ name: string; size: number } & ({ key: string } | { bytes: Uint8Array }))[];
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

/** Gives each incoming invoice that is bare XML a PDF view beside it. */
async function addViews(scope: Scope, attachments: Attachment[]): Promise<void> {
	const { documentId, reading } = documentReadings;
	const incoming = new Map(
		attachments.filter((one) => !one.isOutgoing).map((one) => [one.guid, one.files]),
	);
	const isBare = sql`${documentId} in ${isAnyOf([...incoming.keys()])} and not ${reading} ->> 'hasPage'`;
	for (const found of scope.db
		.select()
		.from(documentReadings)
		.where(visible(scope, documentReadings, isBare))
		.all()) {
		const own = incoming.get(found.documentId);
		if (!own?.[0] || !found.reading.invoice) continue;
		const bytes = await renderIncomingInvoice(found.reading.invoice, scope.today);
		const stem = parse(own[0].name).name;
		own[0].name = `${stem}.xml`;
		own.push({ name: `${stem}.pdf`, size: bytes.length, bytes });
	}
}

/** In the order of `guids`. An XRechnung has two files, its XML and its PDF view. */
export async function attachmentsOf(scope: Scope, guids: string[]): Promise<Attachment[]> {
	const places = new Map(guids.map((guid, index) => [guid, index]));
	const attachments: Attachment[] = [];
	for (const { guid, isOutgoing, title, key, size, ...file } of filesOf(scope, guids)) {
		const place = places.get(guid) ?? 0;
		const extension = EXTENSIONS[file.contentType] ?? asciiName(extname(file.name).toLowerCase());
		const stem = `${String(place + 1).padStart(4, '0')}_${asciiName(title ?? '')}`;
		attachments[place] ??= { guid, isOutgoing, files: [] };
		attachments[place].files.push({ key, size, name: `${stem}.${extension || 'bin'}` });
	}
	await addViews(scope, attachments);
	return attachments.filter(Boolean);
}
