import { zipSync } from 'fflate';
import iconv from 'iconv-lite';

import { openOffice } from '@/__tests__/support/office';
import {
	BOOKING,
	camtOf,
	csvOf,
	importFile,
	mt940Of,
	OWN_IBAN,
} from '@/__tests__/support/statements';

const FEE = {
	date: '2027-03-02',
	amount: '-9.90',
	purpose: 'Kontoführung Februar, Grundpreis und Auszüge',
};
const BOOKINGS = [BOOKING, BOOKING, FEE];

const listed = async (office, query = '') =>
	(await office.get(`/bank/tx${query}`)).items.map(
		({ bookingDate, amount, counterparty, purpose }) =>
			[bookingDate, amount, counterparty, purpose].join('|'),
	);

const refusalOf = async (office, content) =>
	office.refusal('POST', '/bank/import', { fileKey: await office.upload(content, 'file') });

it.each([
	['CAMT', camtOf(BOOKINGS)],
	['MT940', iconv.encode(mt940Of(BOOKINGS), 'latin1')],
	['CSV', iconv.encode(csvOf(BOOKINGS), 'win1252')],
	['CSV in UTF-16', iconv.encode(csvOf(BOOKINGS), 'utf16')],
])('reads %s, keeps equal payments, and adds nothing the second time', async (_, file) => {
	const office = await openOffice();
	expect(await importFile(office, file)).toEqual({
		added: 3,
		duplicates: 0,
		pending: 0,
		isBalanced: true,
	});
	expect(await listed(office)).toEqual([
		'2027-03-02|-9.90||Kontoführung Februar, Grundpreis und Auszüge',
		'2027-03-01|238.00|Jürgen Groß|Danke',
		'2027-03-01|238.00|Jürgen Groß|Danke',
	]);
	for (const again of [file, camtOf(BOOKINGS), mt940Of(BOOKINGS), csvOf(BOOKINGS)]) {
		expect(await importFile(office, again)).toMatchObject({ added: 0, duplicates: 3 });
	}
	expect((await office.get('/bank/accounts')).items).toMatchObject([
		{ iban: OWN_IBAN, consent: 'none' },
	]);
});

it('reads an archive whose files overlap', async () => {
	const archive = zipSync({
		'1.xml': Buffer.from(camtOf([BOOKING])),
		'march/2.xml': Buffer.from(camtOf(BOOKINGS)),
		'__MACOSX/._1.xml': Buffer.from([0, 5]),
	});
	expect(await importFile(await openOffice(), archive)).toMatchObject({ added: 3, duplicates: 1 });
});

it.each([camtOf, csvOf])('skips pending entries', async (write) => {
	const file = write([BOOKING, { ...FEE, status: 'PDNG' }]);
	expect(await importFile(await openOffice(), file)).toMatchObject({ added: 1, pending: 1 });
});

it('keeps the same payment on another account and in another business', async () => {
	const office = await openOffice();
	await importFile(office, camtOf([BOOKING]));
	expect((await importFile(office, camtOf([BOOKING], 'DE02120300000000202051'))).added).toBe(1);
	expect(
		(await importFile(await openOffice({ server: office.server }), camtOf([BOOKING]))).added,
	).toBe(1);
	expect(await listed(office)).toHaveLength(2);
});

it('asks for the IBAN where the file names no account', async () => {
	const office = await openOffice();
	const file = 'Date,Payee,Payment reference,Amount (EUR)\n2027-03-01,Eva Roth,Danke,"1,238.5"\n';
	expect(await refusalOf(office, file)).toMatchObject({ field: 'iban', code: 'statementAccount' });
	await importFile(office, file, { iban: OWN_IBAN });
	expect(await listed(office)).toEqual(['2027-03-01|1238.50|Eva Roth|Danke']);
});

