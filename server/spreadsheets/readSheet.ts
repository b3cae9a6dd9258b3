import { type Cell, MAX_IMPORT_ROWS, type SheetRow } from '@/domain/sheets';
import { refuse } from '@/server/http/refusal';

import { parseCsv } from './csv';
import { decodeText } from './decodeText';
import { parseXlsx } from './xlsx';

/** Room for titles and the header, on top of the limit of data rows. */
const HEAD_ROWS = 50;

const ZIP = '504b0304';
const OTHER_FILES = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

async function readGrid(bytes: Uint8Array, field: string): Promise<Cell[][]> {
	const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
	if (signature === ZIP) return parseXlsx(bytes, field);
	const text = OTHER_FILES.test(signature) ? null : decodeText(bytes);
	if (text === null || text.includes('\0')) refuse(field, 'notSpreadsheet');
	return parseCsv(text, field);
}

/** The filled rows of a CSV or xlsx file, cells trimmed. A file that is neither is refused. */
export async function readSheet(bytes: Uint8Array, field = 'fileKey'): Promise<SheetRow[]> {
	const rows = (await readGrid(bytes, field)).flatMap((raw, index) => {
		const cells = raw.map((cell) => (typeof cell === 'string' ? cell.trim() : cell));
		return cells.some((cell) => cell !== '') ? { number: index + 1, cells } : [];
	});
	if (rows.length === 0) refuse(field, 'emptyFile');
	if (rows.length > MAX_IMPORT_ROWS + HEAD_ROWS) {
		refuse(field, 'rowLimit', { params: { max: MAX_IMPORT_ROWS } });
	}
	return rows;
}
