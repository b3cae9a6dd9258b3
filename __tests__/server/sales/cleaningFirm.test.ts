import { line } from '@/__tests__/support/samples';
import { openSales, three } from '@/__tests__/support/sales';
import { doChores } from '@/server/housekeeping';

const LEITWEG_ID = '04011000-1234512345-06';
const CITY_WORK = {
	format: 'xrechnung',
	serviceDate: '2027-03-01',
	serviceEnd: '2027-03-31',
	orderNumber: '4711',
	siteAddress: { street: 'Schulweg 2', postcode: '28195', city: 'Bremen' },
	lines: [line('1', '2860.00'), line('14.25', '32.50', { id: 'hours' })],
};
const openForCity = () => openSales({ today: '2027-04-02', customer: { kind: 'public' } });

it('B1: a contract drafts each month once, pro rata at the start', async () => {
	const office = await openSales({ today: '2027-01-10' });
	const quote = await office.order({ lines: [line('1', '1240.00')] });
	const contract = await office.post('/contracts', {
		quoteId: quote.id,
		interval: 'month',
		startDate: '2027-01-18',
	});
	await office.patch(`/contracts/${contract.id}`, {
		priceChanges: [{ from: '2027-03-01', percent: '4.5' }],
	});
	for (const day of ['2027-01-30', '2027-02-28', '2027-02-28', '2027-03-30', '2027-03-31']) {
		office.setClock(day);
		doChores(office.services);
	}
	const { docs } = await office.get(`/docs/${quote.id}/job`);
	const invoices = await Promise.all(docs.slice(1).map(office.reload));
	expect(invoices.map((one) => [one.serviceDate, one.serviceEnd, three(one)])).toEqual([
		['2027-01-18', '2027-01-31', '560.00 / 106.40 / 666.40'],
		['2027-02-01', '2027-02-28', '1240.00 / 235.60 / 1475.60'],
		['2027-03-01', '2027-03-31', '1295.80 / 246.20 / 1542.00'],
	]);
	for (const invoice of invoices) await office.finalise(invoice);
	expect(office.vatByMonth()).toEqual({ '2027-01': 10640, '2027-02': 23560, '2027-03': 24620 });
	expect((await office.refused(quote, 'convert')).code).toBe('alreadyBilled');
});

it('bills a quarter in advance and stops pro rata at the end', async () => {
	const office = await openSales({ today: '2027-04-01' });
	const quote = await office.order({ lines: [line('1', '910.00')] });
	const terms = {
		interval: 'quarter',
		billAt: 'start',
		startDate: '2027-01-01',
		endDate: '2027-04-10',
	};
	expect((await office.post('/contracts', { quoteId: quote.id, ...terms })).next).toBeNull();
	const { docs } = await office.get(`/docs/${quote.id}/job`);
	expect(docs.slice(1).map(({ netTotal }) => netTotal)).toEqual(['910.00', '100.00']);
});

it('B2: an XRechnung needs its reference, and March work belongs to March', async () => {
	const office = await openForCity();
	const draft = await office.draft('invoice', CITY_WORK);
	const refusal = await office.refused(draft, 'finalise');
	expect(refusal).toMatchObject({
		field: 'buyerReference',
		message: expect.stringContaining('Buyer reference'),
	});
	await office.patch(`/customers/${office.customer.id}`, { leitwegId: LEITWEG_ID });
	const invoice = await office.finalise(draft);
	expect([invoice.number, three(invoice)]).toEqual(['RE2027-1', '3323.13 / 631.39 / 3954.52']);
	const xml = (await office.get(`/files/${invoice.fileKey}`)).toString();
	for (const text of [LEITWEG_ID, '4711', 'Schulweg 2']) expect(xml).toContain(`>${text}<`);
	expect(office.vatByMonth()).toEqual({ '2027-03': 63139 });
});

it('B3: a correction leaves the invoice standing, and a reissue changes no money', async () => {
	const office = await openForCity();
	const invoice = await office.invoice({ ...CITY_WORK, buyerReference: LEITWEG_ID });
	const credit = await office.finalise(
		office.act(invoice, 'credit', { lines: [{ id: 'hours', qty: '2' }] }),
	);
	expect(credit).toMatchObject({ kind: 'correction', number: 'RE2027-2', sourceId: invoice.id });
	expect(three(credit)).toBe('65.00 / 12.35 / 77.35');
	expect(await office.reload(invoice)).toMatchObject({ status: 'finalised', openTotal: '3877.17' });

	await office.pay(invoice, '2027-04-20', '1000.00');
	const before = [office.balances(), office.vatByMonth()];
	office.setClock('2027-05-05');
	const draft = await office.act(invoice, 'reissue');
	expect((await office.act(invoice, 'reissue')).id).toBe(draft.id);
	await office.patch(`/docs/${draft.id}`, { orderNumber: '4712' });
	expect(await office.finalise(draft)).toMatchObject({
		number: 'RE2027-4',
		grossTotal: '3877.17',
		openTotal: '2877.17',
	});
	expect(await office.reload(invoice)).toMatchObject({ status: 'cancelled', openTotal: '0.00' });
	expect([office.balances(), office.vatByMonth()]).toEqual(before);
});

it('B6: § 13b is proposed while the certificate runs, and an expired one raises a warning', async () => {
	const office = await openSales({ customer: { reverseChargeUntil: '2027-03-31' } });
	const draft = await office.draft('invoice', { lines: [line('1', '1240.00')] });
	expect(draft).toMatchObject({ taxMode: 'reverseCharge', grossTotal: '1240.00', hints: [] });
	const late = await office.patch(`/docs/${draft.id}`, { serviceDate: '2027-04-01' });
	expect(late.hints).toMatchObject([
		{ code: 'certificateExpired', params: { date: '2027-03-31' } },
	]);
});

it('taxes money that comes before the service in the month it comes', async () => {
	const office = await openSales({ today: '2027-01-05' });
	const invoice = await office.invoice({ serviceDate: '2027-01-01', serviceEnd: '2027-06-30' });
	await office.pay(invoice, '2027-02-10', '119.00');
	expect(office.vatByMonth()).toEqual({ '2027-02': 1900, '2027-06': 1900 });
	expect(office.balances()).toEqual({ revenue: -23800, bank: 11900, debtor: 11900 });
});
