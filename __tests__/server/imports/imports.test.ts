import { openOffice } from '@/__tests__/support/office';
import { workbookOf } from '@/__tests__/support/workbooks';

let office;
beforeEach(async () => (office = await openOffice()));

const send = async (path, kind, file, options = {}, client = office) =>
	client.request('POST', path, { kind, fileKey: await client.upload(file, 'liste'), ...options });
const preview = async (...args) => (await send('/imports/preview', ...args)).body;
const run = async (...args) => (await send('/imports', ...args)).body;
const listed = async (kind, client = office) => (await client.get(`/${kind}`)).items;

const HEAD = 'Name;Straße;PLZ;Ort;E-Mail\n';

describe('customers', () => {
	it('come from a list as another program writes it', async () => {
		const file = [
			'Kundenliste, Stand März',
			'',
			'Kd.-Nr.;FIRMA;Vorname;Name;Strasse;Hausnr.;PLZ;Ort;Land;Zahlungsziel',
			'1;Elbe Bau;Jan;Novák;Am Ufer;3a;1067;Dresden;;30 Tage',
			';;;;;;;;;',
			'2;;Ayşe;Şahin;Ring;1;1010;Wien;Österreich;',
		].join('\r\n');
		expect((await preview('customers', file)).counts).toMatchObject({ added: 2, faulty: 0 });
		expect(await listed('customers')).toEqual([]);
		expect(await run('customers', file)).toEqual({ added: 2, updated: 0, skipped: 0 });
		expect(await listed('customers')).toMatchObject([
			{
				name: 'Ayşe Şahin',
				kind: 'b2c',
				contactName: null,
				address: { postcode: '1010', country: 'AT' },
			},
			{
				name: 'Elbe Bau',
				kind: 'b2b',
				contactName: 'Jan Novák',
				paymentDays: 30,
				archived: false,
				address: { street: 'Am Ufer 3a', postcode: '01067', city: 'Dresden', country: 'DE' },
			},
		]);
	});

	it('are all refused if one row is faulty, and each fault names its row', async () => {
		const file = `${HEAD}A;Weg 1;10115;Berlin;\n\nB;Weg 2;;Berlin;b@\nC;D;Weg 3;10115;Berlin;c@d.de`;
		expect((await preview('customers', file)).faults).toMatchObject([
			{ row: 4, field: 'postcode', code: 'required' },
			{ row: 4, field: 'email', code: 'email', value: 'b@' },
			{ row: 5, code: 'tooManyCells' },
		]);
		const { status, body } = await send('/imports', 'customers', file);
		expect([status, body.message]).toEqual([422, 'Row 4, Postcode: This is required.']);
		expect(await listed('customers')).toEqual([]);
	});

	describe('that are already there', () => {
		const file = `${HEAD}MUELLER BAU GMBH;Hauptstr. 1;10115;Berlin;neu@m.de\nNeu;Weg 1;10115;Berlin;\nneu;Weg 1;10115;Berlin;\nNeu;Weg 2;10115;Berlin;`;
		beforeEach(() => office.addCustomer({ notes: 'bleibt', kind: 'public' }));

		it('are found in the list and in the file, and skipped', async () => {
			expect((await preview('customers', file)).duplicates).toMatchObject([
				{ row: 2, firstRow: null },
				{ row: 4, firstRow: 3 },
			]);
			expect(await run('customers', file)).toEqual({ added: 2, updated: 0, skipped: 2 });
			expect(await run('customers', file)).toEqual({ added: 0, updated: 0, skipped: 4 });
		});

		it('can be updated from the filled cells alone', async () => {
			expect(await run('customers', file, { duplicates: 'update' })).toMatchObject({ updated: 1 });
			const [first] = await listed('customers');
			expect(first).toMatchObject({ email: 'neu@m.de', notes: 'bleibt', kind: 'public' });
		});
	});

	it('keep the first row of a file without headings, once its columns are chosen', async () => {
		const file = 'Anna Berg,Weg 1,80331 München\nBo Chen,Weg 2,A-1010 Wien';
		const { hasHeader, columnFaults } = await preview('customers', file);
		expect([hasHeader, columnFaults.map(({ field }) => field)]).toEqual([
			false,
			['name', 'street', 'city'],
		]);
		await run('customers', file, { columns: ['name', 'street', 'city'] });
		expect((await listed('customers')).map(({ address }) => address)).toEqual([
			{ street: 'Weg 1', postcode: '80331', city: 'München', country: 'DE' },
			{ street: 'Weg 2', postcode: '1010', city: 'Wien', country: 'AT' },
		]);
	});

	it('are limited to 50,000 rows', async () => {
		expect((await run('customers', HEAD + 'a;b;1;c\n'.repeat(50_001))).code).toBe('rowLimit');
	});
});

