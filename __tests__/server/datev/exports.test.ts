import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { openBooks } from '@/__tests__/support/datev';
import { ADVISER, cellsOf } from '@/__tests__/support/datevFiles';
import { clientFor, startServer } from '@/__tests__/support/office';
import { openDatabase } from '@/db/connection';

const fuel = (books, date, gross = '119.00') =>
	books.expense(date, 'fuel', gross, { paid: { date, via: 'bank' } });

it('hands each posting over once, and a late one with the next export', async () => {
	const books = await openBooks();
	await fuel(books, '2027-03-05');
	await fuel(books, '2027-04-05', '238.00');
	const march = await books.exportTo('2027-03-31');
	expect(march).toMatchObject({ count: 1, short: ['119,00 H 1200 4530 9'] });
	expect(await books.exportTo('2027-03-31')).toMatchObject({ count: 0, fileKey: null });

	await fuel(books, '2027-02-10', '11.90');
	const april = await books.exportTo('2027-04-30');
	expect(april.short).toEqual(['238,00 H 1200 4530 9', '11,90 H 1200 4530 9']);
	const [header] = cellsOf(april.files['EXTF_Buchungsstapel_2027.csv']);
	expect(header.slice(14, 16)).toEqual(['20270201', '20270430']);
	expect(await books.get(`/files/${march.fileKey}`)).toEqual(march.bytes);
});

it('gives parallel exports no posting in common', async () => {
	const books = await openBooks();
	await fuel(books, '2027-03-05');
	const all = await Promise.all([1, 2, 3].map(() => books.exportTo('2027-03-31')));
	expect(all.map(({ count }) => count).sort()).toEqual([0, 0, 1]);
});

it('answers a repeated request with the same export', async () => {
	const books = await openBooks();
	await fuel(books, '2027-03-05');
	const body = { id: randomUUID(), to: '2027-03-31' };
	const first = await books.post('/exports/datev', body);
	await fuel(books, '2027-03-06');
	expect(await books.post('/exports/datev', body)).toEqual(first);
	const clash = await books.refusal('POST', '/exports/datev', { ...body, to: '2027-04-30' });
	expect(clash.status).toBe(409);
});

it("never takes another business's postings", async () => {
	const books = await openBooks();
	const other = await openBooks({ server: books.server });
	await fuel(books, '2027-03-05');
	await fuel(other, '2027-03-05', '11.90');
	const { id, short } = await books.exportTo('2027-03-31');
	expect(short).toEqual(['119,00 H 1200 4530 9']);
	expect((await other.refusal('POST', `/exports/${id}/withdraw`)).status).toBe(404);
	expect((await other.exportTo('2027-03-31')).short).toEqual(['11,90 H 1200 4530 9']);
});

it('withdraws only the latest export, whose postings then go again', async () => {
	const books = await openBooks();
	await fuel(books, '2027-03-05');
	await fuel(books, '2027-04-05');
	const march = await books.exportTo('2027-03-31');
	const april = await books.exportTo('2027-04-30');
	const refusal = await books.refusal('POST', `/exports/${march.id}/withdraw`);
	expect(refusal).toMatchObject({ status: 409, code: 'notLatestExport' });
	await books.post(`/exports/${april.id}/withdraw`);
	expect((await books.exportTo('2027-04-30')).short).toEqual(april.short);
	const { items } = await books.get('/exports');
	expect(items.map(({ status, canWithdraw }) => [status, canWithdraw])).toEqual([
		['done', true],
		['withdrawn', false],
		['done', false],
	]);
});

it('flags no Generalumkehr where the adviser never saw the original', async () => {
	const books = await openBooks();
	await books.post(`/documents/${(await fuel(books, '2027-03-05')).id}/unbook`);
	const { rows } = await books.exportTo('2027-03-31');
	expect(rows.map((row) => row.field(2) + row.field(118))).toEqual(['H', 'S']);
});

it('writes one file per fiscal year', async () => {
	const books = await openBooks({ today: '2027-08-01', adviser: { fiscalYearStart: 7 } });
	await fuel(books, '2027-06-30');
	await fuel(books, '2027-07-01');
	const { files } = await books.exportTo('2027-07-31');
	const dates = (year) => cellsOf(files[`EXTF_Buchungsstapel_${year}.csv`])[0].slice(12, 16);
	expect(dates(2026)).toEqual(['20260701', '4', '20270601', '20270630']);
	expect(dates(2027)).toEqual(['20270701', '4', '20270701', '20270731']);
});

it('leaves documents and their links out when told to, and locks every row', async () => {
	const books = await openBooks({ adviser: { withDocuments: false, locked: true } });
	await fuel(books, '2027-03-05');
	const { files, rows } = await books.exportTo('2027-03-31');
	expect(Object.keys(files)).toEqual(['Deckblatt.pdf', 'EXTF_Buchungsstapel_2027.csv']);
	expect([rows[0].field(20), rows[0].field(114)]).toEqual(['', '1']);
});

