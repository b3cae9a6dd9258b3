import { expect, test, visibleText } from '@/__tests__/browser/support';
import { BUSINESS, CUSTOMER, line } from '@/__tests__/support/samples';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openInvoice(page, owner, fields = {}, buyer = {}) {
	const customer = await owner.post('/customers', { ...CUSTOMER, ...buyer });
	const lines = [line('2', '100.00')];
	const doc = await owner.post('/docs', {
		type: 'invoice',
		customerId: customer.id,
		lines,
		...fields,
	});
	await page.goto(`/sales/${doc.id}/edit`);
	await expect(page.getByLabel('Quantity')).toHaveValue('2');
	return `/docs/${doc.id}`;
}

async function typeOffline(page, context) {
	await context.setOffline(true);
	await page.getByLabel('Quantity').fill('3');
	await expect(visibleText(page, 'Saved on this device')).toBeVisible();
}

test('what was typed offline can overrule a change made elsewhere', async ({
	page,
	context,
	owner,
}) => {
	const path = await openInvoice(page, owner);
	await typeOffline(page, context);
	await owner.patch(path, { lines: [line('5', '100.00')] });
	await context.setOffline(false);
	await button(page, 'Save my version').click();
	await expect(visibleText(page, 'Draft saved')).toBeVisible();
	expect((await owner.get(path)).netTotal).toBe('300.00');
});

test('what was typed into a draft issued elsewhere becomes a new draft', async ({
	page,
	context,
	owner,
}) => {
	const path = await openInvoice(page, owner);
	await typeOffline(page, context);
	await owner.post(`${path}/finalise`);
	await context.setOffline(false);
	await expect(button(page, 'Save as a new draft')).toBeVisible();
	page.on('dialog', (dialog) => dialog.accept());
	await page.reload();
	await button(page, 'Save as a new draft').click();
	await expect(visibleText(page, 'Draft saved')).toBeVisible();
	expect((await owner.get('/docs?status=draft')).items).toMatchObject([{ netTotal: '300.00' }]);
	expect((await owner.get(path)).netTotal).toBe('200.00');
});

test('an XRechnung needs no contact person, and takes the Leitweg-ID of its customer', async ({
	page,
	owner,
}) => {
	await owner.put('/business', { ...BUSINESS, contactName: null });
	const buyer = { kind: 'public', leitwegId: '04011000-1234512345-06' };
	const path = await openInvoice(page, owner, { serviceDate: '2027-01-04' }, buyer);
	await button(page, 'Finalise').click();
	await button(page.getByRole('dialog'), 'Finalise').click();
	await expect.poll(async () => (await owner.get(path)).status).toBe('finalised');
});

test('a small business is never shown VAT that it will not charge', async ({ page, owner }) => {
	await owner.put('/business', { ...BUSINESS, smallBusiness: true });
	await openInvoice(page, owner);
	await page.getByRole('button', { name: /VAT and prices/ }).click();
	await page.getByLabel('VAT treatment').selectOption('standard');
	await expect(page.getByLabel('VAT treatment')).toHaveValue('smallBusiness');
	await expect(page.getByRole('group', { name: 'Totals' })).not.toContainText('238.00');
});
