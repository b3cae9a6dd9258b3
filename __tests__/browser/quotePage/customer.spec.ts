import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

import { expect, signUp, takeShots, test } from '@/__tests__/browser/support';
import { PAINTERS_QUOTE } from '@/__tests__/support/letters';
import { BUSINESS, CUSTOMER } from '@/__tests__/support/samples';

const LOGO =
	'<svg xmlns="http://www.w3.org/2000/svg" width="160" height="120"><circle cx="80" cy="60" r="50" fill="#e07a1f"/></svg>';

async function sendQuote(request) {
	const owner = await signUp(request);
	await owner.put('/business', BUSINESS);
	const logoKey = await owner.upload(
		'logo.png',
		'image/png',
		await sharp(Buffer.from(LOGO)).png().toBuffer(),
	);
	await owner.put('/business', { ...BUSINESS, logoKey, accentColor: '#2f7d6b' });
	const customer = await owner.post('/customers', {
		...CUSTOMER,
		name: 'Anna Kowalczyk',
		kind: 'b2c',
	});
	const { id } = await owner.post('/docs', {
		...PAINTERS_QUOTE,
		type: 'quote',
		customerId: customer.id,
	});
	const { link } = await owner.post(`/docs/${id}/send`, { via: 'manual' });
	return { link, status: async () => (await owner.get(`/docs/${id}`)).status };
}

async function chooseAndSign(page) {
	await page.getByRole('radio', { name: /Silikatfarbe/ }).check();
	await page.getByRole('checkbox', { name: /Türen/ }).check();
	await page.getByLabel('Ihr Vor- und Nachname').fill('Anna Kowalczyk');
}

const order = (page) => page.getByRole('button', { name: 'Zahlungspflichtig bestellen' }).click();

test('a consumer chooses, sees the total follow, orders and withdraws', async ({
	page,
	request,
}) => {
	const { link, status } = await sendQuote(request);
	const complaints = [];
	page.on(
		'console',
		(message) => /Content Security/i.test(message.text()) && complaints.push(message.text()),
	);
	await page.goto(link);
	await expect(page.getByRole('status')).toContainText('1.812,99');
	await takeShots(page, 'quote-top');
	await chooseAndSign(page);
	await expect(page.getByRole('status')).toContainText('2.520,82');
	await expect(page.locator('#summary')).toContainText('402,48');
	await takeShots(page, 'quote-answer');
	expect(complaints).toEqual([]);
	expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

	await page.getByLabel('Ihr Vor- und Nachname').press('Enter');
	await page.waitForURL(/#answer$/);
	expect(await status()).toBe('sent');
	await order(page);
	await expect(page.getByText('Vielen Dank für Ihren Auftrag.')).toBeInViewport();
	expect(await status()).toBe('accepted');
	await takeShots(page, 'quote-ordered');
	const download = page.waitForEvent('download');
	await page.getByRole('link', { name: 'Auftragsbestätigung herunterladen' }).click();
	expect((await download).suggestedFilename()).toMatch(/^Auftragsbestaetigung_AN.*\.pdf$/);

	await page.getByRole('link', { name: 'Vertrag widerrufen' }).click();
	await takeShots(page, 'quote-withdraw');
	await page.getByRole('button', { name: 'Widerruf bestätigen' }).click();
	await expect(page.getByText('Der Widerruf ist eingegangen.')).toBeVisible();
	expect(await status()).toBe('withdrawn');
});

test.describe('without JavaScript', () => {
	test.use({ javaScriptEnabled: false });

	test('the new total is shown before the order is taken', async ({ page, request }) => {
		const { link, status } = await sendQuote(request);
		await page.goto(link);
		await chooseAndSign(page);
		await order(page);
		await expect(page.getByText('Die Summe hat sich')).toBeInViewport();
		await expect(page.locator('#summary')).toContainText('2.520,82');
		expect(await status()).toBe('sent');
		await order(page);
		await expect(page.getByText('Vielen Dank für Ihren Auftrag.')).toBeVisible();
	});
});
