import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';

export const ADVISER = { consultantNo: '1001', clientNo: '1', chart: '03' };

export const cellsOf = (bytes): string[][] =>
	parse(iconv.decode(Buffer.from(bytes), 'windows-1252'), {
		delimiter: ';',
		relaxColumnCount: true,
	});

/** The rows of a Buchungsstapel; `field(n)` counts as DATEV does. */
export const bookingsOf = (bytes) =>
	cellsOf(bytes)
		.slice(2)
		.map((cells) => ({
			field: (no) => cells[no - 1],
			/** `238,00 S 10001 8400`, and the key if there is one. */
			short: [cells[0], cells[1], cells[6], cells[7], cells[8]].join(' ').trim(),
		}));

export function readPackage(bytes) {
	const files = unzipSync(bytes);
	const batches = Object.keys(files).filter((name) => name.includes('Buchungsstapel'));
	const rows = batches.sort().flatMap((name) => bookingsOf(files[name]));
	return { bytes, files, rows, short: rows.map((row) => row.short) };
}
