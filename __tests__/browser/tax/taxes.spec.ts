import { readFileSync } from 'node:fs';

import { expect, takeShots, test, visibleText } from '@/__tests__/browser/support';
import { BUSINESS, CUSTOMER, line } from '@/__tests__/support/samples';

const YEAR = new Date().getFullYear() - 1;
const TICKET = 'et0917abcd1234efgh5678ijkl90mnop';

async function sell(owner, day, net) {
	const customer = await owner.post('/customers', CUSTOMER);
	const draft = { type: 'invoice', customerId: customer.id, issueDate: day, serviceDate: day };
	const { id } = await owner.post('/docs', { ...draft, lines: [line('1', net)] });
	const invoice = await owner.post(`/docs/${id}/finalise`);
	await owner.post(`/docs/${id}/payments`, { date: day, amount: invoice.grossTotal });
	return invoice;
}

const buy = (owner, day, category, gross) =>
	owner.post('/expenses', {
		...{ supplier: 'Farben Huber', docDate: day, category, paid: { date: day } },
		amounts: [{ vatRate: 19, gross }],
	});

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function downloaded(page, name) {
	const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
	return readFileSync(await download.path(), 'latin1');
}

test('a VAT return is checked, filed with its ticket, and corrected', async ({ page, owner }) => {
	const invoice = await sell(owner, `${YEAR}-11-10`, '1000.99');
	await buy(owner, `${YEAR}-11-12`, 'goods', '119.00');
	await page.goto(`/taxes/vat/${YEAR}-Q4`);
	await expect(visibleText(page, '€171.00')).toBeVisible();
	await expect(visibleText(page, /differs by €0\.19/)).toBeVisible();
	await takeShots(page, 'vat-open');

	await page.getByRole('link', { name: /Sales at 19/ }).click();
	await expect(page.getByRole('link', { name: new RegExp(invoice.number) })).toHaveAttribute(
		'href',
		`/sales/${invoice.id}`,
	);
	await takeShots(page, 'vat-entries');
	await page.goBack();

	await press(page, 'Check');
	await expect(visibleText(page, "This app's checks, not ELSTER's")).toBeVisible();
	expect(await downloaded(page, 'XML file')).toContain('<Kz83>171.00</Kz83>');
	await takeShots(page, 'vat-checked');
	await expect(page.getByRole('heading', { name: 'Filed' })).toHaveCount(0);
	await press(page, 'Enter the transfer ticket');
	await press(page, 'Save as filed');
	await expect(visibleText(page, 'This is required.')).toBeVisible();
	await page.getByRole('textbox', { name: 'Transfer ticket' }).fill(TICKET);
	await takeShots(page, 'vat-ticket');
	await press(page, 'Save as filed');
	await expect(page.getByRole('heading', { name: 'Filed' })).toBeVisible();

	await buy(owner, `${YEAR}-12-01`, 'fuel', '59.50');
	await page.reload();
	await expect(visibleText(page, 'Changed after filing')).toBeVisible();
	await takeShots(page, 'vat-changed');
	await press(page, 'Make a corrected return');
	await press(page, 'Check');
	expect(await downloaded(page, 'XML file')).toMatch(/<Kz10>1<.*<Kz83>161.50</s);
});

test('Home shows the next deadline, but none to a small business', async ({ page, owner }) => {
	await page.goto('/');
	await expect(page.getByRole('link', { name: /Next tax deadline/ })).toBeVisible();
	await takeShots(page, 'tax-home');

	await page.goto('/taxes/vat');
	await press(page, 'Tax settings');
	await page.getByRole('switch', { name: /Permanent extension/ }).click();
	await takeShots(page, 'tax-settings');
	await press(page, 'Save');
	await expect(visibleText(page, /Due on \d\d\/(02|05|08|11)\//).first()).toBeVisible();
	await takeShots(page, 'vat-year');

	await owner.put('/business', { ...BUSINESS, smallBusiness: true, regimeFrom: `${YEAR}-01-01` });
	await Promise.all([page.waitForResponse('**/tax/deadline'), page.goto('/')]);
	await expect(page.getByRole('link', { name: 'Customers' })).toBeVisible();
	await expect(visibleText(page, 'Next tax deadline')).toHaveCount(0);
});

test('the profit statement shows lines and months, and downloads', async ({ page, owner }) => {
	await sell(owner, `${YEAR}-03-10`, '5000.00');
	await sell(owner, `${YEAR}-09-10`, '3000.00');
	await buy(owner, `${YEAR}-03-12`, 'goods', '1190.00');
	await buy(owner, `${YEAR}-06-12`, 'entertainment', '119.00');
	await page.goto('/taxes/profit');
	await expect(visibleText(page, /No payment is recorded/)).toBeVisible();
	await press(page, 'Earlier');
	// 9,520 received, less 1,190 and the meal's 70 + 19.
	await expect(visibleText(page, '€8,241.00').first()).toBeVisible();
	await expect(page.getByRole('link', { name: /Goods and materials.*Line 27/ })).toBeVisible();
	await expect(visibleText(page, 'Mar').first()).toBeVisible();
	await takeShots(page, 'profit');
	expect(await downloaded(page, 'CSV')).toContain('97;219;Gewinn oder Verlust;8241,00');
	expect(await downloaded(page, 'PDF')).toMatch(/^%PDF/);
	await takeShots(page, 'profit-end');
});
