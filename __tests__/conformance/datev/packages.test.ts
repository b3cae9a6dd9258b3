import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { openBooks, PDF } from '@/__tests__/support/datev';
import { cellsOf } from '@/__tests__/support/datevFiles';
import { sharedPath } from '@/__tests__/support/shared';
import { atomically } from '@/db/connection';
import { CHART_FUNCTIONS } from '@/domain/datev/chartFunctions';
import { CATEGORIES } from '@/domain/ledger/purchases';
import { addDocument } from '@/server/documents/documents';
import { bookDocument } from '@/server/expenses/bookDocument';
import { storeFile } from '@/server/files/files';

import { judge } from './judges';

const DAY = '2027-03-05';

it('passes with awkward names, and none of them becomes a formula', async () => {
	const books = await openBooks({ business: { name: 'Şahin; "Bau" & Söhne #1 $x$' } });
	const names = [
		'Şahin; "Bau" & Söhne',
		'Иванов и партнёры',
		'Zeile\r\nzwei',
		'=1+1',
		'شركة البناء',
		`${'a'.repeat(49)}"b"`,
	];
	for (const name of names) {
		const address = { street: name, postcode: '-1', city: name, country: 'DE' };
		await books.invoice(await books.addCustomer({ name, address }), DAY, '100');
		await books.expense(DAY, 'goods', '119.00', { supplier: name, number: name });
	}
	await books.put('/adviser/accounts/goods.input19', {
		year: 2027,
		account: '3401',
		label: '=Ware; "neu"',
	});
	const built = await books.exportTo('2027-03-31');
	judge(built);
	const csvFiles = Object.keys(built.files).filter((name) => name.endsWith('.csv'));
	const cells = csvFiles.flatMap((name) => cellsOf(built.files[name]).flat());
	expect(csvFiles).toHaveLength(3);
	expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
	expect(cells).toEqual(expect.arrayContaining(['Sahin; "Bau" & Söhne', 'Zeile zwei', "'=1+1"]));
});

it('would not pass with a key on an Automatikkonto', async () => {
	const books = await openBooks();
	await books.invoice(await books.addCustomer(), DAY, '100');
	const { files } = await books.exportTo('2027-03-31');
	const name = 'EXTF_Buchungsstapel_2027.csv';
	const broken = Buffer.from(files[name]).toString('latin1').replace('8400;""', '8400;"3"');
	expect(() => judge({ files: { [name]: Buffer.from(broken, 'latin1') } })).toThrow(
		/Automatikkonto/,
	);
});

it("sends an XRechnung as XML and PDF, and again with next month's payment", async () => {
	const books = await openBooks();
	const more = { format: 'xrechnung', buyerReference: '04011000-12345-03', serviceDate: DAY };
	const invoice = await books.invoice(await books.addCustomer(), DAY, '100', more);
	await books.pay(invoice, '2027-04-02', '119.00');
	for (const to of ['2027-03-31', '2027-04-30']) {
		const built = await books.exportTo(to);
		judge(built);
		const inner = unzipSync(built.files['Belege_1.zip']);
		expect(built.rows.map((row) => row.field(20))).toEqual([`BEDI "${invoice.id}"`]);
		expect(Object.keys(inner).sort()).toEqual([
			'0001_RE2027-1.pdf',
			'0001_RE2027-1.xml',
			'document.xml',
		]);
		expect(Buffer.from(inner['0001_RE2027-1.xml'])).toEqual(
			await books.get(`/files/${invoice.fileKey}`),
		);
	}
});

it.each([
	['03', false],
	['04', false],
	['03', true],
	['04', true],
])(
	'passes every category in every tax case in SKR%s (small business: %s)',
	async (chart, smallBusiness) => {
		const books = await openBooks({ adviser: { chart }, business: { smallBusiness } });
		const rates = {
			standard: [19, 7, 0],
			euGoods: [19, 7],
			reverseCharge: [0],
			euService: [0],
			nonEuService: [0],
		};
		for (const category of CATEGORIES) {
			for (const [taxMode, list] of Object.entries(rates)) {
				const amounts = list.map((vatRate) => ({ vatRate, gross: '100.00' }));
				await books.expense(DAY, category, amounts, { taxMode });
			}
		}
		const { asWritten } = judge(await books.exportTo('2027-03-31'));
		expect(asWritten[70001]).toBe(`-${CATEGORIES.length * 800}.00`);
	},
);

it('splits at 99,999 rows and at 4,999 documents', async () => {
	const books = await openBooks();
	const scope = books.scope();
	const amounts = [{ vatRate: 19 as const, gross: '1.19' }];
	atomically(scope, () => {
		for (let index = 0; index < 5000; index++) {
			const fileKey = storeFile(scope, {
				name: 'a.pdf',
				contentType: 'application/pdf',
				bytes: PDF,
			}).id;
			const booking = { supplier: 'Nord', docDate: DAY, amounts };
			bookDocument(scope, addDocument(scope, { fileKey }), {
				...booking,
				category: 'goods',
				taxMode: 'standard',
			});
		}
	});
	const sqlite = scope.db.$client;
	const columns = sqlite
		.prepare("select group_concat(name) from pragma_table_info('postings') where not pk")
		.pluck()
		.get();
	for (let copy = 1; copy < 20; copy++) {
		sqlite.exec(
			`insert into postings (${columns}) select ${columns} from postings where id <= 5000`,
		);
	}
	const { fileKey, count } = await books.post('/exports/datev', { to: '2027-03-31' });
	const files = unzipSync(await books.get(`/files/${fileKey}`));
	const occurrences = (bytes, text) => strFromU8(bytes, true).split(text).length - 1;
	const rowsIn = (part) =>
		occurrences(files[`EXTF_Buchungsstapel_2027_Teil${part}.csv`], '\r\n') - 2;
	const documentsIn = (part) =>
		occurrences(unzipSync(files[`Belege_${part}.zip`])['document.xml'], '<document ');
	expect([count, rowsIn(1), rowsIn(2), documentsIn(1), documentsIn(2)]).toEqual([
		100_000, 99_999, 1, 4999, 1,
	]);
	expect(judge({ files }).asWritten[70001]).toBe('-119000.00');
});

it.each(['03', '04'])('knows the automatic accounts of SKR%s as the chart lists them', (chart) => {
	const listed = JSON.parse(readFileSync(sharedPath('data/datev/charts.json'), 'utf8'))[chart]
		.automatic;
	const all = Array.from({ length: 10_000 }, (_, base) => base);
	expect(all.filter(CHART_FUNCTIONS[chart].isAutomatic)).toEqual(
		all.filter((base) => listed.some(([from, to]) => base >= from && base <= to)),
	);
});
