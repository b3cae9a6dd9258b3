import { openOffice } from '@/__tests__/support/office';
import { BUSINESS } from '@/__tests__/support/samples';
import { bookSale, fileReturn, TICKET, validated } from '@/__tests__/support/taxJournal';
import { cannedFiling } from '@/server/tax/cannedFiling';

async function officeWithSale(taxFiling = null, business = {}) {
	const office = await openOffice({ today: '2027-04-05', services: { taxFiling }, business });
	bookSale(office, '2027-02-10', 1000);
	return office;
}

const Q1 = { kind: 'vat_advance', period: '2027-Q1' };
const withTicket = { transferTicket: TICKET };

describe('filing in Mein ELSTER', () => {
	it('goes from draft to validated, with a file, and to submitted only with a ticket', async () => {
		const office = await officeWithSale();
		const draft = await office.post('/tax', Q1);
		expect(draft).toMatchObject({ status: 'draft', figures: { kz81: '1000.00', kz83: '190.00' } });
		const submit = `/tax/${draft.id}/submit`;
		expect((await office.refusal('POST', submit, withTicket)).code).toBe('taxNotValidated');

		const checked = await office.post(`/tax/${draft.id}/validate`);
		expect(checked).toMatchObject({ status: 'validated', service: null, isSendable: false });
		expect(String(await office.get(`/files/${checked.fileKey}`))).toContain('<Kz83>190.00</Kz83>');
		for (const body of [{}, { transferTicket: ' ' }, { transferTicket: 'ok' }]) {
			expect((await office.refusal('POST', submit, body)).field).toBe('transferTicket');
		}

		const filed = await office.post(submit, { transferTicket: ` ${TICKET}\n` });
		expect(filed).toMatchObject({ status: 'submitted', transferTicket: TICKET });
		expect(await office.post(submit, withTicket)).toEqual(filed);
	});

	it('keeps one open return per period, and brings it up to date', async () => {
		const office = await officeWithSale();
		const { id } = await validated(office, '2027-Q1');
		expect(await office.post('/tax', Q1)).toMatchObject({ id, status: 'validated' });
		bookSale(office, '2027-03-31', 100);
		expect(await office.post('/tax', Q1)).toMatchObject({
			id,
			status: 'draft',
			fileKey: null,
			figures: { kz83: '209.00' },
		});
	});

	it.each([
		['the journal', (office) => bookSale(office, '2027-03-31', 100)],
		[
			'the tax number',
			(office) => office.put('/business', { ...BUSINESS, taxNumber: '181/815/08155' }),
		],
	])('wants a new validation after %s has changed', async (_, change) => {
		const office = await officeWithSale();
		const { id } = await validated(office, '2027-Q1');
		await change(office);
		expect(await office.refusal('POST', `/tax/${id}/submit`, withTicket)).toMatchObject({
			status: 409,
			code: 'taxChanged',
		});
	});

	it('records the old figures if those were sent, and flags them at once', async () => {
		const office = await officeWithSale();
		const { id } = await validated(office, '2027-Q1');
		bookSale(office, '2027-03-31', 100);
		const filed = await office.post(`/tax/${id}/submit`, {
			...withTicket,
			isSentAsValidated: true,
		});
		expect(filed).toMatchObject({ figures: { kz83: '190.00' }, isChanged: true });
	});

	it('stays a draft, naming the field, when our checks fail', async () => {
		const office = await officeWithSale(cannedFiling, { state: null });
		expect(await validated(office, '2027-Q1')).toMatchObject({
			status: 'draft',
			service: null,
			checks: { errors: [{ field: 'state', message: expect.stringContaining('Federal state') }] },
		});
	});

	it('never files a month and its quarter', async () => {
		const office = await officeWithSale();
		const month = await validated(office, '2027-02');
		await fileReturn(office, '2027-Q1');
		const refusal = await office.refusal('POST', `/tax/${month.id}/submit`, withTicket);
		expect(refusal.code).toBe('taxOverlap');
	});

	it.each([
		['vat_advance', '2027'],
		['vat_advance', '2027-13'],
		['vat_advance', '2027-Q5'],
		['pnl', '2027-03'],
	])('refuses %s for %s', async (kind, period) => {
		const office = await officeWithSale();
		expect((await office.refusal('POST', '/tax', { kind, period })).field).toBe('period');
	});
});

