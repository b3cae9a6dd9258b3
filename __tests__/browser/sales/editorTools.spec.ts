import {
	button,
	expect,
	pressAndConfirm,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { CUSTOMER, line } from '@/__tests__/support/samples';

test.use({ viewport: { width: 1440, height: 900 } });

const row = (page, position) => page.getByRole('group', { name: `Line ${position}`, exact: true });

async function openDraft(page, owner, type = 'quote') {
	const customerId = (await owner.post('/customers', CUSTOMER)).id;
	const lines = [line('1', '100.00', { text: 'Wand' }), line('2', '50.00', { text: 'Decke' })];
	const { id } = await owner.post('/docs', { type, customerId, lines });
	await page.goto(`/sales/${id}`);
	await button(page, 'Edit').click();
	return { id, stored: (pick) => expect.poll(async () => pick(await owner.get(`/docs/${id}`))) };
}

test('lines are moved, duplicated, removed, brought back and saved to the catalogue', async ({
	page,
	owner,
}) => {
	const { stored } = await openDraft(page, owner);
	const texts = () => stored((doc) => doc.lines.map(({ text }) => text));
	await row(page, 2).getByPlaceholder('Service or product').press('Alt+ArrowUp');
	await texts().toEqual(['Decke', 'Wand']);
	await row(page, 1).getByRole('button', { name: 'More details' }).click();
	await takeShots(page, 'editor-details');
	await button(page, 'Duplicate').click();
	await texts().toEqual(['Decke', 'Decke', 'Wand']);
	await row(page, 1).getByRole('button', { name: 'Remove' }).click();
	await texts().toEqual(['Decke', 'Wand']);
	await button(page, 'Undo').click();
	await texts().toEqual(['Decke', 'Decke', 'Wand']);
	await row(page, 3).getByRole('button', { name: 'More details' }).click();
	await row(page, 3).getByRole('button', { name: 'More actions' }).click();
	await button(page, 'Save to the catalogue').click();
	await button(page, 'Save').click();
	await expect
		.poll(async () => (await owner.get('/items')).items)
		.toMatchObject([{ name: 'Wand', netPrice: '100.00' }]);
});

test('prices turn gross, a text is saved and reused, and the draft has a preview', async ({
	page,
	owner,
}) => {
	const { stored } = await openDraft(page, owner);
	await page.getByRole('button', { name: 'VAT and prices' }).click();
	await page.getByLabel('Prices', { exact: true }).selectOption({ label: 'Gross prices' });
	await button(page, 'Convert the prices entered').click();
	await stored((doc) => [doc.priceMode, Number(doc.lines[1].unitPrice), doc.grossTotal]).toEqual([
		'gross',
		59.5,
		'238.00',
	]);

	await page.getByRole('button', { name: /^Texts/ }).click();
	await page.getByRole('textbox', { name: 'Opening text' }).fill('Gern bieten wir an:');
	await button(page, 'Save for reuse').click();
	await page.getByRole('textbox', { name: 'Name' }).fill('Standard');
	await button(page, 'Save').click();
	await expect(page.getByRole('dialog')).toHaveCount(0);
	await page.getByRole('textbox', { name: 'Opening text' }).fill('');
	await button(page, 'Use a saved text').click();
	await page.getByRole('button', { name: /^Standard/ }).click();
	await stored((doc) => doc.intro).toBe('Gern bieten wir an:');

	const preview = page.waitForResponse(/\/preview/);
	await button(page, 'Preview').click();
	expect((await preview).headers()['content-type']).toBe('application/pdf');
});

test('input that is discarded does not come back', async ({ page, owner }) => {
	await openDraft(page, owner);
	await row(page, 1).getByLabel('Quantity').fill('viel');
	await expect(visibleText(page, 'Incomplete, not saved')).toBeVisible();
	await button(page, 'Back').click();
	await button(page, 'Discard').click();
	await button(page, 'Edit').click();
	await expect(row(page, 1).getByLabel('Quantity')).toHaveValue('1');
});

test('a credit note is edited and finalised in the same editor', async ({ page, owner }) => {
	const { id, stored } = await openDraft(page, owner, 'invoice');
	await pressAndConfirm(page, 'Finalise');
	await stored((doc) => doc.status).toBe('finalised');
	await expect(page.getByRole('heading', { name: /^Invoice RE/ })).toBeVisible();
	await page.goto(`/sales/${(await owner.post(`/docs/${id}/credit`)).id}/edit`);
	await row(page, 2).getByLabel('Quantity').fill('1');
	await pressAndConfirm(page, 'Finalise');
	await expect(page.getByRole('heading', { name: /^Credit note RE/ })).toBeVisible();
	await stored((doc) => doc.openTotal).toBe('59.50');
});
