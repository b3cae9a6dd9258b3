import { openBooks } from '@/__tests__/support/datev';
import { ADVISER } from '@/__tests__/support/datevFiles';
import { textOf } from '@/__tests__/support/printed';
import { line } from '@/__tests__/support/samples';

const TWO_RATES = [line('1', '200'), line('1', '100', { vatRate: 7 })];
const CASH = { vatMethod: 'cash' };

async function withCustomer(options = {}) {
	const books = await openBooks(options);
	return { books, customer: await books.addCustomer() };
}

const dated = ({ rows }) =>
	rows.map((row) => [row.short, ...[10, 115, 116].map(row.field)].join(' ').trim());
const coverOf = ({ files }) => textOf(files['Deckblatt.pdf']);

describe('tax periods', () => {
	it("March's work, billed in April, goes with March and says so", async () => {
		const { books, customer } = await withCustomer();
		await books.invoice(customer, '2027-04-02', '100', {
			serviceDate: '2027-03-01',
			serviceEnd: '2027-03-31',
		});
		await books.invoice(customer, '2027-03-20', '200', { serviceDate: '2027-03-05' });
		const march = await books.exportTo('2027-03-31', '2027-03-01');
		expect(dated(march)).toEqual([
			'119,00 S 10001 8400 0204 31032027 31032027',
			'238,00 S 10001 8400 2003',
		]);
		expect(coverOf(march)).toContain('03/2027 Umsätze 19 % 300,00 57,00');
		expect(coverOf(march)).not.toContain('Steuerperiode');
		expect((await books.exportTo('2027-04-30')).count).toBe(0);
	});

	it('switched off, the fields stay empty and the cover sheet lists the invoice', async () => {
		const { books, customer } = await withCustomer({ adviser: { withTaxPeriods: false } });
		await books.invoice(customer, '2027-04-02', '100', { serviceDate: '2027-03-31' });
		const built = await books.exportTo('2027-04-30');
		expect(dated(built)).toEqual(['119,00 S 10001 8400 0204']);
		expect(coverOf(built)).toContain('RE2027-1 Rechnung Müller Bau GmbH 02.04.2027 03/2027 19,00');
	});

	it("across the year's end the row stays in its own year, and the cover sheet lists it", async () => {
		const { books, customer } = await withCustomer();
		await books.invoice(customer, '2027-01-05', '100', { serviceDate: '2026-12-30' });
		const built = await books.exportTo('2026-12-31');
		expect(built.files).toHaveProperty(['EXTF_Buchungsstapel_2027.csv']);
		expect(dated(built)).toEqual(['119,00 S 10001 8400 0501 30122026 30122026']);
		expect(coverOf(built)).toContain('05.01.2027 12/2026 19,00');
	});

	it('money ahead of the work is taxed on receipt and released when the work is done', async () => {
		const { books, customer } = await withCustomer();
		const invoice = await books.invoice(customer, '2027-03-01', '100', {
			serviceDate: '2027-05-10',
		});
		await books.pay(invoice, '2027-03-08', '119.00');
		expect(dated(await books.exportTo('2027-03-31'))).toEqual([
			'119,00 S 10001 8400 0103 10052027 10052027',
			'119,00 S 1200 10001 0803',
			'119,00 S 1593 1718 0803',
		]);
		expect(dated(await books.exportTo('2027-05-31'))).toEqual(['119,00 H 1593 1718 1005']);
	});

	it("a supplier's invoice that arrives a month late counts then", async () => {
		const books = await openBooks();
		await books.expense('2027-03-29', 'phone', '59.50', { receivedDate: '2027-04-03' });
		expect(dated(await books.exportTo('2027-03-31'))).toEqual([
			'59,50 H 70001 4920 9 2903 03042027 03042027',
		]);
	});
});

it('cash accounting has the same rows, no tax period, and VAT only on what came', async () => {
	const { books, customer } = await withCustomer({ business: CASH });
	const invoice = await books.invoice(customer, '2027-04-02', '1000', {
		serviceDate: '2027-03-31',
	});
	await books.pay(invoice, '2027-05-03', '238.00');
	expect((await books.exportTo('2027-03-31')).count).toBe(0);
	const built = await books.exportTo('2027-05-31');
	expect(dated(built)).toEqual(['1190,00 S 10001 8400 0204', '238,00 S 1200 10001 0305']);
	expect(coverOf(built)).toContain('05/2027 Umsätze 19 % 200,00 38,00');
	expect(coverOf(built)).toContain('10001 Müller Bau GmbH RE2027-1 02.04.2027 952,00');
});

it('withholding, a refund and an undone payment all keep the key of their invoice', async () => {
	const { books, customer } = await withCustomer();
	const invoice = await books.invoice(customer, '2027-03-01', '1000', { taxMode: 'reverseCharge' });
	const { payments } = await books.pay(invoice, '2027-03-10', '850.00', {
		settleRest: 'taxWithheld',
	});
	const march = await books.exportTo('2027-03-31');
	expect(march.short).toEqual([
		'1000,00 S 10001 8337',
		'150,00 S 1543 10001',
		'850,00 S 1200 10001',
	]);
	await books.delete(
		`/docs/${invoice.id}/payments/${payments.find(({ kind }) => kind === 'payment').id}`,
	);
	await books.pay(invoice, '2027-04-01', '1010.00');
	await books.post(`/docs/${invoice.id}/refunds`, { date: '2027-04-02', amount: '10.00' });
	const { rows } = await books.exportTo('2027-04-30');
	expect(rows.map((row) => `${row.short} ${row.field(11)} ${row.field(118)}`.trim())).toEqual([
		'850,00 H 1200 10001 RE2027-1 1',
		'150,00 H 1543 10001 RE2027-1 1',
		'1010,00 S 1200 10001 RE2027-1',
		'10,00 H 1200 10001 RE2027-1',
	]);
});

