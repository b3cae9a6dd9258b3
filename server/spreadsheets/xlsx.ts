import { unzipSync, zipSync } from 'fflate';

import { sum } from '@/domain/money';
import type { Cell } from '@/domain/sheets';
import { Refusal, refuse } from '@/server/http/refusal';

const MAX_UNPACKED_MB = 200;
const MAX_CELLS = 10_000_000;
const PLACE = /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,500}\s)?r=["']([A-Z]*)(\d+)["'][^<>]*(?<!\/)>/g;

const columnNumber = (letters: string) =>
	[...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle up to the farthest cell, however empty it is. */
function areaOf(sheet: Uint8Array): number {
	let [rows, columns] = [0, 1];
	for (const [, letters = '', row] of Buffer.from(sheet).toString('latin1').matchAll(PLACE)) {
		rows = Math.max(rows, Number(row));
		columns = Math.max(columns, columnNumber(letters));
	}
	return rows * columns;
}

/** Packed anew without compression, so that an archive cannot hold more than it declares. */
function withinLimit(bytes: Uint8Array, field: string): Buffer {
	let unpacked = 0;
	const parts = unzipSync(bytes, {
		filter: ({ name, originalSize }) => {
			unpacked += originalSize;
			if (unpacked > MAX_UNPACKED_MB * 1e6) {
				refuse(field, 'workbookLimit', { params: { max: MAX_UNPACKED_MB } });
			}
			return /\.(xml|rels)$/.test(name);
		},
	});
	if (sum(Object.values(parts).map(areaOf)) > MAX_CELLS) refuse(field, 'cellLimit');
	return Buffer.from(zipSync(parts, { level: 0 }));
}

function toCell(value: unknown): Cell {
	// Excel shows 15 digits; the rest is binary noise such as 11.899999999999999.
	if (typeof value === 'number') return Number(value.toPrecision(15));
	if (value instanceof Date) return value.toISOString().replace(/T00:00:00\.000Z$|\.\d+Z$/, '');
	return String(value ?? '');
}

/** The rows of a workbook's fullest sheet, since a cover sheet may come first. */
export async function parseXlsx(bytes: Uint8Array, field: string): Promise<Cell[][]> {
	const { default: readWorkbook } = await import('read-excel-file/node');
	try {
		const sheets = await readWorkbook(withinLimit(bytes, field));
		const size = ({ data }: (typeof sheets)[number]) => data.length * (data[0]?.length ?? 0);
		const [fullest] = sheets.sort((a, b) => size(b) - size(a));
		return fullest?.data.map((cells) => cells.map(toCell)) ?? [];
	} catch (error) {
		if (error instanceof Refusal) throw error;
		refuse(field, 'notSpreadsheet');
	}
}
