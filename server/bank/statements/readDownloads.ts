import { unzipSync } from 'fflate';

import type { Statement } from '@/domain/bank/statement';
import { Refusal } from '@/server/http/refusal';
import { decodeText } from '@/server/spreadsheets/decodeText';
import { readSheet } from '@/server/spreadsheets/readSheet';

import { readCamt } from './camt';
import { isMt940, readMt940 } from './mt940';
import { readStatementSheet } from './sheet';
import { unreadable } from './unreadable';

const MAX_UNPACKED_MB = 200;

/** Enough of a file to tell its format by. */
const HEAD_BYTES = 8192;

/** What an archive may hold beside the statements: folders, a printed copy, the system's own files. */
const BYSTANDERS = /\/$|\.pdf$|(^|\/)(\.|__MACOSX\/|thumbs\.db$)/i;

const startsWith = (bytes: Uint8Array, signature: string) =>
	Buffer.from(bytes.subarray(0, signature.length)).toString('latin1') === signature;

export const isArchive = (bytes: Uint8Array): boolean => startsWith(bytes, 'PK\x03\x04');

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
	let size = 0;
	try {
		return unzipSync(bytes, {
			filter: ({ name, originalSize }) => {
				size += originalSize;
				if (size > MAX_UNPACKED_MB * 1e6)
					throw unreadable('statementArchive', { max: MAX_UNPACKED_MB });
				return !BYSTANDERS.test(name);
			},
		});
	} catch (error) {
		throw error instanceof Refusal ? error : unreadable('statementCutOff');
	}
}

async function readOne(bytes: Uint8Array): Promise<Statement[]> {
	if (startsWith(bytes, '%PDF')) throw unreadable('statementUnknown');
	const head = decodeText(bytes.subarray(0, HEAD_BYTES));
	if (head.trimStart().startsWith('<')) return readCamt(decodeText(bytes));
	return isMt940(head) ? readMt940(decodeText(bytes)) : readStatementSheet(await readSheet(bytes));
}

/** The statements of a file, or of each file in an archive. The content decides, not the name. */
export async function readDownloads(bytes: Uint8Array): Promise<Statement[][]> {
	const files = isArchive(bytes) ? unpack(bytes) : undefined;
	if (!files || 'xl/workbook.xml' in files) return [await readOne(bytes)];
	if (Object.keys(files).length === 0) throw unreadable('statementUnknown');
	const downloads: Statement[][] = [];
	for (const file of Object.values(files)) downloads.push(await readOne(file));
	return downloads;
}
