import { openOffice } from '@/__tests__/support/office';
import { BUSINESS, line } from '@/__tests__/support/samples';
import { filled } from '@/__tests__/support/taxFigures';

// Three businesses' returns. Every expected figure is worked from the amounts in the comments.

async function books(business) {
	const office = await openOffice({ today: '2027-01-04', business });
	const customer = await office.addCustomer();
	const on = (day, path, body) => (office.setClock(day), office.post(path, body));
	async function issue(day, path, body, changes?) {
		const { id } = await on(day, path, body);
		if (changes) await office.patch(`/docs/${id}`, changes);
		return office.post(`/docs/${id}/finalise`);
	}
	const draft = (type, lines, more) => ({
		type,
		customerId: customer.id,
		format: 'pdf',
		lines,
		...more,
	});
	return {
		...office,
		on,
		invoice: (day, lines, more = {}) => issue(day, '/docs', draft('invoice', lines, more)),
		async order(day, lines, more = {}) {
			const { id } = await on(day, '/docs', draft('quote', lines, more));
			await office.post(`/docs/${id}/send`, { via: 'manual' });
			return office.post(`/docs/${id}/accept`);
		},
		bill: (day, { id }, body, changes?) => issue(day, `/docs/${id}/convert`, body, changes),
		credit: (day, { id }, lines) => issue(day, `/docs/${id}/credit`, { lines }),
		pay: (date, { id }, amount, settleRest?) =>
			on(date, `/docs/${id}/payments`, { date, amount, settleRest }),
		buy: (docDate, category, gross, { vatRate = 19, ...more } = {}) =>
			on(more.paid?.date ?? docDate, '/expenses', {
				...{ supplier: 'Lieferant', docDate, category, amounts: [{ vatRate, gross }], ...more },
			}),
		async returns(...periods) {
			const views = await Promise.all(
				periods.map((period) => office.get(`/tax/periods/${period}`)),
			);
			return Object.fromEntries(views.map(({ period, figures }) => [period, filled(figures)]));
		},
	};
}