describe('a submitted return', () => {
	it('is frozen, for the routes and in the database', async () => {
		const office = await officeWithSale();
		const { id } = await fileReturn(office, '2027-Q1');
		const attempts = [
			office.refusal('POST', `/tax/${id}/validate`),
			office.refusal('POST', `/tax/${id}/submit`, { transferTicket: 'another-ticket' }),
			office.refusal('DELETE', `/tax/${id}`),
		];
		for (const refusal of await Promise.all(attempts)) expect(refusal.code).toBe('taxFrozen');
		const sqlite = office.services.db.$client;
		expect(() => sqlite.exec("update tax_returns set figures = '{}'")).toThrow('frozen');
		expect(() => sqlite.exec('delete from tax_returns')).toThrow('retained');
	});

	it('cannot be stored without a ticket', async () => {
		const office = await officeWithSale();
		await validated(office, '2027-Q1');
		const forge = () =>
			office.services.db.$client.exec("update tax_returns set status = 'submitted'");
		expect(forge).toThrow('tax_returns_ticket');
	});

	it('is flagged by a later change, which a corrected return with Kz 10 settles', async () => {
		const office = await officeWithSale();
		const first = await fileReturn(office, '2027-Q1');
		const stateOfQ1 = async () => (await office.get('/tax/periods?year=2027')).items.at(-1).state;
		bookSale(office, '2027-04-01', 500);
		expect(await stateOfQ1()).toBe('submitted');

		bookSale(office, '2027-03-31', 100);
		expect(await stateOfQ1()).toBe('changed');
		expect(await office.post('/tax', Q1)).toEqual({ ...first, isChanged: true });
		expect((await office.get('/tax/periods/2027-Q1')).changes).toEqual([
			{ figure: 'kz81', filed: '1000.00', now: '1100.00' },
			{ figure: 'kz83', filed: '190.00', now: '209.00' },
		]);
		const { items } = await office.get('/tax/periods/2027-Q1/entries?figure=kz81');
		expect(items.map(({ isLate }) => isLate)).toEqual([false, true]);

		const correction = await office.post(`/tax/${first.id}/correct`);
		expect(await office.post(`/tax/${first.id}/correct`)).toEqual(correction);
		expect(await stateOfQ1()).toBe('changed');
		const second = await fileReturn(office, '2027-Q1');
		expect(second).toMatchObject({ id: correction.id, figures: { kz10: '1', kz83: '209.00' } });
		expect(String(await office.get(`/files/${second.fileKey}`))).toContain('<Kz10>1</Kz10>');
		expect(await stateOfQ1()).toBe('submitted');
		expect((await office.get(`/tax/${first.id}`)).figures).toEqual(first.figures);
	});
});

describe('filing through a service', () => {
	it("takes the canned service's ticket, which says that it is a demo", async () => {
		const office = await officeWithSale(cannedFiling);
		const { id } = await validated(office, '2027-Q1');
		expect(await office.post(`/tax/${id}/submit`)).toMatchObject({
			status: 'submitted',
			transferTicket: 'DEMO-2027-Q1',
		});
	});

	it('sends once however often it is asked, and accepts no ticket meanwhile', async () => {
		let arrive;
		const send = jest.fn(() => new Promise((resolve) => (arrive = resolve)));
		const office = await officeWithSale({ ...cannedFiling, send });
		const { id } = await validated(office, '2027-Q1');
		const first = office.post(`/tax/${id}/submit`);
		while (!arrive) await new Promise(setImmediate);
		expect((await office.get(`/tax/${id}`)).transmission).toBe('sending');
		for (const body of [{}, withTicket]) {
			expect((await office.refusal('POST', `/tax/${id}/submit`, body)).code).toBe('taxOutcomeOpen');
		}
		expect((await office.refusal('POST', `/tax/${id}/not-arrived`)).status).toBe(409);
		arrive({ outcome: 'accepted', ticket: TICKET, messages: [] });
		expect((await first).status).toBe('submitted');
		expect(send).toHaveBeenCalledTimes(1);
	});

	it('reads "unknown" after the server stopped while sending, until the owner knows more', async () => {
		const office = await officeWithSale(cannedFiling);
		const { id } = await validated(office, '2027-Q1');
		office.services.db.$client.exec("update tax_returns set sending_since = '2027-04-05'");
		bookSale(office, '2027-03-31', 100);
		expect(await office.post('/tax', Q1)).toMatchObject({ transmission: 'unknown' });
		for (const action of ['submit', 'validate']) {
			expect((await office.refusal('POST', `/tax/${id}/${action}`)).code).toBe('taxOutcomeOpen');
		}
		expect(await office.post(`/tax/${id}/submit`, withTicket)).toMatchObject({
			status: 'submitted',
			figures: { kz83: '190.00' },
			isChanged: true,
		});
	});
});

it("is the owner's alone", async () => {
	const office = await officeWithSale();
	const { id, fileKey } = await validated(office, '2027-Q1');
	const staff = office.addMember('office');
	expect((await staff.refusal('GET', `/tax/${id}`)).status).toBe(403);
	expect((await staff.refusal('GET', `/files/${fileKey}`)).status).toBe(404);
	const other = await openOffice({ server: office.server });
	expect((await other.refusal('POST', `/tax/${id}/validate`)).status).toBe(404);
	expect((await other.post('/tax', Q1)).figures.kz83).toBe('0.00');
	expect((await other.get('/tax/periods/2027-Q1/entries?figure=kz81')).items).toEqual([]);
});
