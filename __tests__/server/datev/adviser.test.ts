import { openBooks } from '@/__tests__/support/datev';
import { ADVISER, cellsOf } from '@/__tests__/support/datevFiles';
import { openOffice } from '@/__tests__/support/office';
import { pagesOf } from '@/__tests__/support/printed';

const paidOn = (date) => ({ paid: { date, via: 'bank' } });

describe('the settings', () => {
	it('need only two numbers and the chart', async () => {
		const office = await openOffice();
		expect(await office.get('/adviser')).toMatchObject({ isSetUp: false });
		expect(await office.refusal('POST', '/exports/datev', { to: '2027-03-31' })).toMatchObject({
			field: 'consultantNo',
			code: 'needsAdviser',
		});
		expect(await office.put('/adviser', { ...ADVISER, clientNo: ' 00 42' })).toMatchObject({
			clientNo: '42',
			accountLength: 4,
			fiscalYearStart: 1,
			mode: 'openItems',
			withPayments: true,
			withDocuments: true,
			locked: false,
		});
	});

	it.each([
		[{ consultantNo: '1000' }, 'consultantNo'],
		[{ clientNo: '100000' }, 'clientNo'],
		[{ clientNo: '1;2' }, 'clientNo'],
		[{ chart: '49' }, 'chart'],
		[{ mode: 'paymentsOnly' }, 'mode'],
		[{ version: 7 }, 'version'],
	])('refuse %j', async (change, field) => {
		const books = await openBooks();
		const refusal = await books.refusal('PUT', '/adviser', { ...ADVISER, ...change });
		expect(refusal.field).toBe(field);
	});

	it('keep an option that a later save leaves out', async () => {
		const books = await openBooks({ adviser: { locked: true } });
		expect(await books.put('/adviser', ADVISER)).toMatchObject({ locked: true });
	});

	it("are the owner's alone, as are the packages", async () => {
		const books = await openBooks();
		await books.expense('2027-03-01', 'fuel', '119.00');
		const { fileKey } = await books.exportTo('2027-03-31');
		const clerk = books.addMember('office');
		expect((await clerk.refusal('GET', '/adviser')).status).toBe(403);
		expect((await clerk.refusal('GET', `/files/${fileKey}`)).status).toBe(404);
	});

	it("change the chart at a year's start, or at once after withdrawing", async () => {
		const books = await openBooks();
		const fuel = (day) => books.expense(day, 'fuel', '119.00', paidOn(day));
		await fuel('2026-11-02');
		const first = await books.exportTo('2026-11-30');
		await books.put('/adviser', { ...ADVISER, chart: '04' });
		await fuel('2026-12-02');
		await fuel('2027-01-04');
		const second = await books.exportTo('2027-01-31');
		expect(second.short).toEqual(['119,00 H 1200 4530 9', '119,00 H 1800 6530 9']);
		const moved = { ...ADVISER, fiscalYearStart: 7 };
		expect(await books.refusal('PUT', '/adviser', moved)).toMatchObject({ code: 'yearFixed' });

		await books.post(`/exports/${second.id}/withdraw`);
		await books.post(`/exports/${first.id}/withdraw`);
		expect((await books.exportTo('2026-11-30')).short).toEqual(['119,00 H 1800 6530 9']);
	});

	it('come with a question sheet of one page', async () => {
		const books = await openBooks();
		expect(pagesOf(await books.get('/adviser/questions'))).toEqual([
			expect.stringMatching(/Beraternummer.*SKR04.*Festschreibung/),
		]);
	});
});

describe('an own account', () => {
	it('is used and labelled, while a reversal keeps the account that was exported', async () => {
		const books = await openBooks();
		const fuel = await books.expense('2027-03-01', 'fuel', '119.00', paidOn('2027-03-01'));
		const before = await books.exportTo('2027-03-31');
		expect(Object.keys(before.files)).not.toContain('EXTF_Kontenbeschriftungen_2027.csv');
		await books.put('/adviser/accounts/fuel', { year: 2027, account: '4531', label: 'Diesel' });
		const amounts = [{ vatRate: 19, gross: '238.00' }];
		await books.post(`/documents/${fuel.id}/book`, {
			...{ supplier: 'Tankstelle', docDate: '2027-03-01', category: 'fuel', amounts },
			...paidOn('2027-03-01'),
		});
		const { rows, files } = await books.exportTo('2027-04-30');
		expect(rows.map((row) => [row.short, row.field(118)])).toEqual([
			['119,00 S 1200 4530 9', '1'],
			['238,00 H 1200 4531 9', ''],
		]);
		expect(cellsOf(files['EXTF_Kontenbeschriftungen_2027.csv']).slice(2)).toEqual([
			['4531', 'Diesel', 'de-DE', 'Diesel'],
		]);
	});

	it('goes back to the standard without touching earlier years', async () => {
		const books = await openBooks();
		await books.put('/adviser/accounts/bank', { year: 2026, account: '1210' });
		await books.delete('/adviser/accounts/bank?year=2027');
		const bankIn = async (year) =>
			(await books.get(`/adviser/accounts?year=${year}`)).items.find(({ slot }) => slot === 'bank');
		expect([(await bankIn(2026)).number, (await bankIn(2027)).number]).toEqual(['1210', '1200']);
	});
});

describe('creditor and debtor numbers', () => {
	async function withSuppliers(...names) {
		const books = await openBooks();
		for (const supplier of names)
			await books.expense('2027-03-01', 'goods', '119.00', { supplier });
		const list = async () => (await books.get('/adviser/partners?role=creditor')).items;
		const choose = (partner, account) =>
			books.request('PUT', `/adviser/partners/${partner.id}`, { role: 'creditor', account });
		const numbers = async () => (await list()).map(({ account }) => account);
		return { books, list, choose, numbers };
	}

	it('follow the journal, and none is given out a second time', async () => {
		const { books, list, choose, numbers } = await withSuppliers('B', 'A');
		expect(await numbers()).toEqual(['70002', '70001']);
		await choose((await list())[0], '75000');
		await books.expense('2027-03-02', 'goods', '119.00', { supplier: 'C' });
		expect(await numbers()).toEqual(['75000', '70001', '70003']);
	});

	it("yield to the adviser's numbers until they are exported", async () => {
		const { books, list, choose, numbers } = await withSuppliers('A', 'B');
		const [a, b] = await list();
		await choose(a, '70002');
		expect(await numbers()).toEqual(['70002', '70003']);
		expect((await choose(b, '70002')).body.code).toBe('accountTaken');
		expect((await choose(b, '10001')).body.code).toBe('numberRange');

		const { id } = await books.exportTo('2027-03-31');
		expect((await choose(b, '70009')).body.code).toBe('numberFixed');
		await books.post(`/exports/${id}/withdraw`);
		expect((await choose(b, '70009')).status).toBe(200);
	});

	it('grow with the accounts, but must fit a year that was exported with shorter ones', async () => {
		const { books, list, choose, numbers } = await withSuppliers('A');
		await books.exportTo('2027-03-31');
		await books.put('/adviser', { ...ADVISER, accountLength: 5 });
		await books.expense('2027-04-01', 'goods', '119.00', { supplier: 'B' });
		expect(await numbers()).toEqual(['700001', '700002']);
		await choose((await list())[1], '712345');
		const refusal = await books.refusal('POST', '/exports/datev', { to: '2027-04-30' });
		expect(refusal.code).toBe('numberTooLongForYear');
		await choose((await list())[1], '702345');
		expect((await books.exportTo('2027-04-30')).short).toEqual(['119,00 H 72345 3400']);
	});
});
