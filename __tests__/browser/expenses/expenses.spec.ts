import { expect, takeShots, test, visibleText } from '@/__tests__/browser/support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('an expense is typed, paid in part, corrected and listed', async ({ page, owner }) => {
	await page.goto('/expenses');
	await button(page, 'New expense').click();
	await button(page, 'Book').click();
	await expect(visibleText(page, 'Check the marked fields.')).toBeVisible();
	await page.getByLabel('Supplier', { exact: true }).fill('Baustoffe Kern GmbH');
	await page.getByLabel('Category').selectOption('goods');
	await page.getByLabel('Gross amount').fill('595,00');
	await page.getByRole('radio', { name: 'Still open' }).click();
	await takeShots(page, 'new');
	await button(page, 'Book').click();

	await expect(visibleText(page, 'This expense has no file.')).toBeVisible();
	await button(page, 'Record a payment').click();
	await page.getByLabel('Amount', { exact: true }).fill('95');
	await button(page, 'Save').click();
	await expect(visibleText(page, '€500.00')).toBeVisible();

	await button(page, 'Correct the booking').click();
	await page.getByLabel('Gross amount').fill('714');
	await button(page, 'Book').click();
	await expect(visibleText(page, '€619.00')).toBeVisible();
	await takeShots(page, 'open');
	expect((await owner.get('/documents')).items).toMatchObject([{ gross: '714.00', vat: '114.00' }]);

	await button(page, 'Back').click();
	await expect(visibleText(page, 'Booked, unpaid')).toBeVisible();
	await takeShots(page, 'expenses');
	await page.goto('/taxes/records');
	await expect(visibleText(page, '-€714.00')).toBeVisible();
	await takeShots(page, 'records');
});

test('a private withdrawal is entered and undone', async ({ page, owner }) => {
	await page.goto('/expenses');
	await page.getByRole('tab', { name: 'Money movements' }).click();
	await button(page, 'New money movement').click();
	await page.getByLabel('Amount').fill('1000');
	await button(page, 'Save').click();
	await expect(visibleText(page, '-€1,000.00')).toBeVisible();
	await takeShots(page, 'movements');
	await button(page, 'Undo').click();
	await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
	await expect(visibleText(page, 'No money movements yet')).toBeVisible();
	expect((await owner.get('/movements')).items).toEqual([]);
});
