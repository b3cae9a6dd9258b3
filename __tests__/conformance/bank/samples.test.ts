import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';

import { openOffice } from '@/__tests__/support/office';
import { sharedPath } from '@/__tests__/support/shared';
import { importFile, OWN_IBAN } from '@/__tests__/support/statements';
import { sum, toCents } from '@/domain/money';

const sample = (name) => readFileSync(sharedPath('data/bank', name));
const EXPECTED = Object.entries<any>(JSON.parse(sample('expected.json').toString()));

async function expectCountAndSum(office, file, { count, sumCents, pendingCount, balanceCheck }) {
	expect(await importFile(office, file, { iban: OWN_IBAN })).toEqual({
		added: count,
		duplicates: 0,
		pending: pendingCount,
		isBalanced: balanceCheck !== 'mismatch',
	});
	const { items } = await office.get('/bank/tx?limit=200');
	expect(sum(items.map(({ amount }) => toCents(amount)))).toBe(sumCents);
}

it.each(EXPECTED)('%s', async (name, expected) => {
	const office = await openOffice();
	await expectCountAndSum(office, sample(name), expected);
	expect((await importFile(office, sample(name), { iban: OWN_IBAN })).added).toBe(0);
});

const DATE = /^(\d\d)\.(\d\d)\.(?:20)?(\d\d)$|^20(\d\d)-(\d\d)-(\d\d)$/;

/** What a spreadsheet program does to a table: it pads rows, drops quotes and respells values. */
function saveAgain(text, isEnglish, { delimiter, encoding, date, mark }) {
	const rows = parse(text, { delimiter: isEnglish ? ',' : ';', relax_column_count: true });
	const width = Math.max(...rows.map((row) => row.length));
	const respell = (cell = '') => {
		const [whole, d1, m1, y1, y = y1, m = m1, d = d1] = DATE.exec(cell) ?? [];
		if (whole) return date(d, m, y);
		const plain = isEnglish ? cell : cell.replace(/\.(?=\d{3}(\D|$))/g, '').replace(',', '.');
		return /^-?\d+(\.\d+)?$/.test(plain) ? String(Number(plain)).replace('.', mark) : cell;
	};
	const padded = rows.map((row) =>
		Array.from({ length: width }, (_, index) => respell(row[index])),
	);
	const csv = stringify(padded, { delimiter, record_delimiter: 'windows' });
	return iconv.encode(csv, encoding, { addBOM: encoding !== 'win1252' });
}

const german = { date: (d, m, y) => `${d}.${m}.20${y}`, mark: ',' };

describe.each([
	['German Excel', { ...german, delimiter: ';', encoding: 'win1252' }],
	['German Excel, as UTF-8', { ...german, delimiter: ';', encoding: 'utf8' }],
	['German Excel, as Unicode text', { ...german, delimiter: '\t', encoding: 'utf16le' }],
	[
		'German LibreOffice',
		{ date: (d, m, y) => `${d}.${m}.${y}`, mark: ',', delimiter: ',', encoding: 'utf8' },
	],
	[
		'an English spreadsheet',
		{ date: (d, m, y) => `20${y}-${m}-${d}`, mark: '.', delimiter: ',', encoding: 'utf8' },
	],
])('as saved again by %s', (_, program) => {
	it.each(EXPECTED.filter(([, { format }]) => format === 'csv'))('%s', async (name, expected) => {
		const office = await openOffice();
		const text = iconv.decode(sample(name), expected.encoding);
		await expectCountAndSum(office, saveAgain(text, name === 'n26.csv', program), expected);
		expect((await importFile(office, sample(name), { iban: OWN_IBAN })).added).toBe(0);
	});
});
