import {
	button,
	expect,
	pressAndConfirm,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { CUSTOMER, line } from '@/__tests__/support/samples';

const lineText = (page) => page.getByPlaceholder('Service or product').last();

async function startInvoice(page, owner, customer = {}) {
	const { id } = await owner.post('/customers', { ...CUSTOMER, ...customer });
	await page.goto(`/sales/new?type=invoice&customerId=${id}`);
	await lineText(page).fill('Beratung');
	await page.getByLabel('Unit price').fill('1.234,56');
}

test('acceptance 2 and 3: a catalogue item is billed, numbered and then locked', async ({
	page,
	owner,
}) => {
	await owner.post('/customers', CUSTOMER);
	await owner.post('/items', { name: 'Wartung', unit: 'Std.', netPrice: '100.00', vatRate: 19 });
	for (const number of [1, 2]) {
		await page.goto('/sales');
		await page.getByRole('button', { name: 'New invoice' }).first().click();
		await page.getByRole('button', { name: /^Customer/ }).click();
		await page.getByRole('button', { name: CUSTOMER.name }).last().click();
		await lineText(page).pressSequentially('wart');
		await expect(page.getByRole('option', { name: /Wartung/ })).toBeVisible();
		if (number === 1) await takeShots(page, 'editor-suggestions');
		await page.getByRole('option', { name: /Wartung/ }).click();
		await page.getByLabel('Quantity').fill('2');
		for (const amount of ['€200.00', '€38.00', '€238.00'])
			await expect(visibleText(page, amount).first()).toBeVisible();
		await pressAndConfirm(page, 'Finalise');
		await expect(
			page.getByRole('heading', { name: new RegExp(`^Invoice RE\\d{4}-${number}$`) }),
		).toBeVisible();
	}
	const path = new URL(page.url()).pathname;
	await page.goto(`${path}/edit`);
	await expect(page).toHaveURL(path);
	await expect(button(page, 'Record payment')).toBeVisible();
	await expect(button(page, 'Edit')).toHaveCount(0);
});

test('acceptance 4: an XRechnung without a buyer reference is blocked at that field', async ({
	page,
	owner,
}) => {
	await startInvoice(page, owner, { kind: 'public' });
	await button(page, 'Finalise').click();
	await expect(visibleText(page, /Buyer reference.*required/s).first()).toBeVisible();
	await expect(page.getByRole('textbox', { name: /Buyer reference/ })).toHaveAttribute(
		'aria-invalid',
		'true',
	);
	await takeShots(page, 'editor-blocked');
	expect((await owner.get('/business')).hasIssued).toBe(false);
});

test('a draft saves itself, and a reload loses not even what cannot be saved', async ({
	page,
	owner,
}) => {
	await startInvoice(page, owner);
	await expect(visibleText(page, 'Draft saved')).toBeVisible();
	expect((await owner.get('/docs')).items).toMatchObject([
		{ status: 'draft', netTotal: '1234.56' },
	]);
	await page.getByLabel('Quantity').fill('zwei');
	await expect(visibleText(page, /Enter a number/).first()).toBeVisible();
	await page.reload();
	await expect(page.getByLabel('Quantity')).toHaveValue('zwei');
});

test('two people on one draft: the second is asked, and neither loses input', async ({
	page,
	owner,
}) => {
	await startInvoice(page, owner);
	await expect(visibleText(page, 'Draft saved')).toBeVisible();
	const [{ id }] = (await owner.get('/docs')).items;
	await owner.patch(`/docs/${id}`, { lines: [line('7', '1.00')] });
	await page.getByLabel('Quantity').fill('3');
	await expect(visibleText(page, 'changed elsewhere')).toBeVisible();
	await takeShots(page, 'editor-conflict');
	expect((await owner.get(`/docs/${id}`)).netTotal).toBe('7.00');
	await button(page, 'Save my version').click();
	await expect.poll(async () => (await owner.get(`/docs/${id}`)).netTotal).toBe('3703.68');
});

test('a draft written offline reaches the server afterwards', async ({ page, context, owner }) => {
	await startInvoice(page, owner);
	await expect(visibleText(page, 'Draft saved')).toBeVisible();
	await context.setOffline(true);
	await page.getByLabel('Quantity').fill('2');
	await expect(visibleText(page, 'Saved on this device')).toBeVisible();
	await expect(button(page, 'Finalise')).toBeDisabled();
	await context.setOffline(false);
	await expect
		.poll(async () => (await owner.get('/docs')).items)
		.toMatchObject([{ netTotal: '2469.12' }]);
});

test("a line's units and details can be used on a small phone", async ({ page, owner }) => {
	await page.setViewportSize({ width: 360, height: 560 });
	await startInvoice(page, owner);
	await page.getByRole('combobox', { name: 'Unit' }).click();
	await expect(page.getByRole('option', { name: 'Monat' })).toBeInViewport();
	await page.getByRole('option', { name: 'Monat' }).click();
	await button(page, 'More details').click();
	expect((await page.getByLabel('Labour share').boundingBox()).width).toBeGreaterThan(100);
});