describe('a painter with cash accounting', () => {
	let painter;
	let final;

	beforeAll(async () => {
		painter = await books({ vatMethod: 'cash', vatPeriod: 'month' });
		const work = (area) => [
			line('1', '180.00'),
			line(area, '4.20'),
			line(area, '14.60'),
			line('4', '95.00'),
		];
		const order = await painter.order('2027-03-15', work('86.375'), {
			documentDiscount: { percent: '3' },
		});
		await painter.buy('2027-03-25', 'goods', '595.00', { paid: { date: '2027-04-02' } });
		const downPayment = await painter.bill('2027-03-29', order, {
			kind: 'downPayment',
			percent: '30',
		});
		await painter.pay('2027-04-06', downPayment, '756.25');
		await painter.buy('2027-04-20', 'subcontractor', '3000.00', {
			taxMode: 'reverseCharge',
			paid: { date: '2027-05-03' },
		});
		final = await painter.bill(
			'2027-05-10',
			order,
			{ kind: 'final' },
			{
				lines: [...work('91.250'), line('3.5', '58.00')],
				serviceDate: '2027-04-30',
				skonto: { percent: '2', days: 10 },
			},
		);
		await painter.pay('2027-05-17', final, '2062.59', 'skonto');
		const site = await painter.invoice('2027-05-28', [line('412.5', '18.40')], {
			taxMode: 'reverseCharge',
		});
		await painter.pay('2027-06-15', site, '6451.50', 'taxWithheld');
		await painter.credit('2027-07-05', final, [line('1', '100.50')]);
		await painter.on('2027-07-08', `/docs/${final.id}/refunds`, {
			date: '2027-07-08',
			amount: '116.00',
		});
		await painter.invoice('2027-07-20', [line('1', '900.00')]);
	});

	it('owes VAT as the money arrives, and deducts input VAT with the invoice', async () => {
		expect(final.grossTotal).toBe('2104.68');
		expect(await painter.returns('2027-03', '2027-04', '2027-05', '2027-06', '2027-07')).toEqual({
			// Paint for 500 + 95, paid in April. The down payment is only invoiced.
			'2027-03': { kz66: '95.00', kz83: '-95.00' },
			// Down payment 635.50; 19 % of 635. The subcontractor's 570 is owed and deducted.
			'2027-04': {
				kz81: '635.00',
				kz84: '3000.00',
				kz85: '570.00',
				kz67: '570.00',
				kz83: '120.65',
			},
			// The rest of 1,768.64 less Skonto of 35.37 is 1,733.27; 19 % of 1,733.
			'2027-05': { kz81: '1733.00', kz83: '329.27' },
			// 6,451.50 paid and 1,138.50 withheld.
			'2027-06': { kz60: '7590.00' },
			// 100.50 less the job's 3 % is 97.48, credited and paid back. The invoice of 900 is unpaid.
			'2027-07': { kz81: '-97.00', kz83: '-18.43' },
		});
	});

	it('explains the cents that the form drops, and leads to the invoice', async () => {
		// The payment holds 336.04 - 6.72 = 329.32.
		expect((await painter.get('/tax/periods/2027-05')).vat.roundingGap).toBe('0.05');
		expect((await painter.get('/tax/periods/2027-05/entries?figure=kz81')).items).toMatchObject([
			{ date: '2027-05-17', reference: final.number, amount: '1733.27', salesDocId: final.id },
		]);
	});

	it('counts the job once in the profit statement', async () => {
		expect((await painter.returns('2027'))['2027']).toEqual({
			// 2,404.14 - 35.37 - 97.48, and VAT of 456.79 - 6.72 - 18.52.
			...{ kz112: '2271.29', kz140: '431.55', kz103: '7590.00', kz159: '10292.84' },
			...{ kz100: '500.00', kz110: '3000.00', kz185: '95.00', kz199: '3595.00', kz219: '6697.84' },
		});
	});
});

describe('a cleaning firm with accrual accounting', () => {
	let firm;

	beforeAll(async () => {
		firm = await books({ vatMethod: 'accrual', vatPeriod: 'month' });
		const month = (day, net) => firm.invoice(day, [line('1', net)], { serviceDate: day });
		const january = await month('2027-01-31', '560.00');
		await month('2027-02-28', '1240.00');
		await firm.pay('2027-03-03', january, '666.40');
		const march = await month('2027-03-31', '1295.80');
		const city = await firm.invoice('2027-04-02', [line('1', '2860.00'), line('14.25', '32.50')], {
			serviceDate: '2027-03-01',
			serviceEnd: '2027-03-31',
		});
		await firm.pay('2027-04-07', march, '1511.16', 'skonto');
		await firm.credit('2027-04-14', city, [line('2', '32.50')]);
		await firm.invoice('2027-04-30', [line('1', '1240.00')], { taxMode: 'reverseCharge' });
		await firm.buy('2027-04-30', 'software', '50.00', {
			taxMode: 'euService',
			vatId: 'IE6388047V',
		});
		await firm.buy('2027-04-28', 'goods', '238.00', {
			receivedDate: '2027-05-03',
			paid: { date: '2027-05-04' },
		});
		const order = await firm.order('2027-05-20', [line('1', '2000.00')]);
		const downPayment = await firm.bill('2027-05-25', order, {
			kind: 'downPayment',
			percent: '40',
		});
		await firm.pay('2027-06-03', downPayment, '952.00');
		await firm.bill('2027-08-02', order, { kind: 'final' }, { serviceDate: '2027-07-15' });
	});

	it('owes VAT when the work is done, and on a down payment when it is received', async () => {
		const months = ['01', '02', '03', '04', '05', '06', '07', '08'].map((month) => `2027-${month}`);
		expect(await firm.returns(...months)).toEqual({
			'2027-01': { kz81: '560.00', kz83: '106.40' },
			'2027-02': { kz81: '1240.00', kz83: '235.60' },
			// 1,295.80 and the city's 3,323.13, invoiced in April: 4,618.93; 19 % of 4,618.
			'2027-03': { kz81: '4618.00', kz83: '877.42' },
			// Skonto of 30.84 gross is 25.92 net; with the credit note of 65.00 that is -90.92.
			'2027-04': {
				kz81: '-90.00',
				kz60: '1240.00',
				kz46: '50.00',
				kz47: '9.50',
				kz67: '9.50',
				kz83: '-17.10',
			},
			// The supplier's invoice of April arrived in May.
			'2027-05': { kz66: '38.00', kz83: '-38.00' },
			'2027-06': { kz81: '800.00', kz83: '152.00' },
			// 2,000 less the 800 that June has taxed.
			'2027-07': { kz81: '1200.00', kz83: '228.00' },
			'2027-08': {},
		});
	});

	it('cuts a quarter to euros once: 560 + 1,240 + 4,618.93', async () => {
		expect(await firm.returns('2027-Q1')).toEqual({
			'2027-Q1': { kz81: '6418.00', kz83: '1219.42' },
		});
	});

	it('counts only what was paid in the profit statement', async () => {
		expect((await firm.returns('2027'))['2027']).toEqual({
			// 560 + (1,295.80 - 25.92) + 800, and VAT of 106.40 + (246.20 - 4.92) + 152.
			...{ kz112: '2629.88', kz140: '499.68', kz159: '3129.56' },
			...{ kz100: '200.00', kz185: '38.00', kz199: '238.00', kz219: '2891.56' },
		});
	});
});