describe('payments only', () => {
	const options = { business: CASH, adviser: { mode: 'paymentsOnly' } };

	it('shares a part payment by rate, and has no row for the invoice or its Skonto', async () => {
		const { books, customer } = await withCustomer(options);
		const invoice = await books.invoice(customer, '2027-03-01', TWO_RATES);
		expect((await books.exportTo('2027-03-31')).count).toBe(0);
		// A fifth of 238.00 and 107.00; then the rest less 2 % of it, which is 186.59 and 83.89.
		await books.pay(invoice, '2027-04-01', '69.00');
		await books.pay(invoice, '2027-04-09', '270.48', { settleRest: 'skonto' });
		expect((await books.exportTo('2027-04-30')).short).toEqual([
			'47,60 S 1200 8400',
			'21,40 S 1200 8300',
			'186,59 S 1200 8400',
			'83,89 S 1200 8300',
		]);
	});

	it('counts a down payment once', async () => {
		const { books, customer } = await withCustomer(options);
		const quote = await books.acceptedQuote(customer, '2027-03-01', [line('1', '1000')]);
		const first = await books.derive(
			quote,
			'convert',
			{ kind: 'downPayment', percent: '30' },
			'2027-03-02',
		);
		await books.pay(first, '2027-03-05', '357.00');
		await books.pay(
			await books.derive(quote, 'convert', { kind: 'final' }, '2027-03-20'),
			'2027-03-25',
			'833.00',
		);
		expect((await books.exportTo('2027-03-31')).short).toEqual([
			'357,00 S 1200 8400',
			'833,00 S 1200 8400',
		]);
	});

	it('books an expense when it is paid, net where the buyer owes the VAT', async () => {
		const books = await openBooks(options);
		const paid = { date: '2027-04-05', via: 'bank' };
		await books.expense('2027-03-01', 'phone', '59.50', { paid });
		await books.expense('2027-03-02', 'software', [{ vatRate: 0, gross: '50.00' }], {
			paid,
			taxMode: 'euService',
		});
		await books.expense('2027-03-03', 'goods', '119.00');
		expect(dated(await books.exportTo('2027-04-30'))).toEqual([
			'59,50 H 1200 4920 9 0504',
			'50,00 H 1200 4964 94 0504',
		]);
	});

	it.each([
		['openItems', 'paymentsOnly', ['119,00 S 1200 10001', '238,00 S 1200 8400']],
		[
			'paymentsOnly',
			'openItems',
			['119,00 S 1200 8400', '238,00 S 10001 8400', '238,00 S 1200 10001'],
		],
	])(
		'an invoice of a year with %s is settled that way in a year with %s',
		async (before, after, expected) => {
			const { books, customer } = await withCustomer({ business: CASH, adviser: { mode: before } });
			const old = await books.invoice(customer, '2026-12-10', '100');
			await books.post('/movements', { kind: 'bankFee', date: '2026-12-30', amount: '5.00' });
			await books.exportTo('2026-12-31');
			await books.put('/adviser', { ...ADVISER, mode: after });
			await books.pay(old, '2027-01-05', '119.00');
			await books.pay(await books.invoice(customer, '2027-01-10', '200'), '2027-01-20', '238.00');
			expect((await books.exportTo('2027-01-31')).short).toEqual(expected);
		},
	);

	it('is refused for days on which VAT arises with the invoice', async () => {
		const { books, customer } = await withCustomer(options);
		await books.put('/business', {
			...(await books.get('/business')),
			vatMethod: 'accrual',
			regimeFrom: '2027-07-01',
		});
		books.setClock('2027-07-10');
		await books.invoice(customer, '2027-07-05', '100');
		const refusal = await books.refusal('POST', '/exports/datev', { to: '2027-07-31' });
		expect(refusal.code).toBe('needsCashAccounting');
	});
});

it('without bank rows keeps Skonto, down payment transfers, cash and every receipt', async () => {
	const { books, customer } = await withCustomer({ adviser: { withPayments: false } });
	const day = '2027-03-05';
	await books.pay(await books.invoice(customer, day, '100'), day, '116.62', {
		settleRest: 'skonto',
	});
	const quote = await books.acceptedQuote(customer, day, [line('1', '1000')]);
	await books.pay(
		await books.derive(quote, 'convert', { kind: 'downPayment', percent: '30' }, day),
		day,
		'357.00',
	);
	await books.expense(day, 'fuel', '59.50', { paid: { date: day, via: 'bank' } });
	await books.post('/movements', { kind: 'bankToCash', date: day, amount: '200.00' });
	expect((await books.exportTo('2027-03-31')).short).toEqual([
		'119,00 S 10001 8400',
		'2,38 H 10001 8736',
		'357,00 S 10001 1593',
		'357,00 S 1593 1718',
		'59,50 H 70001 4530 9',
		'200,00 S 1000 1360',
	]);
});
