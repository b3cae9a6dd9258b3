import { expect, takeShots, test, visibleText } from '@/__tests__/browser/support';
import { ADVISER, readPackage } from '@/__tests__/support/datevFiles';
import { CUSTOMER, line } from '@/__tests__/support/samples';
import { addMonths, berlinDay, startOfMonth } from '@/domain/days';

import { downloadBy } from './download';

const LAST_MONTH = addMonths(startOfMonth(berlinDay(new Date())), -1);

async function fillBooks(owner) {
	const customer = await owner.post('/customers', CUSTOMER);
	const content = { customerId: customer.id, issueDate: LAST_MONTH, lines: [line('2', '100.00')] };
	const { id } = await owner.post('/docs', { type: 'invoice', ...content });
	await owner.post(`/docs/${id}/finalise`);
	await owner.post(`/docs/${id}/payments`, { date: LAST_MONTH, amount: '238.00' });
	const amounts = [{ vatRate: 19, gross: '59.50' }];
	await owner.post('/expenses', {
		supplier: 'Tankstelle Süd',
		docDate: LAST_MONTH,
		category: 'fuel',
		amounts,
	});
	return id;
}

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });

test('sets up, previews, exports, downloads again and withdraws', async ({ page, owner }) => {
	const invoiceId = await fillBooks(owner);
	await page.goto('/taxes/export');
	await page.getByLabel('Consultant number').fill('999');
	await page.getByLabel('Client number').fill('42');
	await button(page, 'Save').click();
	await expect(visibleText(page, 'The consultant number lies between')).toBeVisible();
	await takeShots(page, 'datev-setup');
	await page.getByLabel('Consultant number').fill('29098');
	await page.getByRole('radio', { name: 'SKR04' }).click();
	await button(page, 'Save').click();

	await expect(visibleText(page, '3 bookings')).toBeVisible();
	await expect(visibleText(page, 'Document missing: Tankstelle Süd')).toBeVisible();
	await takeShots(page, 'datev-export');
	await visibleText(page, 'Preview').click();
	await expect(visibleText(page, '10001 Müller Bau GmbH to 4400 Erlöse 19 %')).toBeVisible();
	await takeShots(page, 'datev-rows');
	await page.getByRole('tab', { name: 'Balances' }).click();
	await takeShots(page, 'datev-balances');
	await visibleText(page, '1800 Bank').click();
	await expect(visibleText(page, 'Rechnung Müller Bau GmbH')).toBeHidden();
	await visibleText(page, 'Zahlung Müller Bau GmbH').click();
	await expect(page).toHaveURL(new RegExp(`${invoiceId}$`));

	await page.goto('/taxes/export');
	const bytes = await downloadBy(page, 'Create package');
	expect(readPackage(bytes).short).toEqual([
		'238,00 S 10001 4400',
		'238,00 S 1800 10001',
		'59,50 H 70001 6530 9',
	]);
	await expect(visibleText(page, 'There is nothing to hand over')).toBeVisible();
	await button(page, /^Up to/).click();
	await takeShots(page, 'datev-actions');
	expect(await downloadBy(page, 'Download')).toEqual(bytes);

	await button(page, /^Up to/).click();
	await button(page, 'Withdraw').click();
	await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
	await expect(visibleText(page, 'Withdrawn')).toBeVisible();
	await expect(button(page, 'Create package')).toBeEnabled();
	await takeShots(page, 'datev-log');
});

test("takes the adviser's own settings, accounts and numbers", async ({ page, owner }) => {
	await fillBooks(owner);
	await owner.put('/adviser', ADVISER);
	await page.goto('/taxes/adviser');
	await page.getByRole('radio', { name: 'Payments only' }).click();
	await button(page, 'Save').click();
	await expect(visibleText(page, 'needs cash accounting')).toBeVisible();
	await takeShots(page, 'datev-adviser');
	await page.getByRole('radio', { name: 'Invoices and payments' }).click();
	await page.getByRole('switch', { name: 'Include bank payments' }).click();
	await button(page, 'Save').click();
	await expect(visibleText(page, 'Saved.')).toBeVisible();
	expect((await downloadBy(page, 'Question sheet')).subarray(0, 4).toString()).toBe('%PDF');

	await visibleText(page, "Enter your adviser's own accounts").click();
	await button(page, /^Erlöse 19 %/).click();
	const dialog = page.getByRole('dialog');
	await dialog.getByLabel('Account', { exact: true }).fill('8300');
	await dialog.getByRole('button', { name: 'Save' }).click();
	await expect(visibleText(page, 'would calculate the tax differently')).toBeVisible();
	await takeShots(page, 'datev-account');
	await dialog.getByLabel('Account', { exact: true }).fill('8401');
	await dialog.getByRole('button', { name: 'Save' }).click();
	await expect(button(page, /^Erlöse 19 %.*8401/)).toBeVisible();
	await takeShots(page, 'datev-accounts');

	await page.goto('/taxes/adviser/partners');
	await button(page, /^Müller Bau GmbH/).click();
	await dialog.getByLabel('Account', { exact: true }).fill('12345');
	await dialog.getByRole('button', { name: 'Save' }).click();
	await expect(button(page, /12345/)).toBeVisible();
	await takeShots(page, 'datev-partners');

	await page.goto('/taxes/export');
	const { short } = readPackage(await downloadBy(page, 'Create package'));
	expect(short).toEqual(['238,00 S 12345 8401', '59,50 H 70001 4530 9']);
});
