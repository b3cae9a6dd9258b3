import { openOffice } from '@/__tests__/support/office';
import { openSales } from '@/__tests__/support/sales';
import { BUSINESS, CUSTOMER, line } from '@/__tests__/support/samples';
import { BOOKING, csvOf, importFile } from '@/__tests__/support/statements';
import { hours } from '@/__tests__/support/team';

import { RULES } from './rules';

/** In every name and text of the first business, and so in no answer to the second. */
const SECRET = 'Geheimrat';
const DAY = '2027-03-01';
const ADVISER = { consultantNo: '1001', clientNo: '1', chart: '03' };
const BOOKED = {
	supplier: 'Laden',
	docDate: DAY,
	category: 'goods',
	amounts: [{ vatRate: 19, gross: '119.00' }],
};
const SHIFT = hours('2027-02-26', '08:00', '12:00');
const BANK = { url: 'https://bank.example/fints', bankCode: '12030000', userId: 'a', pin: '1' };

/** One body that the schema of every route with an id in its path accepts. */
const BODY = {
	...BOOKED,
	...{
		via: undefined,
		date: DAY,
		amount: '1.00',
		text: 'x',
		unitPrice: '1',
		language: 'en',
		pin: '1',
	},
	...{ role: 'debtor', account: '10999', email: 'x@example.org' },
};
const BODY_BY_END = {
	send: { via: 'manual' },
	confirmation: { via: 'manual' },
	'follow-up': { via: 'manual' },
	movement: { kind: 'bankFee' },
	match: { matches: [{ docId: crypto.randomUUID(), amount: '1.00' }] },
	'members/:id': { name: 'x' },
};

/** What the lists and reports need in order to answer at all. */
const QUERY = `?from=2027-01-01&to=2027-03-31&month=2027-03&year=2027&role=debtor&language=de&figure=kz81&supplier=${SECRET}&docDate=${DAY}&gross=119.00`;

async function fill(office, name) {
	const first = async (path) => (await office.get(path)).items[0].id;
	const customer = await office.addCustomer({ name });
	const doc = (type) =>
		office.post('/docs', {
			type,
			customerId: customer.id,
			title: name,
			lines: [line('2', '100.00')],
		});
	const invoice = await office.post(`/docs/${(await doc('invoice')).id}/finalise`);
	const paid = await office.post(`/docs/${invoice.id}/payments`, { date: DAY, amount: '1.00' });
	const quote = await office.post(`/docs/${(await doc('quote')).id}/accept`);
	const expense = await office.post('/expenses', {
		...BOOKED,
		supplier: name,
		paid: { date: DAY },
	});
	await importFile(office, csvOf([{ ...BOOKING, name }]));
	await office.put('/adviser', ADVISER);
	await office.post('/members/invite', { email: `${name}@example.org`, role: 'field' });
	const add = async (path, body) => (await office.post(path, body)).id;
	return {
		customers: customer.id,
		'adviser/partners': customer.id,
		docs: invoice.id,
		draft: (await doc('invoice')).id,
		'assignments/from-quote': quote.id,
		paymentId: paid.payments[0].id,
		files: invoice.fileKey,
		csv: await office.upload(`Name;Preis\n${name};1`, 'items.csv'),
		documents: expense.id,
		suppliers: await first('/suppliers'),
		items: await add('/items', { name, netPrice: '1', vatRate: 19 }),
		texts: await add('/texts', { slot: 'intro', name, text: name }),
		contracts: await add('/contracts', { quoteId: quote.id, interval: 'year', startDate: DAY }),
		assignments: await add('/assignments', { title: name, customerId: customer.id, ...SHIFT }),
		'time-entries': await add('/time-entries', { ...SHIFT, notes: name }),
		movements: await add('/movements', {
			kind: 'bankFee',
			date: DAY,
			amount: '1.00',
			description: name,
		}),
		members: (await office.get('/me')).member.id,
		'members/invitations': await first('/members/invitations'),
		'bank/accounts': await first('/bank/accounts'),
		'bank/tx': await first('/bank/tx'),
		'bank/dialogs': await add('/bank/accounts', BANK),
		tax: await add('/tax', { kind: 'vat_advance', period: '2027-Q1' }),
		exports: await add('/exports/datev', { to: DAY }),
	};
}

const ROUTES = [...RULES.members, ...RULES.office, ...RULES.owner].flatMap((rule) => {
	const [methods, path] = rule.replace('/api', '').split(' ');
	return methods.split(',').map((method) => ({ method, path }));
});
const namesRecord = ({ path }) => /:(id|fileKey)/.test(path);

let victim, stranger, theirs, own, before;

