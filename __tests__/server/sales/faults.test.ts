import { BUSINESS, line } from '@/__tests__/support/samples';
import { openSales, three } from '@/__tests__/support/sales';
import { contentInput } from '@/domain/sales/content';
import { parseTypedNumber } from '@/domain/typedNumbers';

// One test for each kind of fault that other invoicing software is known for.

it('conversion copies or deliberately resets every field', async () => {
	const office = await openSales();
	await office.post('/texts', {
		slot: 'closing',
		name: 'Dank',
		text: 'Danke für den Auftrag.',
		defaultFor: 'invoice',
	});
	const copied = {
		customerId: office.customer.id,
		serviceDate: '2027-03-08',
		serviceEnd: '2027-03-12',
		format: 'xrechnung',
		buyerReference: 'Abt. 4',
		orderNumber: '4711',
		taxMode: 'reverseCharge',
		priceMode: 'gross',
		documentDiscount: { net: '10.00' },
		skonto: { percent: '2', days: 10 },
		retention: { percent: '5', releaseDate: '2028-01-01' },
		title: 'Fassade',
		notes: 'Gerüst stellt der Kunde',
		siteAddress: { street: 'Weg 1', postcode: '28195', city: 'Bremen', country: 'DE' },
		isPropertyWork: true,
	};
	const reset = {
		issueDate: ['2027-02-01', null],
		dueDate: ['2027-02-02', null],
		validUntil: ['2027-04-01', null],
		intro: ['Gern bieten wir an', undefined],
		closing: ['Wir freuen uns auf Ihren Auftrag.', 'Danke für den Auftrag.'],
		terms: ['Freibleibend', undefined],
		isEstimate: [true, false],
		hasWithdrawalNotice: [true, false],
	};
	expect([...Object.keys(copied), ...Object.keys(reset), 'lines'].sort()).toEqual(
		Object.keys(contentInput.shape).sort(),
	);
	const own = line('2', '100.00', {
		unit: 'm²',
		description: 'zweimal',
		discountPercent: '5',
		labourPercent: '70',
	});
	const before = Object.fromEntries(Object.entries(reset).map(([name, [value]]) => [name, value]));
	const invoice = await office.act(
		await office.order({ ...copied, ...before, lines: [own] }),
		'convert',
	);
	expect(invoice).toMatchObject({ ...copied, lines: [own], grossTotal: '180.00' });
	for (const [name, [, after]] of Object.entries(reset))
		expect([name, invoice[name]]).toEqual([name, after]);
});

it('editing an invoice leaves its quote alone', async () => {
	const office = await openSales();
	const quote = await office.order();
	const invoice = await office.act(quote, 'convert');
	expect(invoice.lines[0].id).not.toBe(quote.lines[0].id);
	await office.patch(`/docs/${invoice.id}`, { lines: [{ ...invoice.lines[0], qty: '1' }] });
	expect((await office.reload(quote)).lines).toEqual(quote.lines);
});

it('a sent quote changes only by a revision, and an acceptance names one', async () => {
	const office = await openSales();
	const first = await office.sentQuote();
	expect((await office.refusal('PATCH', `/docs/${first.id}`, { title: 'X' })).code).toBe('frozen');
	const draft = await office.act(first, 'revise');
	await office.patch(`/docs/${draft.id}`, {
		title: 'Neu',
		lines: [{ ...draft.lines[0], qty: '3' }, line('1', '5')],
	});
	const second = await office.act(draft, 'send', { via: 'manual' });
	expect(second.number).toBe('AN2027-1.2');
	expect(second.changes).toMatchObject({
		fields: ['title'],
		lines: [{ change: 'changed', before: { qty: '2' }, after: { qty: '3' } }, { change: 'added' }],
	});
	expect(await office.reload(first)).toMatchObject({ status: 'replaced', grossTotal: '238.00' });
	expect((await office.refused(first, 'accept')).code).toBe('quoteReplaced');
	await office.act(second, 'accept');
	expect((await office.refused(second, 'revise')).code).toBe('alreadyAnswered');
	expect((await office.sentQuote()).number).toBe('AN2027-2');
});

