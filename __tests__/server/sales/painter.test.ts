import { line } from '@/__tests__/support/samples';
import { openSales, PAINTING, three } from '@/__tests__/support/sales';

const openPainter = (customer = { kind: 'b2c' }, vatMethod = 'cash') =>
	openSales({ business: { vatMethod }, customer });

const MEASURED = {
	kind: 'final',
	allowExcess: true,
	lines: [
		{ id: 'masking' },
		{ id: 'filling', qty: '91.250' },
		{ id: 'silicate', qty: '91.250' },
		{ id: 'doors' },
		line('3.5', '58.00', { labourPercent: '100' }),
	],
};

async function withDownPayment(received, vatMethod?) {
	const office = await openPainter(undefined, vatMethod);
	const sent = await office.sentQuote({ ...PAINTING, skonto: { percent: '2', days: 10 } });
	const quote = await office.act(sent, 'accept', { chosenLineIds: ['silicate', 'doors'] });
	office.setClock('2027-03-29');
	const down = await office.finalise(
		office.act(quote, 'convert', { kind: 'downPayment', percent: '30' }),
	);
	await office.pay(down, '2027-04-06', received);
	office.setClock('2027-05-03');
	return { office, quote, down };
}

it('A1: a quote prices its alternative and option without counting them', async () => {
	const quote = await (await openPainter()).sentQuote(PAINTING);
	expect(quote.lines.map(({ net }) => net)).toEqual([
		'542.78',
		'180.00',
		'362.78',
		'1027.86',
		'1027.86',
		'1261.08',
		'380.00',
	]);
	expect(quote.discounts[0].amount).toBe('47.12');
	expect(three(quote)).toBe('1523.52 / 289.47 / 1812.99');
	expect(quote).toMatchObject({ number: 'AN2027-1', status: 'sent', hasWithdrawalNotice: true });
});

it('A2: the order is what the customer chose, and the quote stays as sent', async () => {
	const office = await openPainter();
	const item = await office.post('/items', { name: 'Tür', netPrice: '95.00', vatRate: 19 });
	const lines = PAINTING.lines.map((one) =>
		one.id === 'doors' ? { ...one, itemId: item.id } : one,
	);
	const sent = await office.sentQuote({ ...PAINTING, lines });
	await office.patch(`/items/${item.id}`, { netPrice: '120.00' });
	const quote = await office.act(sent, 'accept', {
		chosenLineIds: ['silicate', 'doors'],
		name: 'Frau Lang',
	});
	expect(three(quote.answer.total)).toBe('2118.34 / 402.48 / 2520.82');
	expect(quote).toMatchObject({ lines: sent.lines, grossTotal: '1812.99', fileKey: sent.fileKey });
	expect(
		(await office.get(`/files/${quote.answer.confirmationKey}`)).toString('latin1', 0, 5),
	).toBe('%PDF-');
	const invoice = await office.act(quote, 'convert');
	expect(invoice.lines.map(({ sourceLineId }) => sourceLineId)).toEqual([
		's1',
		'masking',
		'filling',
		's2',
		'silicate',
		'doors',
	]);
});

it.each(['cash', 'accrual'])(
	'A3: under %s accounting a down payment is taxed when it is paid',
	async (method) => {
		const { office, down } = await withDownPayment('756.25', method);
		expect(three(down)).toBe('635.50 / 120.75 / 756.25');
		expect(office.vatByMonth()).toEqual({ '2027-04': 12075 });
	},
);

it('A4: the final invoice deducts the down payment and counts the job once', async () => {
	const { office, quote } = await withDownPayment('756.25');
	const unsaid = await office.refused(quote, 'convert', { ...MEASURED, allowExcess: false });
	expect(unsaid).toMatchObject({ field: 'allowExcess', params: { amount: '285.80' } });
	const final = await office.finalise(office.act(quote, 'convert', MEASURED));
	expect(final.lines.map(({ net }) => net)).toEqual([
		'180.00',
		'383.25',
		'1332.25',
		'380.00',
		'203.00',
	]);
	expect(final.discounts[0].amount).toBe('74.36');
	expect(three(final.total)).toBe('2404.14 / 456.79 / 2860.93');
	expect(three(final)).toBe('1768.64 / 336.04 / 2104.68');
	expect(three(final.labour)).toBe('1741.97 / 330.97 / 2072.94');
	expect(office.balances()).toEqual({ revenue: -286093, bank: 75625, debtor: 210468 });
	expect(await office.get(`/docs/${quote.id}/job`)).toMatchObject({
		quoted: '2520.82',
		billed: '2860.93',
		paid: '756.25',
		open: '2104.68',
		left: '0.00',
	});
});

