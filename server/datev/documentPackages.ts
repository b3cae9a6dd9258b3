import { strToU8, zipSync } from 'fflate';

import { documentIndex, DOCUMENTS_PER_PACKAGE } from '@/domain/datev/documentIndex';
import type { AdviserSettings } from '@/domain/datev/schemas';
import { sum } from '@/domain/money';
import { readFile } from '@/server/files/files';
import { refuse } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import type { Attachment } from './attachments';

/** The package is stored as one value, and SQLite's limit for that is not far above. */
const DOCUMENTS_LIMIT_MB = 450;

export type NamedFiles = Record<string, Uint8Array>;

function flatZip(scope: Scope, settings: AdviserSettings, attachments: Attachment[]): Uint8Array {
	const createdAt = new Date(scope.now);
	const listed = attachments.map(({ files, ...document }) => ({
		...document,
		fileNames: files.map(({ name }) => name),
	}));
	const index = strToU8(documentIndex({ ...settings, createdAt }, listed));
	const entries: NamedFiles = { 'document.xml': index };
	for (const file of attachments.flatMap(({ files }) => files)) {
		entries[file.name] = 'key' in file ? readFile(scope, file.key).bytes : file.bytes;
	}
	return zipSync(entries, { level: 0, mtime: createdAt });
}

/** The ZIP files for DATEV Belegtransfer. `onDone` is told the share that is finished. */
export function documentPackages(
	scope: Scope,
	settings: AdviserSettings,
	attachments: Attachment[],
	onDone: (share: number) => void,
): NamedFiles {
	const size = sum(attachments.flatMap(({ files }) => files.map((file) => file.size)));
	if (size > DOCUMENTS_LIMIT_MB * 2 ** 20) {
		refuse('to', 'documentsTooLarge', { params: { max: DOCUMENTS_LIMIT_MB } });
	}
	const packages: NamedFiles = {};
	for (let start = 0; start < attachments.length; start += DOCUMENTS_PER_PACKAGE) {
		onDone(start / attachments.length);
		const part = attachments.slice(start, start + DOCUMENTS_PER_PACKAGE);
		packages[`Belege_${start / DOCUMENTS_PER_PACKAGE + 1}.zip`] = flatZip(scope, settings, part);
	}
	return packages;
}
