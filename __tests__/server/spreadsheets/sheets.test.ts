import { zipSync } from 'fflate';
import iconv from 'iconv-lite';

import { workbookOf } from '@/__tests__/support/workbooks';
import { writeCsv } from '@/server/spreadsheets/csv';
import { readSheet } from '@/server/spreadsheets/readSheet';

const cellsOf = async (file) => (await readSheet(Buffer.from(file))).map(({ cells }) => cells);
const refusalOf = (file) => cellsOf(file).catch((error) => error.findings[0]);

const TABLE = [
	['Bezeichnung', 'Preis'],
	['Türen streichen, weiß', '95,00 €'],
	['Größere Flächen', '11,90 €'],
];

describe('reading', () => {
	it.each([';', ',', '\t', '|'])('finds the separator %j', async (separator) => {
		const quote = (cell) => (cell.includes(separator) ? `"${cell}"` : cell);
		const text = TABLE.map((row) => row.map(quote).join(separator)).join('\r\n');
		expect(await cellsOf(text)).toEqual(TABLE);
	});

	it.each(['utf8', 'utf16', 'win1252'])('reads %s', async (encoding) => {
		const text = TABLE.map((row) => row.join(';')).join('\n');
		expect(await cellsOf(iconv.encode(text, encoding))).toEqual(TABLE);
	});

	it('numbers rows as a spreadsheet does, across empty rows and line breaks in a cell', async () => {
		const rows = await readSheet(Buffer.from('sep=;\nListe\n\n;;\na; "b\nc"\n5" Rohr;d'));
		expect(rows).toEqual([
			{ number: 1, cells: ['Liste'] },
			{ number: 4, cells: ['a', 'b\nc'] },
			{ number: 5, cells: ['5" Rohr', 'd'] },
		]);
	});

	it('keeps the numbers of a workbook, without their binary noise', async () => {
		const rows = await readSheet(workbookOf([['a & b'], [], ['x', 11.899999999999999]]));
		expect(rows).toEqual([
			{ number: 1, cells: ['a & b', ''] },
			{ number: 3, cells: ['x', 11.9] },
		]);
	});

	it.each([
		['an open quotation mark', 'a;b\nc;d\n"e;f\ng;h', { code: 'brokenQuotes', params: { row: 3 } }],
		['blank rows', ';;\n\n', { code: 'emptyFile' }],
		['a PDF', '%PDF-1.7', { code: 'notSpreadsheet' }],
		['another archive', zipSync({ 'a.txt': Buffer.from('a') }), { code: 'notSpreadsheet' }],
		[
			'a stray value in the last cell',
			workbookOf([['a']], '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
			{ code: 'cellLimit' },
		],
		['too many rows', 'a;b\n'.repeat(50_051), { code: 'rowLimit' }],
	])('refuses %s', async (_, file, finding) => {
		expect(await refusalOf(file)).toMatchObject(finding);
	});
});

describe('writing', () => {
	const rows = [['=1+1', '+49 221', '@x', '-12,50', 'a;b', 'x,=2', 'c\nd']];

	it('defuses formulas and leaves negative amounts numbers', () => {
		expect(writeCsv(rows).toString()).toBe(
			`\ufeff'=1+1;'+49 221;'@x;-12,50;"a;b";"x,=2";"c\nd"\r\n`,
		);
	});

	it('reads its own file back', async () => {
		expect(await cellsOf(writeCsv(rows))).toEqual(rows);
	});
});
