import { at, column, effectsBy, expense, journal } from '@/__tests__/support/expenses';
import { openOffice } from '@/__tests__/support/office';

const paid = (via, date = '2027-02-05') => ({ paid: { date, via } });

describe('the rows of an expense', () => {
	it.each([
		['an open invoice against the creditor', {}, [[-59500, 'creditor', 'goods', 'input19']]],
		[
			'an invoice paid later through the creditor',
			paid('bank', '2027-02-19'),
			[
				[-59500, 'creditor', 'goods', 'input19'],
				[-59500, 'bank', 'creditor', null],
			],
		],
		[
			'a receipt paid on the spot against the money',
			{ category: 'lowValueAsset', amounts: [at(19, '476.00')], ...paid('bank') },
			[[-47600, 'bank', 'lowValueAsset', 'input19']],
		],
		[
			'fuel paid privately as a deposit',
			{ category: 'fuel', amounts: [at(19, '59.50')], ...paid('private') },
			[[-5950, 'privateDeposit', 'fuel', 'input19']],
		],
		[
			'a meal 70 to 30 at each rate',
			{ category: 'entertainment', amounts: [at(19, '119.00'), at(7, '10.75')], ...paid('cash') },
			[
				[-8330, 'cash', 'entertainment', 'input19'],
				[-3570, 'cash', 'entertainmentNotDeductible', 'input19'],
				[-753, 'cash', 'entertainment', 'input7'],
				[-322, 'cash', 'entertainmentNotDeductible', 'input7'],
			],
		],
		[
			'one row a rate, however it was typed',
			{ amounts: [at(7, '1.00'), at(19, '-5.70'), at(7, '14.01'), at(0, '2.00')] },
			[
				[570, 'creditor', 'goods', 'input19'],
				[-1501, 'creditor', 'goods', 'input7'],
				[-200, 'creditor', 'goods', 'noInput'],
			],
		],
		[
			'a credit note on the other side',
			{ amounts: [at(19, '-119.00')] },
			[[11900, 'creditor', 'goods', 'input19']],
		],
	])('posts %s', async (_, fields, rows) => {
		const office = await openOffice();
		await office.post('/expenses', expense(fields));
		expect(journal(office)).toEqual(rows);
	});

	it.each([
		['reverseCharge', 0, 'boughtBuildingWork', 57000],
		['euService', 19, 'boughtEuService', 57000],
		['nonEuService', 0, 'boughtForeignService', 57000],
		['euGoods', 0, 'boughtEuGoods19', 57000],
		['euGoods', 7, 'boughtEuGoods7', 21000],
	])('adds the VAT on top for %s at %d', async (taxMode, rate, taxCase, vat) => {
		for (const smallBusiness of [false, true]) {
			const office = await openOffice({ business: { smallBusiness } });
			const booked = await office.post(
				'/expenses',
				expense({ taxMode, amounts: [at(rate, '3000')] }),
			);
			const expected = taxCase + (smallBusiness ? 'NoDeduction' : '');
			expect(booked).toMatchObject({ gross: '3000.00', vat: '0.00', openTotal: '3000.00' });
			expect(journal(office)).toEqual([[-300000, 'creditor', 'goods', expected]]);
			expect(effectsBy(office, 'tax_date')).toEqual([
				['2027-02-05', 'goods', expected, 300000, vat],
			]);
		}
	});

	it('books gross for a small business, by its regime on the day of the receipt', async () => {
		const office = await openOffice({ business: { smallBusiness: true } });
		const amounts = [at(19, '119.00')];
		await office.post('/expenses', expense({ amounts, ...paid('bank') }));
		const business = await office.get('/business');
		await office.put('/business', { ...business, smallBusiness: false, regimeFrom: '2027-03-01' });
		await office.post('/expenses', expense({ amounts, docDate: '2027-02-28' }));
		await office.post('/expenses', expense({ amounts, docDate: '2027-03-01' }));
		expect(effectsBy(office, 'tax_date')).toEqual([
			['2027-02-05', 'goods', 'noInput', 11900, 0],
			['2027-02-28', 'goods', 'noInput', 11900, 0],
			['2027-03-01', 'goods', 'input19', 10000, 1900],
		]);
	});

	it('deducts input VAT when the invoice arrives, and counts the cost when it is paid', async () => {
		const office = await openOffice();
		await office.post(
			'/expenses',
			expense({ receivedDate: '2027-03-02', ...paid('bank', '2027-04-01') }),
		);
		expect(effectsBy(office, 'tax_date')).toEqual([
			['2027-03-02', 'goods', 'input19', 50000, 9500],
		]);
		expect(effectsBy(office, 'cash_date')).toEqual([
			['2027-04-01', 'goods', 'input19', 50000, 9500],
		]);
	});

	it('keeps a named supplier as creditor also when paid on the spot', async () => {
		const office = await openOffice();
		const { id } = await office.post('/suppliers', { name: 'Kern' });
		await office.post('/expenses', expense({ supplierId: id, number: '88123', ...paid('bank') }));
		expect(column(office, 'partner_id')).toEqual([id, id]);
		expect(column(office, 'reference')).toEqual(['88123', '88123']);
	});

	it('has one creditor for two spellings, and numbers receipts that have no number', async () => {
		const office = await openOffice();
		await office.post('/expenses', expense({ supplier: 'Müller GmbH' }));
		await office.post('/expenses', expense({ supplier: 'MUELLER  GmbH.', category: 'fuel' }));
		expect(column(office, 'reference')).toEqual(['B-1', 'B-2']);
		expect((await office.get('/suppliers')).items).toMatchObject([{ lastCategory: 'fuel' }]);
	});
});

