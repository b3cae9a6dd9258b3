import { LOGIN, startLoopbackBank, TAN } from '@/__tests__/support/loopbackBank';
import { openOffice } from '@/__tests__/support/office';
import { BOOKING, csvOf, importFile, OWN_IBAN } from '@/__tests__/support/statements';
import { endingConsents } from '@/server/bank/accounts';
import { createFintsConnector } from '@/server/bank/fints/connector';

const BOOKINGS = ['2027-01-04', '2027-02-01', '2027-02-26'].map((date) => ({ ...BOOKING, date }));

let bank;
let logged;

async function open(settings = {}) {
	bank = await startLoopbackBank({ bookings: BOOKINGS, ...settings });
	const office = await openOffice({
		services: { bank: createFintsConnector('TEST', bank.network) },
	});
	const account = async () => (await office.get('/bank/accounts')).items[0];
	return {
		...office,
		account,
		connect: () => office.post('/bank/accounts', LOGIN),
		answer: ({ id }, answer?) => office.post(`/bank/dialogs/${id}`, { answer }),
		fetchPath: async () => `/bank/accounts/${(await account()).id}/fetch`,
	};
}

beforeEach(() => {
	logged = (['log', 'warn', 'error'] as const).map((name) =>
		jest.spyOn(console, name).mockImplementation(),
	);
});

afterEach(() => {
	bank?.stop();
	expect(JSON.stringify(logged.map(({ mock }) => mock.calls))).not.toContain(LOGIN.pin);
	jest.restoreAllMocks();
});

it('says so where no product ID is set', async () => {
	const office = await openOffice({ services: { bank: null } });
	expect(await office.get('/bank/accounts')).toMatchObject({ items: [], canConnect: false });
	expect(await office.refusal('POST', '/bank/accounts', LOGIN)).toMatchObject({
		code: 'bankNotSetUp',
	});
});

it('connects with a chosen method, account and TAN, and keeps no PIN', async () => {
	const ibans = [OWN_IBAN, 'DE62370400440532013001'];
	const office = await open({ methods: [921, 910], ibans, needsTan: true });
	const method = await office.connect();
	expect(method.question.options.map(({ label }) => label)).toEqual(['App-Freigabe', 'chipTAN']);
	const path = `/bank/dialogs/${method.id}`;
	expect(await office.refusal('POST', path, { answer: '999' })).toMatchObject({ field: 'answer' });
	const account = await office.answer(method, '910');
	expect(account.question.kind).toBe('account');
	const tan = await office.answer(account, '0532013000');
	expect(tan.question).toEqual({ kind: 'tan', challenge: 'Startcode 8812', image: null });
	expect((await office.answer(tan, TAN)).result).toMatchObject({ added: 3 });

	expect(await office.account()).toMatchObject({
		iban: OWN_IBAN,
		bankName: 'Testbank',
		consent: 'valid',
	});
	expect((await office.get('/bank/tx')).items[0]).toMatchObject({
		counterparty: 'Jürgen Groß',
		amount: '238.00',
	});
	expect(office.services.db.$client.serialize().includes(LOGIN.pin)).toBe(false);
	expect(await office.refusal('POST', path, { answer: TAN })).toMatchObject({
		code: 'bankDialogEnded',
	});
});

it('waits for the app, asking no sooner and no more often than the bank allows', async () => {
	const office = await open({ methods: [921], needsTan: true });
	const step = await office.connect();
	expect(step.question).toMatchObject({ kind: 'approval', waitSeconds: 2 });
	const asked = bank.sentTo.length;
	await office.answer(step);
	expect(bank.sentTo).toHaveLength(asked);
	office.setClock('2027-03-01T10:00:02Z');
	expect((await office.answer(step)).question.kind).toBe('approval');
	bank.isApproved = true;
	office.setClock('2027-03-01T10:00:04Z');
	expect((await office.answer(step)).result).toMatchObject({ added: 3 });
});

it("lets no other business answer a dialog, and passes on the bank's refusal of a TAN", async () => {
	const office = await open({ needsTan: true });
	const path = `/bank/dialogs/${(await office.connect()).id}`;
	const other = await openOffice({ server: office.server });
	expect((await other.refusal('POST', path, { answer: TAN })).status).toBe(404);
	expect((await office.refusal('POST', path, { answer: '1' })).message).toContain('TAN falsch');
	expect(await office.account()).toBeUndefined();
});