it('A5: Skonto in time settles the invoice; late, the rest stays open', async () => {
	const { office, quote } = await withDownPayment('756.25');
	const final = await office.finalise(office.act(quote, 'convert', MEASURED));
	expect(final.skontoOffer).toEqual({ until: '2027-05-13', amount: '2062.59' });
	const paid = await office.pay(final, '2027-05-10', '2062.59', { settleRest: 'skonto' });
	expect(paid).toMatchObject({ status: 'paid', paidTotal: '2062.59', openTotal: '0.00' });
	expect(paid.payments[0]).toMatchObject({
		kind: 'skonto',
		net: '35.37',
		vat: '6.72',
		amount: '42.09',
	});
	expect(office.vatByMonth()).toEqual({ '2027-04': 12075, '2027-05': 33604 - 672 });

	await office.delete(`/docs/${final.id}/payments/${paid.payments[1].id}`);
	expect(await office.pay(final, '2027-05-15', '2062.59')).toMatchObject({
		status: 'partiallyPaid',
		openTotal: '42.09',
	});
	expect((await office.pay(final, '2027-06-30', '0', { settleRest: 'writeOff' })).status).toBe(
		'paid',
	);
});

it('A6: only money received is deducted, and the unpaid part is no second receivable', async () => {
	const { office, quote, down } = await withDownPayment('500.00');
	const final = await office.finalise(office.act(quote, 'convert', MEASURED));
	expect(three(final.deductions[0].amounts)).toBe('420.17 / 79.83 / 500.00');
	expect(await office.reload(down)).toMatchObject({ status: 'closed', openTotal: '0.00' });
	expect(await office.get('/receivables')).toMatchObject({ openCount: 1, openTotal: '2360.93' });
	expect(await office.pay(down, '2027-05-04', '256.25')).toMatchObject({
		id: final.id,
		openTotal: '2104.68',
	});
	expect(office.balances()).toEqual({ revenue: -286093, bank: 75625, debtor: 210468 });
});

it('locks deducted payments until the final invoice is cancelled', async () => {
	const { office, quote, down } = await withDownPayment('500.00', 'accrual');
	const final = await office.finalise(office.act(quote, 'convert', MEASURED));
	const undo = `/docs/${down.id}/payments/${(await office.reload(down)).payments[0].id}`;
	expect((await office.refusal('DELETE', undo)).code).toBe('deducted');
	expect((await office.refused(down, 'credit')).code).toBe('deducted');
	expect(three(await office.finalise(office.act(final, 'credit')))).toBe(three(final));
	expect(await office.reload(down)).toMatchObject({ openTotal: '256.25' });
	expect((await office.reload(quote)).status).toBe('accepted');
	expect(office.vatByMonth()).toEqual({ '2027-04': 7983 });
	expect((await office.delete(undo)).openTotal).toBe('756.25');
});

describe('A7: a general contractor under § 13b', () => {
	const WORK = { taxMode: 'reverseCharge', dueDate: '2027-03-15', lines: [line('412.5', '18.40')] };

	it('keeps back a security, which is overdue only after its release', async () => {
		const office = await openPainter({ kind: 'b2b' });
		const invoice = await office.invoice({
			...WORK,
			retention: { percent: '5', releaseDate: '2028-03-01' },
		});
		expect(three(invoice)).toBe('7590.00 / 0.00 / 7590.00');
		await office.pay(invoice, '2027-03-10', '7210.50');
		office.setClock('2028-03-01');
		expect(await office.reload(invoice)).toMatchObject({
			status: 'partiallyPaid',
			openTotal: '379.50',
		});
		expect((await office.get('/home')).overdueTotal).toBe('0.00');
		office.setClock('2028-03-02');
		expect((await office.reload(invoice)).status).toBe('overdue');
		expect((await office.get('/home')).overdueTotal).toBe('379.50');
	});

	it('withholds 15 % under § 48, which leaves the revenue whole', async () => {
		const office = await openPainter({ kind: 'b2b' });
		const invoice = await office.invoice(WORK);
		const mistyped = { date: '2027-03-10', amount: '645.15', settleRest: 'taxWithheld' };
		expect((await office.refused(invoice, 'payments', mistyped)).code).toBe('restTooLarge');
		const paid = await office.pay(invoice, '2027-03-10', '6451.50', { settleRest: 'taxWithheld' });
		expect(paid).toMatchObject({ status: 'paid', paidTotal: '6451.50' });
		expect(office.balances()).toEqual({ revenue: -759000, bank: 645150, taxWithheld: 113850 });
	});
});