describe('booking a document', () => {
	async function bookedOffice(fields = {}) {
		const office = await openOffice();
		const fileKey = await office.upload('%PDF-', 'kern.pdf');
		const { id } = await office.post('/documents', { kind: 'incoming_invoice', fileKey });
		const path = `/documents/${id}`;
		return { office, path, document: await office.post(`${path}/book`, expense(fields)) };
	}

	it('answers with the booked document, and a repeat changes nothing', async () => {
		const { office, path, document } = await bookedOffice(paid('bank', '2027-02-19'));
		expect(document).toMatchObject({
			status: 'booked',
			gross: '595.00',
			vat: '95.00',
			paidTotal: '595.00',
		});
		await office.post(`${path}/book`, expense(paid('bank', '2027-02-19')));
		expect(journal(office)).toHaveLength(2);
	});

	it('corrects by reversing and posting anew, and keeps later payments', async () => {
		const { office, path } = await bookedOffice();
		await office.post(`${path}/payments`, { date: '2027-02-10', amount: '107.00' });
		const fields = { category: 'books', amounts: [at(7, '214.00')] };
		expect(await office.post(`${path}/book`, expense(fields))).toMatchObject({
			openTotal: '107.00',
		});
		expect(journal(office).slice(2, 4)).toEqual([
			[59500, 'creditor', 'goods', 'input19'],
			[-21400, 'creditor', 'books', 'input7'],
		]);
		expect(effectsBy(office, 'tax_date')).toEqual([['2027-02-05', 'books', 'input7', 20000, 1400]]);
		expect(effectsBy(office, 'cash_date')).toEqual([['2027-02-10', 'books', 'input7', 10000, 700]]);
		const tooLow = expense({ amounts: [at(7, '100.00')] });
		expect(await office.refusal('POST', `${path}/book`, tooLow)).toMatchObject({
			code: 'belowPaid',
		});
	});

	it('reopens a receipt whose payment is undone', async () => {
		const { office, path, document } = await bookedOffice(paid('cash'));
		const open = await office.delete(`${path}/payments/${document.payments[0].id}`);
		expect(open.openTotal).toBe('595.00');
		expect(column(office, 'account')).toEqual(['cash', 'cash', 'creditor']);
		expect(effectsBy(office, 'cash_date')).toEqual([]);
	});

	it('takes the refund of a credit note, and no more than is open', async () => {
		const { office, path } = await bookedOffice({ amounts: [at(19, '-119.00')] });
		const refund = { date: '2027-02-10', amount: '119.01' };
		expect(await office.refusal('POST', `${path}/payments`, refund)).toMatchObject({
			field: 'amount',
		});
		await office.post(`${path}/payments`, { ...refund, amount: '119.00' });
		expect(journal(office)[1]).toEqual([11900, 'bank', 'creditor', null]);
	});

	it('never deletes what was booked, also after the booking is taken back', async () => {
		const { office, path } = await bookedOffice(paid('bank', '2027-02-19'));
		expect(await office.refusal('DELETE', path)).toMatchObject({ status: 409 });
		expect(await office.post(`${path}/unbook`)).toMatchObject({ status: 'filed', payments: [] });
		expect([...effectsBy(office, 'tax_date'), ...effectsBy(office, 'cash_date')]).toEqual([]);
		expect(await office.refusal('DELETE', path)).toMatchObject({ code: 'documentRetained' });
		expect(() => office.services.db.$client.exec('delete from documents')).toThrow('refused');
	});

	it.each([
		[{ number: '88123', docDate: '2027-02-06' }, true],
		[{ number: '88123', supplier: 'Kern' }, true],
		[{}, true],
		[{ number: '88124' }, false],
		[{ supplier: 'Holz Huber' }, false],
	])('warns of a duplicate for %j: %s', async (fields, isDuplicate) => {
		const { office, document } = await bookedOffice({ number: '88123' });
		const { duplicateOf, status } = await office.post('/expenses', expense(fields));
		expect([status, duplicateOf?.id]).toEqual(['booked', isDuplicate ? document.id : undefined]);
	});

	it.each([
		[{ amounts: [at(19, '0.00')] }, 'amounts.0.gross'],
		[{ amounts: [at(19, '5.00'), at(7, '-5.00')] }, 'amounts.0.gross'],
		[{ taxMode: 'reverseCharge', amounts: [at(7, '5.00')] }, 'amounts.0.vatRate'],
		[{ receivedDate: '2027-02-04' }, 'receivedDate'],
		[{ category: 'yacht' }, 'category'],
	])('refuses %j and stores nothing', async (fields, field) => {
		const office = await openOffice();
		expect(await office.refusal('POST', '/expenses', expense(fields))).toMatchObject({ field });
		expect((await office.get('/documents')).items).toEqual([]);
	});

	it('shows field employees their own uploads only, and lets them book nothing', async () => {
		const { office, path, document } = await bookedOffice();
		const worker = office.addMember('field');
		const own = await worker.post('/documents', { fileKey: await worker.upload('x', 'bon.jpg') });
		expect((await worker.get('/documents')).items.map(({ id }) => id)).toEqual([own.id]);
		expect((await worker.refusal('GET', path)).status).toBe(404);
		expect((await worker.refusal('POST', '/documents', { fileKey: document.fileKey })).status).toBe(
			404,
		);
		expect((await worker.refusal('POST', `/documents/${own.id}/book`, expense())).status).toBe(403);
	});
});