/** Every row of the first business. */
const rowsOfVictim = () =>
	victim
		.rows(
			"select m.name from sqlite_master m, pragma_table_info(m.name) c where m.type = 'table' and c.name = 'business_id'",
		)
		.map(({ name }) =>
			victim.rows(`select * from ${name} where business_id = ?`, victim.businessId),
		);

beforeAll(async () => {
	victim = await openSales({ business: { name: SECRET } });
	theirs = await fill(victim, SECRET);
	stranger = await openOffice({ server: victim.server });
	own = await fill(stranger, 'Nachbar');
	before = rowsOfVictim();
});

afterEach(() => expect(rowsOfVictim()).toEqual(before));

it.each(ROUTES.filter(namesRecord))(
	"$method $path does not find another business's record",
	async ({ method, path }) => {
		const id = theirs[/^\/(.+?)\/:/.exec(path)[1]];
		expect(id).toEqual(expect.any(String));
		const url = path.replace(/:id|:fileKey/, id).replace(':paymentId', theirs.paymentId);
		const body = Object.entries(BODY_BY_END).find(([end]) => path.endsWith(`/${end}`))?.[1] ?? BODY;
		const answer = await stranger.refusal(method, url + QUERY, method === 'GET' ? undefined : body);
		expect(answer).toMatchObject({ status: 404 });
	},
);

it.each(ROUTES.filter((route) => route.method === 'GET' && !namesRecord(route)))(
	'GET $path shows nothing of another business',
	async ({ path }) => {
		const period = /csv$|pdf$/.test(path) ? '2027' : '2027-Q1';
		const { status, body } = await stranger.request('GET', path.replace(':period', period) + QUERY);
		expect(status).toBeLessThan(500);
		const text = Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);
		for (const secret of [SECRET, SECRET.toLowerCase(), ...Object.values(theirs)])
			expect(text).not.toContain(secret);
	},
);

it("takes no id in a body that is another business's", async () => {
	const doc = { type: 'invoice', customerId: own.customers, lines: [] };
	const plan = { title: 'x', ...SHIFT };
	const shift = hours('2027-02-25', '08:00', '12:00');
	const requests = [
		['POST', '/docs', { ...doc, customerId: theirs.customers }],
		['POST', '/docs', { ...doc, type: 'credit', sourceId: theirs.docs }],
		['PATCH', `/docs/${own.draft}`, { customerId: theirs.customers }],
		['DELETE', `/docs/${own.docs}/payments/${theirs.paymentId}`],
		[
			'POST',
			'/contracts',
			{ quoteId: theirs['assignments/from-quote'], interval: 'year', startDate: DAY },
		],
		['PUT', '/business', { ...BUSINESS, logoKey: theirs.files }],
		['POST', '/documents', { fileKey: theirs.files }],
		['PATCH', `/documents/${own.documents}`, { fileKey: theirs.files }],
		['POST', '/expenses', { ...BOOKED, fileKey: theirs.files }],
		['POST', '/expenses', { ...BOOKED, supplierId: theirs.suppliers }],
		['POST', '/imports', { kind: 'items', fileKey: theirs.csv }],
		['POST', '/imports/preview', { kind: 'items', fileKey: theirs.csv }],
		['POST', '/bank/import', { fileKey: theirs.csv }],
		[
			'POST',
			`/bank/tx/${own['bank/tx']}/match`,
			{ matches: [{ docId: theirs.docs, amount: '1.00' }] },
		],
		[
			'POST',
			`/bank/tx/${own['bank/tx']}/match`,
			{ matches: [{ docId: own.docs, amount: '1.00', paymentId: theirs.paymentId }] },
		],
		['POST', '/assignments', { ...plan, customerId: theirs.customers }],
		['POST', '/assignments', { ...plan, quoteId: theirs['assignments/from-quote'] }],
		['POST', '/assignments', { ...plan, memberIds: [theirs.members] }],
		['POST', '/time-entries', { ...shift, memberId: theirs.members }],
		['POST', '/time-entries', { ...shift, assignmentId: theirs.assignments }],
	];
	const answers = [];
	for (const [method, path, body] of requests)
		answers.push(`${path} ${(await stranger.request(method, path, body)).status}`);
	expect(answers).toEqual(requests.map(([, path]) => `${path} 404`));
	expect(
		(await stranger.refusal('POST', '/customers', { ...CUSTOMER, id: theirs.customers })).status,
	).toBe(409);
	const linked = await stranger.post('/docs', {
		...doc,
		lines: [line('1', '1', { itemId: theirs.items })],
	});
	expect(linked.lines[0].itemId).toBeNull();
});