it('tries a wrong PIN once', async () => {
	const office = await open();
	const { message } = await office.refusal('POST', '/bank/accounts', { ...LOGIN, pin: 'falsch' });
	expect(message).toContain('PIN falsch (9942)');
	expect(bank.sentTo).toHaveLength(1);
});

it.each(['HKCAZ', 'HKKAZ'])(
	'follows the pages of %s and adds nothing that a file brought',
	async (order) => {
		const office = await open({ order, pageSize: 1 });
		await importFile(office, csvOf(BOOKINGS.slice(0, 1)));
		expect((await office.connect()).result).toMatchObject({ added: 2, duplicates: 1 });
	},
);

it('fetches shorter ranges when pages follow a TAN', async () => {
	const office = await open({ needsTan: true, pageSize: 2 });
	let step = await office.connect();
	while (step.question) step = await office.answer(step, TAN);
	expect(step.result).toMatchObject({ added: 3, duplicates: 0 });
});

it('fails when a single day does not fit on the page after a TAN', async () => {
	const office = await open({ needsTan: true, pageSize: 1, bookings: [BOOKING, BOOKING] });
	const finish = async (step) => finish(await office.answer(step, TAN));
	await expect(finish(await office.connect())).rejects.toThrow('bankUnreadable');
	expect((await office.get('/bank/tx')).items).toEqual([]);
});

it.each(['HKCAZ', 'HKKAZ'])(
	'fails on an unreadable answer to %s, and asks for its days again',
	async (order) => {
		const office = await open({ order });
		await office.connect();
		office.setClock('2027-04-20');
		bank.bookings = [...BOOKINGS, { ...BOOKING, date: '2027-02-27' }];
		bank.garble = (statement) => statement.slice(0, -40);
		const [path, pin] = [await office.fetchPath(), { pin: LOGIN.pin }];
		expect(await office.refusal('POST', path, pin)).toMatchObject({ code: 'bankUnreadable' });
		expect((await office.account()).fetchedUntil).toBe('2027-03-01');
		bank.garble = (statement) => statement;
		expect((await office.post(path, pin)).result).toMatchObject({ added: 1, duplicates: 1 });
	},
);

it.each([
	['a private host', { hosts: { 'fints.bank.test': ['192.168.0.9'] } }],
	['a redirect to plain http', { redirectTo: 'http://fints.bank.test/next' }],
	['a redirect to loopback', { redirectTo: 'https://127.0.0.1/next' }],
	['an address that the bank names', { ownAddress: '127.0.0.1/next' }],
])('refuses %s', async (_, settings) => {
	const office = await open(settings);
	expect(await office.refusal('POST', '/bank/accounts', LOGIN)).toMatchObject({
		field: 'url',
		code: 'bankAddress',
	});
	expect(bank.sentTo.filter((url) => url !== LOGIN.url)).toEqual([]);
});

it('follows a redirect to a public https address', async () => {
	const office = await open({ redirectTo: '/next' });
	expect((await office.connect()).result.added).toBe(3);
});

it('holds a consent for 90 days and warns for the last 7', async () => {
	const office = await open();
	await office.connect();
	const stateOn = async (day) => {
		office.setClock(day);
		return [(await office.account()).consent, endingConsents(office.scope()).length];
	};
	expect((await office.account()).consentExpires).toBe('2027-05-30T10:00:00.000Z');
	expect(await stateOn('2027-05-22')).toEqual(['valid', 0]);
	await office.post(await office.fetchPath(), { pin: LOGIN.pin });
	expect(await stateOn('2027-05-23')).toEqual(['ending', 1]);
	expect(await stateOn('2027-05-30')).toEqual(['ended', 1]);
	expect(await office.refusal('POST', await office.fetchPath(), { pin: LOGIN.pin })).toMatchObject({
		code: 'bankNotConnected',
	});
	await office.connect();
	expect(await stateOn('2027-05-30')).toEqual(['valid', 0]);
	const { id } = await office.account();
	expect(await office.post(`/bank/accounts/${id}/disconnect`)).toMatchObject({
		consent: 'none',
		login: null,
	});
});
