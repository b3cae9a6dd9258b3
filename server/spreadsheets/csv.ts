import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { MAX_IMPORT_ROWS } from '@/domain/sheets';
import { refuse } from '@/server/http/refusal';

const SEPARATORS = ['\t', ';', ',', '|'];
/** Blank rows included. Reading stops there, so that a huge file is refused quickly. */
const MAX_RECORDS = 2 * MAX_IMPORT_ROWS;
const OPTIONS = {
	to: MAX_RECORDS,
	relax_column_count: true,
	relax_quotes: true,
	record_delimiter: ['\r\n', '\n', '\r'],
};

const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const PLAIN_NUMBER = /^-\d+(,\d+)?$/;

/** The separator that splits the most of the first lines. The header decides against commas. */
function separatorOf(text: string): string {
	const lines = text
		.slice(0, 50_000)
		.replace(/(?<=^|[\t;,|] *)"(?:[^"]|"")*"/gm, '')
		.split(/[\r\n]+/, 100);
	const counts = SEPARATORS.map((sign) => lines.filter((line) => line.includes(sign)).length);
	return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ';';
}

const unguard = (cell: string) =>
	cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;

/** Every record, empty ones included, so that an index gives the row's number. */
export function parseCsv(text: string, field: string): string[][] {
	// Excel takes a first line of "sep=;" as an instruction, and shows no row for it.
	const [hint = '', named] = /^"?sep=(.)"?\r?\n/i.exec(text) ?? [];
	const table = text.slice(hint.length);
	try {
		const records = parse(table, {
			...OPTIONS,
			delimiter: named ?? separatorOf(table),
			ltrim: true,
		});
		if (records.length === MAX_RECORDS) {
			refuse(field, 'rowLimit', { params: { max: MAX_IMPORT_ROWS } });
		}
		return records.map((cells) => cells.map(unguard));
	} catch (error) {
		if (!(error instanceof CsvError)) throw error;
		refuse(field, 'brokenQuotes', { params: { row: Number(error.records) + 1 } });
	}
}

const guard = (cell: string) =>
	FORMULA.test(cell) && !PLAIN_NUMBER.test(cell) ? `'${cell}` : cell;

/** "238.00" as German Excel reads a number. */
export const csvNumber = (decimal: string): string => decimal.replace('.', ',');

/** A CSV file that opens in German Excel. A cell that would run as a formula stays text. */
export const writeCsv = (rows: (string | number | null | undefined)[][]): Buffer =>
	Buffer.from(
		stringify(
			rows.map((cells) => cells.map((cell) => guard(String(cell ?? '')))),
			// A reader that splits at commas or tabs must not find a formula inside a cell either.
			{
				bom: true,
				delimiter: ';',
				record_delimiter: 'windows',
				quoted_match: /[\r\n\t]|,(?!\d+$)/,
			},
		),
	);

export const CSV_TYPE = 'text/csv; charset=utf-8';
