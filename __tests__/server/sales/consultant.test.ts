import { BUSINESS, line } from '@/__tests__/support/samples';
import { openSales, three } from '@/__tests__/support/sales';

const SMALL = { smallBusiness: true, locale: 'tr' };
const HOURS = { lines: [line('12.5', '95.00')] };
const AUSTRIAN = {
	vatId: 'ATU13585627',
	address: { street: 'Ring 1', postcode: '1010', city: 'Wien', country: 'AT' },
};
const openConsultant = (options = {}) => openSales({ business: SMALL, ...options });
const warning = async (office) => (await office.get('/home')).smallBusinessWarning;

it('C1: numbers go on from where other software left off, and then are fixed', async () => {
	const office = await openConsultant({ business: { ...SMALL, nextInvoiceNo: 15 } });
	expect((await office.invoice()).number).toBe('RE2027-15');
	const again = await office.refusal('PUT', '/business', {
		...BUSINESS,
		...SMALL,
		nextInvoiceNo: 3,
	});
	expect(again).toMatchObject({ field: 'nextInvoiceNo', code: 'numberInUse' });
});

it('C2: a small business charges no VAT whatever the line says, and writes in German', async () => {
	const office = await openConsultant();
	const invoice = await office.invoice({ ...HOURS, taxMode: 'standard', format: 'zugferd' });
	expect([invoice.taxMode, three(invoice)]).toEqual(['smallBusiness', '1187.50 / 0.00 / 1187.50']);
	await office.act(invoice, 'send', { via: 'email' });
	expect(office.mails[0].subject).toMatch(/^Rechnung RE2027-1/);
});

it('C3: a service to Austria is reverse charge, has a deadline and does not count to the limit', async () => {
	const office = await openConsultant({ customer: AUSTRIAN });
	const draft = await office.draft('invoice', {
		serviceDate: '2027-03-19',
		lines: [line('3', '760.00')],
	});
	expect(draft).toMatchObject({ taxMode: 'euService', grossTotal: '2280.00' });
	expect(draft.hints).toMatchObject([{ code: 'invoiceBy', params: { date: '2027-04-15' } }]);
	await office.pay(await office.invoice({ lines: [line('1', '30000')] }), '2027-03-01', '30000');
	expect(await warning(office)).toBeNull();
});

it.each([
	['2027-12-28', 'endsNextYear', 'ended'],
	['2028-01-03', 'near', undefined],
])(
	'C4: with the last payment on %s the warning is %s, and in January %s',
	async (day, december, january) => {
		const office = await openConsultant({ today: '2027-12-29' });
		await office.pay(await office.invoice({ lines: [line('1', '24300')] }), '2027-11-02', '24300');
		const invoice = await office.invoice(HOURS);
		expect(await warning(office)).toMatchObject({ level: 'near', received: '24300.00' });
		await office.pay(invoice, day, '1187.50');
		expect((await warning(office)).level).toBe(december);
		office.setClock('2028-01-10');
		expect((await warning(office))?.level).toBe(january);
	},
);

it.each([
	['onTop', '2000.00 / 380.00 / 2380.00'],
	['included', '1680.67 / 319.33 / 2000.00'],
])(
	'C5: after the exemption ends, a quote converts only once VAT is %s',
	async (addVat, amounts) => {
		const office = await openConsultant({ today: '2027-12-10' });
		const old = await office.invoice(HOURS);
		const quote = await office.order({ lines: [line('1', '2000.00')] });
		await office.put('/business', { ...BUSINESS, smallBusiness: false, regimeFrom: '2028-01-01' });
		office.setClock('2028-01-20');
		expect((await office.refused(quote, 'convert')).field).toBe('addVat');
		expect(three(await office.finalise(office.act(quote, 'convert', { addVat })))).toBe(amounts);
		const credit = await office.finalise(
			office.act(old, 'credit', { lines: [line('1', '95.00')] }),
		);
		expect([credit.taxMode, three(credit)]).toEqual(['smallBusiness', '95.00 / 0.00 / 95.00']);
	},
);

it('C6: the owner accepts after expiry; a double tap makes one draft, and deleting it frees the quote', async () => {
	const office = await openConsultant();
	const quote = await office.sentQuote({ validUntil: '2027-03-10' });
	office.setClock('2027-03-12');
	expect((await office.reload(quote)).status).toBe('expired');
	const { version } = await office.act(quote, 'accept');
	const tap = () => office.act(quote, 'convert', { version });
	const [first, second] = await Promise.all([tap(), tap()]);
	expect(second).toMatchObject({ id: first.id, sourceId: quote.id, status: 'draft' });
	expect((await office.reload(quote)).status).toBe('converted');
	expect((await office.refused(quote, 'reopen')).code).toBe('alreadyBilled');
	await office.delete(`/docs/${first.id}`);
	expect((await office.reload(quote)).status).toBe('accepted');
	expect((await office.act(quote, 'reopen')).answer).toBeNull();
});