describe('a consultant who is a small business', () => {
	it('has no deadline until a § 13b purchase, and deducts nothing', async () => {
		const consultant = await books({ smallBusiness: true });
		const address = { street: 'Ring 1', postcode: '1010', city: 'Wien', country: 'AT' };
		const vienna = await consultant.addCustomer({ address, vatId: 'ATU13585627' });
		const domestic = await consultant.invoice('2027-02-10', [line('12.5', '95.00')]);
		await consultant.pay('2027-02-20', domestic, '1187.50');
		await consultant.buy('2027-03-01', 'officeSupplies', '119.00', {
			paid: { date: '2027-03-01' },
		});
		const abroad = await consultant.invoice('2027-03-22', [line('3', '760.00')], {
			...{ customerId: vienna.id, taxMode: 'euService', serviceDate: '2027-03-19' },
		});
		expect(await consultant.get('/tax/deadline')).toEqual({ next: null });

		await consultant.pay('2027-04-06', abroad, '2280.00');
		await consultant.buy('2027-05-05', 'software', '50.00', {
			taxMode: 'euService',
			vatId: 'IE6388047V',
			paid: { date: '2027-05-05' },
		});
		expect((await consultant.get('/tax/deadline')).next).toMatchObject({ dueDate: '2027-07-12' });
		expect(await consultant.returns('2027-Q2', '2027')).toEqual({
			'2027-Q2': { kz46: '50.00', kz47: '9.50', kz83: '9.50' },
			2027: {
				...{ kz111: '1187.50', kz103: '2280.00', kz159: '3467.50' },
				...{ kz229: '119.00', kz228: '50.00', kz199: '169.00', kz219: '3298.50' },
			},
		});
	});

	it('taxes new work after losing the exemption, but not a correction of old work', async () => {
		const consultant = await books({ smallBusiness: true });
		const old = await consultant.invoice('2027-12-10', [line('12.5', '95.00')]);
		await consultant.put('/business', { ...BUSINESS, regimeFrom: '2028-01-01' });
		await consultant.invoice('2028-01-20', [line('1', '2000.00')]);
		await consultant.credit('2028-02-01', old, [line('1', '95.00')]);
		expect(await consultant.returns('2028-Q1')).toEqual({
			'2028-Q1': { kz81: '2000.00', kz48: '-95.00', kz83: '380.00' },
		});
	});
});
