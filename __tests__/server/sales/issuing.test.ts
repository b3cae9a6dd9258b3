import { line } from '@/__tests__/support/samples';
import { openSales, three } from '@/__tests__/support/sales';

it.each([
	[{ lines: [line('1', '10', { vatRate: 0 })] }, 'lines.0.zeroReason'],
	[{ lines: [line('1', '10', { text: '' })] }, 'lines.0.text'],
	[{ lines: [line('1', '10', { text: '🙂' })] }, 'lines.0.text'],
	[{ lines: [] }, 'lines'],
	[{ lines: [line('-1', '10')] }, 'lines'],
	[{ documentDiscount: { net: '500.00' } }, 'documentDiscount'],
	[{ customerId: null }, 'customerId'],
	[{ taxMode: 'smallBusiness' }, 'taxMode'],
	[{ taxMode: 'euService' }, 'customer.vatId'],
	[{ serviceDate: '2027-03-02', serviceEnd: '2027-03-01' }, 'serviceEnd'],
	[{ format: 'xrechnung', buyerReference: 'A' }, 'serviceDate'],
])('refuses to finalise %j, names %s and uses no number', async (body, field) => {
	const office = await openSales();
	expect((await office.refused(await office.draft('invoice', body), 'finalise')).field).toBe(field);
	expect((await office.invoice()).number).toBe('RE2027-1');
});

it('stores nothing of a finalise that fails at its last step', async () => {
	const office = await openSales();
	const draft = await office.draft('invoice');
	const sqlite = office.services.db.$client;
	sqlite.exec(
		"create trigger fault before insert on postings begin select raise(abort, 'fault'); end",
	);
	const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
	expect((await office.refused(draft, 'finalise')).status).toBe(500);
	logged.mockRestore();
	expect([await office.reload(draft), office.rows('select id from files')]).toEqual([draft, []]);
	sqlite.exec('drop trigger fault');
	expect((await office.finalise(draft)).number).toBe('RE2027-1');
});

it('says that the disk is full, stores nothing, and goes on once there is room', async () => {
	const office = await openSales();
	const draft = await office.draft('invoice');
	const sqlite = office.services.db.$client;
	sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
	const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
	expect(await office.refused(draft, 'finalise')).toMatchObject({ status: 507, code: 'diskFull' });
	logged.mockRestore();
	expect(await office.reload(draft)).toEqual(draft);
	sqlite.pragma('max_page_count = 1000000');
	expect((await office.finalise(draft)).number).toBe('RE2027-1');
});

it('changes nothing when finalising is repeated, and takes the issue date as the service date', async () => {
	const office = await openSales();
	const draft = await office.draft('invoice');
	const invoice = await office.act(draft, 'finalise', { version: draft.version });
	expect(invoice).toMatchObject({
		issueDate: '2027-03-01',
		serviceDate: '2027-03-01',
		dueDate: '2027-03-15',
		openTotal: '238.00',
	});
	expect(await office.act(draft, 'finalise', { version: draft.version })).toEqual(invoice);
	expect(office.rows('select id from postings')).toHaveLength(1);
});

it.each([
	'update sales_docs set gross_total = 1',
	"update sales_bodies set content = '{}'",
	'delete from sales_docs',
	'delete from sales_bodies',
	'update postings set amount = 1',
	'delete from postings',
	'delete from effects',
	"update file_bytes set bytes = x'00'",
	'delete from file_bytes',
])('the database itself refuses: %s', async (statement) => {
	const office = await openSales();
	await office.invoice();
	expect(() => office.services.db.$client.exec(statement)).toThrow(/refused by/);
});

it('refuses more than 2,000 lines and amounts of a billion', async () => {
	const office = await openSales();
	const refusal = (lines) =>
		office.refusal('POST', '/docs', { type: 'invoice', customerId: office.customer.id, lines });
	expect(await refusal(Array(2001).fill(line('1', '1')))).toMatchObject({
		field: 'lines',
		params: { max: 2000 },
	});
	expect((await refusal([line('100000', '10000')])).code).toBe('amountLimit');
});

describe('billing in parts', () => {
	const ORDER = {
		documentDiscount: { net: '100.00' },
		lines: [line('3', '100.00', { id: 'a' }), line('1', '600.00', { id: 'b' })],
	};
	const part = (qty, more = {}) => ({ kind: 'part', lines: [{ id: 'a', qty }], ...more });

	it('shares a fixed discount so that the parts add up to the order', async () => {
		const office = await openSales();
		const quote = await office.order(ORDER);
		expect((await office.finalise(office.act(quote, 'convert', part('1')))).netTotal).toBe('88.89');
		expect(await office.refused(quote, 'convert', part('2.5'))).toMatchObject({
			field: 'lines.0.qty',
			params: { left: '2' },
		});
		expect(await office.get(`/docs/${quote.id}/job`)).toMatchObject({
			left: '846.22',
			linesLeft: [{ qty: '2' }, { qty: '1' }],
		});
		expect((await office.act(quote, 'convert')).netTotal).toBe('711.11');
	});

	it('bills more than is left only when told to', async () => {
		const office = await openSales();
		const quote = await office.order(ORDER);
		expect(
			(await office.act(quote, 'convert', part('4', { allowExcess: true }))).lines[0].qty,
		).toBe('4');
		expect(
			(await office.refused(quote, 'convert', { kind: 'downPayment', percent: '60' })).code,
		).toBe('exceedsQuote');
	});

	it('deducts the down payments in the part that completes the order', async () => {
		const office = await openSales();
		const quote = await office.order({ lines: [line('2', '100.00', { id: 'a' })] });
		await office.pay(
			await office.finalise(office.act(quote, 'convert', { kind: 'downPayment', percent: '10' })),
			'2027-03-01',
			'23.80',
		);
		expect((await office.finalise(office.act(quote, 'convert', part('1')))).kind).toBe(
			'partInvoice',
		);
		const last = await office.finalise(office.act(quote, 'convert', part('1')));
		expect([last.kind, three(last)]).toEqual(['finalInvoice', '80.00 / 15.20 / 95.20']);
	});
});
