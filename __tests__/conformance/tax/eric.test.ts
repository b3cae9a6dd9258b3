import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openOffice } from '@/__tests__/support/office';
import { bookSale, TICKET, validated } from '@/__tests__/support/taxJournal';
import { readConfig } from '@/server/config';
import { ericFiling } from '@/server/tax/eric/ericFiling';

// ERiC itself never runs here: these tests load ericStub.c, and need `cc` to build it.
const root = mkdtempSync(join(tmpdir(), 'eric-stub-'));
const library = join(root, 'libericapi.so');

beforeAll(() => {
	execFileSync('cc', ['-shared', '-fPIC', '-o', library, join(__dirname, 'ericStub.c')]);
	writeFileSync(join(root, 'notice.txt'), 'Hinweis zum Datenschutz\n');
});
afterAll(() => rmSync(root, { recursive: true }));

const PIN = 'geheim-ä1';
const CERTIFICATE = 'key-material';
const SIGNED = { certificate: btoa(CERTIFICATE), pin: PIN, isNoticeRead: true };

const version = (major) => `<EricVersion xmlns="http://www.elster.de/EricXML/1.0/EricVersion">
	<Bibliothek><Name>libericxerces.so</Name><Produktversion>99, 0, 0, 0</Produktversion></Bibliothek>
	<Bibliothek><Name>libericapi.so</Name><Produktversion>${major}, 3, 6, 0</Produktversion></Bibliothek>
</EricVersion>`;

const returned = (code, text) =>
	`<RC><Rueckgabe><Code>${code}</Code><Text>${text}</Text></Rueckgabe></RC>`;
const serverAnswer = (
	code = 0,
	text = 'OK',
) => `<Elster xmlns="http://www.elster.de/elsterxml/schema/v11">
	<TransferHeader><TransferTicket>${TICKET}</TransferTicket>${returned(0, 'Angenommen')}</TransferHeader>
	<DatenTeil><Nutzdatenblock><NutzdatenHeader>${returned(code, text)}</NutzdatenHeader></Nutzdatenblock></DatenTeil>
</Elster>`;

const RULES = `<e:EricBearbeiteVorgang xmlns:e="http://www.elster.de/EricXML/1.1/EricBearbeiteVorgang">
	<e:FehlerRegelpruefung><e:Feldidentifikator>Kz83</e:Feldidentifikator><e:Text>Betrag &lt; 0 ist unzul&#228;ssig.</e:Text></e:FehlerRegelpruefung>
	<e:FehlerRegelpruefung><e:Text>Zweiter Fehler</e:Text></e:FehlerRegelpruefung>
	<e:Hinweis><e:Text>Bitte prüfen.</e:Text></e:Hinweis>
</e:EricBearbeiteVorgang>`;

async function officeWithStub({ timeout = undefined, env = {}, business = {} } = {}) {
	const folder = mkdtempSync(join(root, 'plugins-'));
	const answer = (files) =>
		Object.entries(files).forEach(([name, text]) => writeFileSync(join(folder, name), `${text}`));
	const read = (name) =>
		existsSync(join(folder, name)) ? readFileSync(join(folder, name), 'utf8') : '';
	answer({ version: version(45), code: 0, server: serverAnswer() });
	const { eric } = readConfig({
		ERIC_LIBRARY: library,
		ERIC_PLUGINS: folder,
		ERIC_VENDOR_ID: '12345',
		ERIC_NOTICE_FILE: join(root, 'notice.txt'),
		...env,
	});
	const services = { taxFiling: ericFiling(eric, timeout) };
	const office = await openOffice({ today: '2028-01-05', services, business });
	bookSale(office, '2027-11-10', 1000);
	const calls = () => read('calls').split('\n').filter(Boolean);
	const send = (id, body = SIGNED) => office.post(`/tax/${id}/submit`, body);
	return { ...office, answer, read, calls, send };
}

it('validates, sends, and keeps the ticket but neither certificate nor PIN', async () => {
	const office = await officeWithStub();
	const checked = await validated(office, '2027-Q4');
	expect(checked).toMatchObject({ isSendable: true, service: { name: 'eric', outcome: 'passed' } });
	expect(await office.send(checked.id)).toMatchObject({
		status: 'submitted',
		transferTicket: TICKET,
	});
	expect(office.calls()).toEqual([
		'UStVA_2027 flags=130',
		`UStVA_2027 flags=6 crypto=3,7,${PIN},${CERTIFICATE}`,
	]);
	expect(office.read('xml')).toMatch(/<Ort>München<.*<Kz09>12345<.*<Kz83>190.00</s);
	const database = office.services.db.$client.serialize();
	for (const secret of [PIN, CERTIFICATE, SIGNED.certificate]) {
		expect(database.includes(secret)).toBe(false);
	}
});

it('sends the EÜR once the trade is named', async () => {
	const office = await officeWithStub();
	const bare = await validated(office, '2027');
	expect(bare).toMatchObject({ status: 'validated', service: null, isSendable: false });
	expect(bare.checks.hints.map(({ code }) => code)).toContain('taxProfitDetails');
	await office.patch('/tax/settings', { activity: 'Malerbetrieb', incomeType: 'trade' });
	const { id } = await validated(office, '2027');
	expect((await office.send(id)).status).toBe('submitted');
	expect(office.calls()[1]).toMatch(/^EUER_2027 flags=6 /);
	expect(office.read('xml')).toContain('<E6007202>1190,00</E6007202>');
});