describe('items', () => {
	it('come from a workbook, with percentages as fractions and gross prices unpacked', async () => {
		const file = workbookOf([
			['Artikel', 'ME', 'Preis brutto (EUR)', 'MwSt. in %', 'Lohnanteil'],
			['Buch', 'Stück', 10.7, 0.07, ''],
			['Schnitt', 'pauschal', 79.2, 0.19, 0.7],
			['Summe', '', 89.9],
		]);
		await run('items', file);
		expect(await listed('items')).toMatchObject([
			{ name: 'Buch', netPrice: '10.00', vatRate: 7, labourPercent: null },
			{ name: 'Schnitt', netPrice: '66.5546', vatRate: 19, labourPercent: '70' },
		]);
	});

	it('never guess whether 1.250 is a thousand', async () => {
		const file = 'Name;Preis\nDach;1.250';
		expect((await run('items', file)).code).toBe('unclearNumber');
		const priceIn = async (...args) =>
			(await preview('items', ...args)).additions[0].fields.netPrice;
		expect(await priceIn(file, { decimalMark: '.' })).toBe('1.25');
		expect(await priceIn(`${file}\nNagel;0,05 €`)).toBe('1250.00');
	});

	it('name a price that is no number and a rate that does not exist', async () => {
		const { faults } = await preview('items', 'Name;Preis;USt\nA;auf Anfrage;19\nB;1;16 %\nC;;7');
		expect(faults.map(({ row, field, code }) => [row, field, code])).toEqual([
			[2, 'netPrice', 'number'],
			[3, 'vatRate', 'oneOf'],
			[4, 'netPrice', 'required'],
		]);
	});
});

describe('exports', () => {
	const RECORDS = {
		customers: {
			name: '=HYPERLINK("x"); Müller',
			kind: 'public',
			address: { street: 'Ring 1', postcode: '1010', city: 'Wien', country: 'AT' },
			phone: '+43 1 234',
			vatId: 'ATU13585627',
			leitwegId: '992-90009-96',
			reverseChargeUntil: '2028-02-01',
			language: 'en',
			paymentDays: 0,
			notes: 'eins\nzwei',
		},
		items: {
			name: '-5" Rohr',
			unit: 'm',
			netPrice: '1.255',
			vatRate: 0,
			zeroReason: 'photovoltaic',
			labourPercent: '0.5',
		},
	};

	it.each(['customers', 'items'])('of %s run no formula and import again', async (kind) => {
		const { id, businessId, ...record } = await office.post(`/${kind}`, RECORDS[kind]);
		const file = await office.get(`/csv/${kind}`);
		expect(file.toString()).not.toMatch(/(^|;)"?[=+-]/m);
		const other = await openOffice({ server: office.server });
		await run(kind, file, {}, other);
		expect(await listed(kind, other)).toMatchObject([record]);
	});

	it("are the owner's, while office staff may import", async () => {
		const clerk = office.addMember('office');
		expect((await clerk.refusal('GET', '/csv/customers')).status).toBe(403);
		expect(await run('items', 'Name;Preis\nA;1', {}, clerk)).toMatchObject({ added: 1 });
	});
});

it("does not read another business's file", async () => {
	const fileKey = await office.upload('Name;Preis\nA;1', 'liste.csv');
	const other = await openOffice({ server: office.server });
	expect((await other.refusal('POST', '/imports/preview', { kind: 'items', fileKey })).status).toBe(
		404,
	);
});
