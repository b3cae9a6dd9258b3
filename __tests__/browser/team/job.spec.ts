import { expect, takeShots, test, visibleText } from '@/__tests__/browser/support';
import { CUSTOMER, line } from '@/__tests__/support/samples';

test('an accepted quote becomes an assignment, whose hours reach one invoice', async ({
	page,
	owner,
}) => {
	const customerId = (await owner.post('/customers', CUSTOMER)).id;
	const lines = [line('1', '100.00')];
	const quote = await owner.post('/docs', { type: 'quote', customerId, title: 'Fassade', lines });
	await owner.post(`/docs/${quote.id}/send`, { via: 'manual' });
	await owner.post(`/docs/${quote.id}/accept`);

	await page.goto(`/schedule/new?quoteId=${quote.id}`);
	await expect(page.getByLabel('Site address')).toHaveValue('Hauptstraße 1, 10115 Berlin');
	await page.getByRole('button', { name: 'Save' }).click();
	await expect(page.getByRole('heading', { name: 'Fassade' })).toBeVisible();
	const [job] = (await owner.get('/assignments')).items;
	expect(job).toMatchObject({ customerId, quoteId: quote.id });

	await page.goto('/time');
	await page.getByRole('button', { name: 'Add time' }).click();
	const dialog = page.getByRole('dialog');
	await dialog.getByLabel('Start', { exact: true }).fill('08:00');
	await dialog.getByLabel('End', { exact: true }).fill('11:30');
	await dialog.getByLabel('Assignment').selectOption({ label: 'Fassade · Müller Bau GmbH' });
	await page.getByRole('button', { name: 'Save' }).click();
	await expect(visibleText(page, '3:30 h')).toBeVisible();

	await page.goto(`/sales/new?type=invoice&customerId=${customerId}`);
	const addHours = page.getByRole('button', { name: 'Add logged hours' });
	await addHours.click();
	await page.getByLabel('Price per hour').fill('58');
	await takeShots(page, 'bill');
	await dialog.getByRole('button', { name: 'Add', exact: true }).click();
	await expect(visibleText(page, '€241.57').first()).toBeVisible();
	await expect(addHours).toHaveCount(0);
	await page.reload();
	await expect(visibleText(page, '€241.57').first()).toBeVisible();
	await takeShots(page, 'billed');
	expect((await owner.get('/docs?type=invoice')).items).toMatchObject([{ netTotal: '203.00' }]);
	expect((await owner.get(`/customers/${customerId}/hours`)).items).toEqual([]);
});
