import { randomUUID } from 'node:crypto';

import { openOffice } from '@/__tests__/support/office';
import { CUSTOMER } from '@/__tests__/support/samples';

it('repeats a create harmlessly and refuses another body under its id', async () => {
	const office = await openOffice();
	const body = { ...CUSTOMER, id: randomUUID() };
	expect(await office.post('/customers', body)).toEqual(await office.post('/customers', body));
	expect((await office.refusal('POST', '/customers', { ...body, name: 'X' })).status).toBe(409);
	expect((await office.get('/customers')).items).toHaveLength(1);
});

it('refuses a stale write, and a patch keeps the fields it leaves out', async () => {
	const office = await openOffice();
	const { id, version } = await office.addCustomer({ language: 'en', phone: '030 123' });
	const changed = await office.patch(`/customers/${id}`, { version, name: 'Neu', email: '' });
	expect(changed).toMatchObject({ name: 'Neu', email: null, language: 'en', phone: '030 123' });
	const stale = await office.refusal('PATCH', `/customers/${id}`, { version, name: 'Alt' });
	expect(stale).toMatchObject({ status: 409, field: 'version' });
});

it('pages through equal names without gaps, and searches without accents or wildcards', async () => {
	const office = await openOffice();
	for (const name of ['Şahin', 'Abel', 'Abel', 'Abel', '100% Bio'])
		await office.addCustomer({ name });
	const first = await office.get('/customers?limit=2');
	const rest = await office.get(`/customers?cursor=${first.nextCursor}`);
	const names = ({ items }) => items.map(({ name }) => name);
	expect([...names(first), ...names(rest)]).toEqual(['100% Bio', 'Abel', 'Abel', 'Abel', 'Şahin']);
	expect(rest.nextCursor).toBeNull();
	expect(names(await office.get('/customers?q=SAHIN berlin'))).toEqual(['Şahin']);
	expect(names(await office.get('/customers?q=%25'))).toEqual(['100% Bio']);
});

it("names every wrong field in the caller's language", async () => {
	const office = await openOffice();
	const wrong = { ...CUSTOMER, name: ' ', vatId: 'DE123456789' };
	const { body } = await office.request('POST', '/customers', wrong, {
		'Accept-Language': 'de-DE',
	});
	expect(body).toMatchObject({
		field: 'name',
		code: 'required',
		message: 'Name: Bitte ausfüllen.',
	});
	expect(body.errors.map(({ field }) => field)).toEqual(['name', 'vatId']);
});

it('refuses an oversized body, a broken one and an unknown route', async () => {
	const office = await openOffice();
	const huge = await office.refusal('POST', '/customers', { notes: 'x'.repeat(2 ** 21) });
	expect(huge).toMatchObject({ status: 413, message: 'The request is larger than 2 MB.' });
	expect((await office.app.request('/api/auth/login', { method: 'POST', body: '{' })).status).toBe(
		400,
	);
	expect((await office.refusal('GET', '/nothing')).status).toBe(404);
});

it("never serves an upload as a page, nor a colleague's upload to a field employee", async () => {
	const office = await openOffice();
	const fileKey = await office.upload('<script>1</script>', 'Şahin".html', 'text/html');
	const { headers, body } = await office.request('GET', `/files/${fileKey}`);
	expect(body.toString()).toBe('<script>1</script>');
	expect(headers.get('Content-Type')).toBe('application/octet-stream');
	expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
	expect((await office.addMember('field').refusal('GET', `/files/${fileKey}`)).status).toBe(404);
});
