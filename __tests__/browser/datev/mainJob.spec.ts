import { unzipSync } from 'fflate';

import { expect, newEmail, PASSWORD, test, visibleText } from '@/__tests__/browser/support';
import { readPackage } from '@/__tests__/support/datevFiles';
import { BUSINESS } from '@/__tests__/support/samples';

import { downloadBy } from './download';

/** Buttons that lead somewhere are links, and a dialog's controls come last in the page. */
const press = (page, name) =>
	page
		.getByRole('button', { name })
		.or(page.getByRole('link', { name }))
		.filter({ visible: true })
		.last()
		.click();

async function fill(page, values) {
	for (const [name, value] of Object.entries(values)) {
		await page
			.getByRole('textbox', { name, exact: true })
			.filter({ visible: true })
			.last()
			.fill(value);
	}
}

async function signUp(page) {
	await page.goto('/');
	await press(page, 'Create account');
	await fill(page, { Name: 'Deniz Yılmaz', 'E-mail': newEmail(), Password: PASSWORD });
	await press(page, 'Create account');
	const { name, address, taxNumber, iban } = BUSINESS;
	await fill(page, { 'Company name': name, 'Tax number (Steuernummer)': taxNumber, IBAN: iban });
	await fill(page, {
		'Street and number': address.street,
		Postcode: address.postcode,
		Town: address.city,
	});
	await press(page, 'Finish setup');
	await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function sendQuote(page) {
	await page.goto('/sales');
	await page.getByRole('tab', { name: 'Quotes' }).click();
	await press(page, 'New quote');
	await page.getByRole('button', { name: /^Customer/ }).click();
	await press(page, 'New customer');
	await fill(page, {
		Name: 'Familie Şahin',
		'Street and number': 'Lindenweg 12',
		Postcode: '01067',
		Town: 'Dresden',
	});
	await press(page, /^Save$/);
	await expect(page.getByRole('dialog')).toHaveCount(0);
	await page.getByPlaceholder('Service or product').fill('Treppenhaus streichen');
	await page.getByLabel('Quantity').fill('2');
	await page.getByLabel('Unit price').fill('100');
	await press(page, /^Send$/);
	await press(page, /^Mark as sent$/);
}

async function billAndCollect(page) {
	await press(page, 'Mark as accepted');
	await press(page, /^Accept$/);
	await press(page, 'Create invoice');
	await press(page, /^Finalise$/);
	await page.getByRole('dialog').getByRole('button', { name: 'Finalise' }).click();
	await press(page, 'Record payment');
	await press(page, /^Save$/);
	await expect(visibleText(page, 'Payment recorded').first()).toBeVisible();
}

test('a job is typed once, from sign-up to the DATEV file', async ({ page }) => {
	await signUp(page);
	await sendQuote(page);
	await billAndCollect(page);

	await page.goto('/taxes');
	await press(page, /DATEV/);
	await page.getByLabel('Consultant number').fill('1001');
	await page.getByLabel('Client number').fill('1');
	await page.getByRole('radio', { name: 'SKR03' }).click();
	await press(page, /^Save$/);
	const { rows, files } = readPackage(await downloadBy(page, 'Create package'));

	const number = rows[0].field(11);
	expect(number).toMatch(/\d{4}-1$/);
	expect(rows.map((row) => [row.short, row.field(11), row.field(14)])).toEqual([
		['238,00 S 10001 8400', number, 'Rechnung Familie Sahin'],
		['238,00 S 1200 10001', number, 'Zahlung Familie Sahin'],
	]);
	expect(Object.keys(unzipSync(files['Belege_1.zip']))).toEqual([
		'document.xml',
		`0001_${number}.pdf`,
	]);
});