it('an issued invoice keeps its file and parties when customer and business change', async () => {
	const office = await openSales();
	const invoice = await office.invoice({ format: 'zugferd' });
	const file = await office.get(`/files/${invoice.fileKey}`);
	await office.patch(`/customers/${office.customer.id}`, { name: 'Anders GmbH' });
	await office.put('/business', { ...BUSINESS, name: 'Umbenannt', smallBusiness: true });
	expect(await office.reload(invoice)).toEqual(invoice);
	expect(await office.get(`/docs/${invoice.id}/preview`)).toEqual(file);
	expect((await office.refusal('DELETE', `/customers/${office.customer.id}`)).code).toBe(
		'customerInUse',
	);
});

it('VAT is exact, rounded half up, and once per rate', async () => {
	const office = await openSales();
	expect(three(await office.invoice({ lines: [line('1', '97.50')] }))).toBe(
		'97.50 / 18.53 / 116.03',
	);
	const tiny = Array.from({ length: 10 }, () => line('1', '0.03'));
	expect(three(await office.invoice({ lines: tiny }))).toBe('0.30 / 0.06 / 0.36');
	expect(office.vatByMonth()).toEqual({ '2027-03': 1853 + 6 });
});

it('a cancellation, or corrections of everything, mirror the invoice to the cent', async () => {
	const office = await openSales();
	const body = { lines: [line('2', '48.75', { id: 'a' })] };
	const whole = await office.invoice(body);
	expect(three(await office.finalise(office.act(whole, 'credit')))).toBe('97.50 / 18.53 / 116.03');
	expect(await office.reload(whole)).toMatchObject({ status: 'cancelled', openTotal: '0.00' });
	expect([office.balances(), office.vatByMonth()]).toEqual([{}, {}]);

	const halves = await office.invoice(body);
	const half = () =>
		office.finalise(office.act(halves, 'credit', { lines: [{ id: 'a', qty: '1' }] }));
	expect([three(await half()), three(await half())]).toEqual([
		'48.75 / 9.26 / 58.01',
		'48.75 / 9.27 / 58.02',
	]);
	expect(await office.reload(halves)).toMatchObject({ status: 'cancelled', openTotal: '0.00' });
});

it('a negative line stays negative in a credit note', async () => {
	const office = await openSales();
	const invoice = await office.invoice({
		lines: [line('1', '100.00'), line('-1', '10.00', { vatRate: 7 })],
	});
	const credit = await office.finalise(office.act(invoice, 'credit'));
	expect(credit.lines.map(({ net }) => net)).toEqual(['100.00', '-10.00']);
	expect(office.balances()).toEqual({});
});

it('a down payment is shared over the rates, and still deducted after a part is credited', async () => {
	const office = await openSales();
	const quote = await office.order({
		lines: [line('1', '1000.00'), line('1', '500.00', { vatRate: 7 })],
	});
	const down = await office.finalise(
		office.act(quote, 'convert', { kind: 'downPayment', net: '600.00' }),
	);
	expect(down.total.rates.map(three)).toEqual([
		'400.00 / 76.00 / 476.00',
		'200.00 / 14.00 / 214.00',
	]);
	await office.finalise(
		office.act(down, 'credit', { lines: [{ id: down.lines[1].id, qty: '0.5' }] }),
	);
	await office.pay(down, '2027-03-01', '583.00');
	const final = await office.act(quote, 'convert');
	expect(final).toMatchObject({ kind: 'finalInvoice', discounts: [] });
	expect(final.deductions[0].amounts.rates.map(three)).toEqual([
		'400.00 / 76.00 / 476.00',
		'100.00 / 7.00 / 107.00',
	]);
	expect(three(final)).toBe('1000.00 / 142.00 / 1142.00');
});