it('mails the package, and logs that only once it has gone', async () => {
	const books = await openBooks();
	await fuel(books, '2027-03-05');
	const { id, bytes } = await books.exportTo('2027-03-31');
	const mailer = jest.spyOn(books.services, 'mailer').mockRejectedValueOnce(new Error('down'));
	const body = { email: 'kanzlei@example.org' };
	expect((await books.refusal('POST', `/exports/${id}/mail`, body)).code).toBe('mailFailed');
	expect((await books.get('/exports')).items[0].mailedTo).toBeNull();
	mailer.mockRestore();
	expect(await books.post(`/exports/${id}/mail`, body)).toMatchObject({ mailedTo: body.email });
	expect(books.mails).toMatchObject([{ to: body.email, attachments: [{ content: bytes }] }]);
});

describe('before an export', () => {
	it('the check lists what would trouble the adviser', async () => {
		const books = await openBooks();
		await fuel(books, '2027-02-05');
		const amounts = [{ vatRate: 19, gross: '11.90' }];
		const booking = { supplier: 'Kiosk', docDate: '2027-03-02', category: 'other', amounts };
		const { id } = await books.post('/expenses', booking);
		const fileKey = await books.upload(Buffer.from('%PDF-1.4'), 'new.pdf', 'application/pdf');
		await books.post('/documents', { kind: 'receipt', fileKey });
		expect(await books.get('/exports/datev/check?from=2027-03-01&to=2027-03-31')).toMatchObject({
			count: 1,
			obstacles: [],
			leftBefore: 1,
			awaitingReview: 1,
			withoutFile: { count: 1, items: [{ id, supplier: 'Kiosk' }] },
			balances: [
				{ number: '4900', debit: '11.90', balance: '11.90' },
				{ number: '70001', name: 'Kiosk', balance: '-11.90' },
			],
		});
		const { rows } = await books.exportTo('2027-03-31', '2027-03-01');
		expect(rows.map((row) => row.field(20))).toEqual(['']);
		expect((await books.exportTo('2027-03-31')).short).toEqual(['119,00 H 1200 4530 9']);
	});

	it('the preview pages through the rows, also those of one account', async () => {
		const books = await openBooks();
		const first = await fuel(books, '2027-03-05');
		await books.expense('2027-03-06', 'phone', '11.90');
		const path = '/exports/datev/rows?to=2027-03-31';
		const page = await books.get(`${path}&limit=1`);
		expect(page.items).toMatchObject([{ amount: '119.00', contra: '4530', documentId: first.id }]);
		const rest = { items: [{ contra: '4920' }], nextCursor: null };
		expect(await books.get(`${path}&cursor=${page.nextCursor}`)).toMatchObject(rest);
		expect(await books.get(`${path}&account=70001`)).toMatchObject(rest);
	});
});

describe('on a database file', () => {
	let folder, db;
	beforeEach(() => {
		folder = mkdtempSync(join(tmpdir(), 'datev-'));
		db = openDatabase(join(folder, 'office.db'));
	});
	afterEach(() => {
		db.$client.close();
		rmSync(folder, { recursive: true });
	});

	it('another process builds the package, and requests are answered meanwhile', async () => {
		const books = await openBooks({ services: { db } });
		await fuel(books, '2027-03-05');
		const running = books.exportTo('2027-03-31');
		let log = [];
		while (log.length === 0) log = await setTimeout(1, (await books.get('/exports')).items);
		expect(log).toMatchObject([{ status: 'running', progress: { step: 'rows' } }]);
		expect((await books.refusal('PUT', '/adviser', ADVISER)).code).toBe('exportRunning');
		await fuel(books, '2027-03-06', '11.90');
		expect((await running).short).toEqual(['119,00 H 1200 4530 9']);
		expect((await books.get('/exports/datev/check?to=2027-03-31')).count).toBe(1);
	});

	it('an export that a restart cut off shows as failed and has handed nothing over', async () => {
		const books = await openBooks({ services: { db } });
		await fuel(books, '2027-03-05');
		const running = books.exportTo('2027-03-31');
		while ((await books.get('/exports')).items.length === 0) await setTimeout(1);
		// What is on disk at this moment is what a restarted server finds.
		db.$client.exec(`vacuum into '${join(folder, 'cut.db')}'`);
		await running;
		const cut = openDatabase(join(folder, 'cut.db'));
		const restarted = clientFor(startServer({ services: { db: cut } }).app, books.token);
		expect((await restarted.get('/exports')).items).toMatchObject([
			{ status: 'failed', failure: { code: 'exportInterrupted' }, fileKey: null },
		]);
		expect((await restarted.get('/exports/datev/check?to=2027-03-31')).count).toBe(1);
		cut.$client.close();
	});
});