it.each([
	[
		'debit and credit columns, between balances',
		'Letzter Kontostand;;;1,00\nBuchungstag;Begünstigter / Auftraggeber;Verwendungszweck;Betrag;Soll;Haben\n2.1.2027;A;x;;-1.000;\n3.1.2027;B;y;;;5\nKontostand;3.1.2027;;6,00',
		['2027-01-03|5.00|B|y', '2027-01-02|-1000.00|A|x'],
	],
	[
		'a column for the direction',
		'Buchungstag;Verwendungszweck;Betrag;Soll/Haben\n02.01.27;x;12,50;S\n03.01.27;y;7,00;H',
		['2027-01-03|7.00||y', '2027-01-02|-12.50||x'],
	],
	['a trailing minus', 'Datum;Buchungstext;Betrag\n02.01.2027;x;9,90-', ['2027-01-02|-9.90||x']],
	[
		'the party inside the text',
		'Buchungstag;Buchungstext;Umsatz in EUR\noffen;z;-1,00\n02.01.2027;Auftraggeber: Eva Roth Buchungstext: RE2027-1;1,00',
		['2027-01-02|1.00|Eva Roth|RE2027-1'],
	],
	[
		'dates with a time',
		'Status;Abrechnungsdatum (UTC);Name der Gegenpartei;Referenz;Gesamtbetrag (inkl. MwSt.)\nAbgerechnet;30-01-2027 14:38:40;A;x;1,00\nAbgerechnet;01-02-2027 09:00:00;B;y;2,00',
		['2027-02-01|2.00|B|y', '2027-01-30|1.00|A|x'],
	],
])('reads a table with %s', async (_, file, expected) => {
	const office = await openOffice();
	await importFile(office, file, { iban: OWN_IBAN });
	expect(await listed(office)).toEqual(expected);
});

it('reads reversals, the turn of the year and 30 February in MT940, and warns of wrong balances', async () => {
	const office = await openOffice();
	const lines = [':61:2612310102RCR5,NRTINONREF', ':61:2701021230RD7,5NRTI', ':61:270230D1,00N024'];
	const file = mt940Of([]).replace(':62F:', `${lines.join('\n')}\n:62F:`);
	expect(await importFile(office, file)).toMatchObject({ added: 3, isBalanced: false });
	expect(await listed(office)).toEqual([
		'2027-02-28|-1.00||',
		'2027-01-02|-5.00||',
		'2026-12-30|7.50||',
	]);
});

it.each([
	['a PDF', '%PDF-1.7', 'statementUnknown'],
	['other XML', '<Invoice><ID>1</ID></Invoice>', 'statementUnknown'],
	['XML with entities', `<!DOCTYPE a [<!ENTITY b "c">]>${camtOf(BOOKINGS)}`, 'statementUnknown'],
	['another table', 'Name;Ort\nRoth;Köln', 'statementColumns'],
	['a header alone', csvOf([]), 'statementEmpty'],
	['only pending entries', camtOf([{ ...FEE, status: 'PDNG' }]), 'statementEmpty'],
	['half a CAMT file', camtOf(BOOKINGS).slice(0, 900), 'statementCutOff'],
	['half an MT940 file', mt940Of(BOOKINGS).slice(0, 200), 'statementCutOff'],
	[
		'half an archive',
		zipSync({ a: Buffer.from(camtOf(BOOKINGS)) }).slice(0, 99),
		'statementCutOff',
	],
	['dollars', camtOf(BOOKINGS).replaceAll('EUR', 'USD'), 'statementCurrency'],
	['an unreadable amount', csvOf([BOOKING, { ...FEE, amount: '9x' }]), 'statementAmount'],
	['a billion', csvOf([{ ...FEE, amount: '1000000000.00' }]), 'statementAmount'],
	['a day that does not exist', csvOf([BOOKING, { ...FEE, date: '2027-02-30' }]), 'statementDate'],
	[
		'a day that could be two',
		csvOf([BOOKING]).replace('01.03.2027', '01/03/2027'),
		'statementDate',
	],
])('refuses %s and imports none of it', async (_, file, code) => {
	const office = await openOffice();
	expect(await refusalOf(office, file)).toMatchObject({ status: 422, field: 'fileKey', code });
	expect(await listed(office)).toEqual([]);
});

it('sums a month, and filters by month and search', async () => {
	const office = await openOffice();
	await importFile(office, csvOf([...BOOKINGS, { ...FEE, date: '2027-02-28' }]));
	expect(await office.get('/bank/summary')).toEqual({
		month: '2027-03',
		income: '476.00',
		spending: '-9.90',
		total: '466.10',
		unmatchedCount: 4,
	});
	expect(await listed(office, '?month=2027-02')).toHaveLength(1);
	expect(await listed(office, '?q=jurgen+238,00')).toHaveLength(2);
});

it("keeps the bank and an imported file the owner's alone", async () => {
	const office = await openOffice();
	const fileKey = await office.upload(csvOf(BOOKINGS), 'umsaetze.csv');
	await office.post('/bank/import', { fileKey });
	const clerk = office.addMember('office');
	expect((await clerk.refusal('GET', '/bank/tx')).status).toBe(403);
	expect((await clerk.refusal('GET', `/files/${fileKey}`)).status).toBe(404);
	const other = await openOffice({ server: office.server });
	expect((await other.refusal('POST', '/bank/import', { fileKey })).status).toBe(404);
});