it('200 parallel calls give 200 consecutive numbers', async () => {
	const office = await openSales();
	const drafts = await Promise.all(Array.from({ length: 200 }, () => office.draft('invoice')));
	const issued = await Promise.all([...drafts, drafts[0]].map(office.finalise));
	const numbers = new Set(issued.map(({ number }) => number));
	expect(numbers).toEqual(new Set(drafts.map((_, index) => `RE2027-${index + 1}`)));
}, 180_000);

it.each([
	[true, ['RE2027-31', 'RE2028-1', 'RE2027-32', 'RE2028-2']],
	[false, ['RE2027-31', 'RE2028-32', 'RE2027-33', 'RE2028-34']],
])(
	'the counter starts at 31 and, with restarting set to %s, gives %j',
	async (restartNumbersYearly, numbers) => {
		const office = await openSales({ business: { nextInvoiceNo: 31, restartNumbersYearly } });
		const issued = [];
		for (const issueDate of ['2027-12-30', '2028-01-02', '2027-12-31', '2028-01-03'])
			issued.push(await office.invoice({ issueDate }));
		expect(issued.map(({ number }) => number)).toEqual(numbers);
	},
);

it('dates survive saving, and an invoice is overdue from midnight in Germany', async () => {
	const office = await openSales();
	const dates = { issueDate: '2027-03-28', dueDate: '2027-06-30' };
	const draft = await office.draft('invoice', dates);
	const invoice = await office.finalise(office.patch(`/docs/${draft.id}`, draft));
	expect(invoice).toMatchObject(dates);
	const overdueAt = async (instant) => {
		office.setClock(instant);
		return [
			(await office.reload(invoice)).status,
			(await office.get('/docs?status=overdue')).items.length,
		];
	};
	expect(await overdueAt('2027-06-30T21:59:59Z')).toEqual(['finalised', 0]);
	expect(await overdueAt('2027-06-30T22:00:00Z')).toEqual(['overdue', 1]);
});

it('monthly billing does not stick on the 28th', async () => {
	const office = await openSales({ today: '2027-05-01' });
	const quote = await office.order();
	await office.post('/contracts', {
		quoteId: quote.id,
		interval: 'month',
		startDate: '2027-01-31',
	});
	const { docs } = await office.get(`/docs/${quote.id}/job`);
	const ends = await Promise.all(
		docs.slice(1).map(async (doc) => (await office.reload(doc)).serviceEnd),
	);
	expect(ends).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

it('"10,5" is one number in every field, and the API refuses what it would have to guess', async () => {
	const office = await openSales();
	const typed = parseTypedNumber('10,5');
	const draft = await office.draft('invoice', {
		lines: [line(typed, typed, { discountPercent: typed })],
	});
	expect(draft.netTotal).toBe('98.67');
	const raw = await office.refusal('PATCH', `/docs/${draft.id}`, {
		lines: [line('1', '1', { discountPercent: '10,5' })],
	});
	expect(raw).toMatchObject({ field: 'lines.0.discountPercent', code: 'number' });
});

it('the Skonto line of an XRechnung has its exact form', async () => {
	const office = await openSales();
	const terms = {
		format: 'xrechnung',
		buyerReference: 'A',
		serviceDate: '2027-03-01',
		skonto: { percent: '2', days: 10 },
	};
	const xml = await office.get(`/files/${(await office.invoice(terms)).fileKey}`);
	expect(xml.toString()).toContain('#SKONTO#TAGE=10#PROZENT=2.00#\n');
});

it('a share given for anything but a down payment is refused, not billed in full', async () => {
	const office = await openSales();
	const quote = await office.order({ lines: [line('1', '1000.00')] });
	for (const body of [{ percent: '30' }, { kind: 'final', net: '300.00' }]) {
		expect(await office.refused(quote, 'convert', body)).toMatchObject({
			field: 'kind',
			message: expect.stringContaining('downPayment'),
		});
	}
});

it('a refusal of the whole record reads as a plain sentence', async () => {
	const office = await openSales();
	await office.draft('invoice');
	expect(await office.refusal('DELETE', `/customers/${office.customer.id}`)).toMatchObject({
		field: 'id',
		message: 'This customer has documents. Archive it instead.',
	});
});