it("does not offer a company's EÜR to ERiC", async () => {
	const office = await officeWithStub({ business: { legalForm: 'GbR' } });
	await office.patch('/tax/settings', { activity: 'Malerbetrieb', incomeType: 'trade' });
	expect((await validated(office, '2027')).isSendable).toBe(false);
	expect(office.calls()).toEqual([]);
});

it('names all that sending lacks', async () => {
	const office = await officeWithStub();
	const { id } = await validated(office, '2027-Q4');
	const { errors } = await office.refusal('POST', `/tax/${id}/submit`);
	expect(errors.map(({ field }) => field)).toEqual(['certificate', 'pin', 'isNoticeRead']);
	expect((await office.get('/tax/periods/2027-Q4')).service.notice).toBe('Hinweis zum Datenschutz');
});

it("keeps ERiC's findings apart from ours, and lets nothing be filed after them", async () => {
	const office = await officeWithStub();
	office.answer({ code: 610001002, result: RULES });
	const { id, status, checks, service, fileKey } = await validated(office, '2027-Q4');
	expect([status, checks.errors, fileKey]).toEqual(['rejected', [], null]);
	expect(service.messages).toEqual([
		{ level: 'error', text: 'Erklärung zu 610001002 (610001002)' },
		{ level: 'error', text: 'Betrag < 0 ist unzulässig.', field: 'Kz83' },
		{ level: 'error', text: 'Zweiter Fehler' },
		{ level: 'hint', text: 'Bitte prüfen.' },
	]);
	for (const body of [SIGNED, { transferTicket: TICKET }]) {
		expect((await office.refusal('POST', `/tax/${id}/submit`, body)).code).toBe('taxNotValidated');
	}
});

it('passes a return that has only hints', async () => {
	const office = await officeWithStub();
	office.answer({ code: 610001003, result: '<R><Hinweis><Text>Hoch.</Text></Hinweis></R>' });
	expect(await validated(office, '2027-Q4')).toMatchObject({
		isSendable: true,
		service: { messages: [{ level: 'hint', text: 'Hoch.' }] },
	});
});

it.each([
	['ERiC 43', { version: version(43) }, {}, 'found 43'],
	['no plugin for the year', { code: 610001042 }, {}, '610001042'],
	['a library that is not there', {}, { ERIC_LIBRARY: join(root, 'missing.so') }, 'No such file'],
])('leaves only Mein ELSTER open with %s', async (_, files, env, cause) => {
	const office = await officeWithStub({ env });
	office.answer(files);
	const { id, service, fileKey } = await validated(office, '2027-Q4');
	expect(service).toMatchObject({
		outcome: 'unavailable',
		messages: [{ text: expect.stringContaining(cause) }],
	});
	expect(fileKey).not.toBeNull();
	expect((await office.refusal('POST', `/tax/${id}/submit`, SIGNED)).code).toBe('taxNotValidated');
});

it.each([610101292, 0])(
	'takes a rejection with a ticket and code %d as a rejection',
	async (code) => {
		const office = await officeWithStub();
		const { id } = await validated(office, '2027-Q4');
		office.answer({ code, server: serverAnswer(130025002, 'Steuernummer unbekannt') });
		await office.send(id);
		const stored = await office.get(`/tax/${id}`);
		expect(stored).toMatchObject({ status: 'rejected', transferTicket: null, transmission: null });
		expect(stored.service.messages.at(-1).text).toBe('Steuernummer unbekannt (130025002)');
	},
);

it.each([
	['a wrong PIN', {}, { ...SIGNED, pin: 'falsch' }],
	['no connection', { code: 610101278, server: '' }, SIGNED],
])('may be tried again after %s', async (_, files, body) => {
	const office = await officeWithStub();
	const { id } = await validated(office, '2027-Q4');
	office.answer(files);
	expect(await office.send(id, body)).toMatchObject({
		status: 'validated',
		isSendable: true,
		service: { outcome: 'notSent' },
	});
	office.answer({ code: 0, server: serverAnswer() });
	expect((await office.send(id)).status).toBe('submitted');
});

it.each([
	['no answer', { code: 610101279, server: '' }],
	['a code we do not know', { code: 610999999, server: '' }],
	['success without a ticket', { server: '' }],
	['an answer that is cut off', { server: '<Elster><TransferHeader><TransferTi' }],
	['a crash', { fate: 'crash' }],
	['a hang', { fate: 'hang' }, 10_000],
])('never sends again by itself after %s', async (_, files, ...limit) => {
	const office = await officeWithStub({ timeout: limit[0] });
	const { id } = await validated(office, '2027-Q4');
	office.answer(files);
	expect(await office.send(id)).toMatchObject({ transmission: 'unknown', transferTicket: null });
	expect((await office.refusal('POST', `/tax/${id}/submit`, SIGNED)).code).toBe('taxOutcomeOpen');
	expect(office.calls()).toHaveLength(2);
	expect(await office.post(`/tax/${id}/not-arrived`)).toMatchObject({
		status: 'draft',
		transmission: null,
	});
});

it('refuses half a setup', () => {
	expect(() => readConfig({ ERIC_LIBRARY: library })).toThrow('ERIC_VENDOR_ID');
	expect(() => readConfig({ ERIC_LIBRARY: library, ERIC_VENDOR_ID: '12345' })).toThrow(
		'ERIC_NOTICE_FILE',
	);
});
