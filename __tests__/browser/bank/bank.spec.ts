import { expect, takeShots, test, visibleText } from '@/__tests__/browser/support';
import { CUSTOMER } from '@/__tests__/support/samples';
import { csvOf } from '@/__tests__/support/statements';
import { berlinDay } from '@/domain/days';

const date = berlinDay(new Date());

async function issue(owner, name, unitPrice) {
	const customer = await owner.post('/customers', { ...CUSTOMER, name });
	const lines = [{ text: 'Streichen', qty: '2', unitPrice, vatRate: 19 }];
	const { id } = await owner.post('/docs', { type: 'invoice', customerId: customer.id, lines });
	return owner.post(`/docs/${id}/finalise`);
}

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });

async function importStatement(page, content) {
	const chooser = page.waitForEvent('filechooser');
	await button(page, 'Import statement').click();
	await (
		await chooser
	).setFiles({ name: 'umsaetze.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('check 7: an imported payment is suggested, confirmed and pays its invoice', async ({
	page,
	owner,
}) => {
	const { id, number } = await issue(owner, 'Erika Mustermann', '100.00');
	await page.goto('/bank');
	await expect(visibleText(page, 'No transactions yet')).toBeVisible();
	await takeShots(page, 'bank-empty');
	await importStatement(
		page,
		csvOf([
			{ date, amount: '-9.90', purpose: 'Kontoführung' },
			{
				date,
				amount: '-1286.40',
				name: 'Farben- und Lackgroßhandel Schmidt-Hohenstein GmbH & Co. KG',
				purpose:
					'Kd-Nr. 40021 Rechnung 88213 vom 12.12. abzüglich Gutschrift 5521, Lieferung Baustelle Lindenstraße',
			},
			{
				date,
				amount: '238.00',
				name: 'Erika Mustermann',
				purpose: `Rechnung ${number}, vielen Dank`,
			},
		]),
	);
	await expect(visibleText(page, 'New transactions: 3.')).toBeVisible();
	await takeShots(page, 'bank-list');
	await visibleText(page, `Suggested: ${number}`).click();
	await expect(visibleText(page, 'Amount and number fit')).toBeVisible();
	await takeShots(page, 'bank-suggestion');
	await page.getByRole('button', { name: 'Confirm', exact: true }).click();

	await expect(visibleText(page, 'To match (2)')).toBeVisible();
	await page.getByRole('radio', { name: 'All' }).click();
	await expect(visibleText(page, `Matched: ${number}`)).toBeVisible();
	expect(await owner.get(`/docs/${id}`)).toMatchObject({ status: 'paid', paidTotal: '238.00' });
	expect((await owner.get('/bank/tx')).items[0].matchStatus).toBe('matched');

	await visibleText(page, `Matched: ${number}`).click();
	await takeShots(page, 'bank-matched');
	await button(page, 'Undo').click();
	await expect(visibleText(page, 'Amount and number fit')).toBeVisible();
	expect((await owner.get(`/docs/${id}`)).openTotal).toBe('238.00');
	await page.keyboard.press('Escape');
	await button(page, `Confirm the match with ${number}`).click();
	await expect(visibleText(page, `Matched: ${number}`)).toBeVisible();
});

test('a payment is split by hand, a fee is booked and the rest is ignored', async ({
	page,
	owner,
}) => {
	const first = await issue(owner, 'Praxis Roth', '100.00');
	const second = await issue(owner, 'Kanzlei Weber', '50.00');
	await page.goto('/bank');
	await importStatement(page, 'Name;Ort\nRoth;Köln');
	await expect(page.getByRole('alert')).toContainText('no row names the columns');
	const rows = [
		`${date};Hausverwaltung;Objekte;300,00`,
		`${date};Sparkasse;Entgelt;-9,90`,
		`${date};Tagesgeld;Umbuchung;-50`,
	];
	await importStatement(page, ['Datum;Name;Verwendungszweck;Betrag', ...rows].join('\n'));
	await page.getByRole('dialog').getByRole('button', { name: 'Import statement' }).click();

	await visibleText(page, 'Hausverwaltung').click();
	await button(page, 'Assign or split').click();
	await visibleText(page, 'Praxis Roth').click();
	await button(page, 'Add').click();
	await visibleText(page, 'Kanzlei Weber').click();
	const share = page.getByRole('textbox', { name: 'Kanzlei Weber' });
	await expect(share).toHaveValue('62.00');
	await share.fill('70');
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toContainText('300.00');
	await takeShots(page, 'bank-split');
	await share.fill('62');
	await button(page, 'Save').click();
	await expect(visibleText(page, 'To match (2)')).toBeVisible();
	expect((await owner.get(`/docs/${first.id}`)).status).toBe('paid');
	expect((await owner.get(`/docs/${second.id}`)).openTotal).toBe('57.00');

	await visibleText(page, 'Sparkasse').click();
	await button(page, 'No document').click();
	await button(page, /Bank fee/).click();
	await expect(visibleText(page, 'To match (1)')).toBeVisible();
	await visibleText(page, 'Tagesgeld').click();
	await button(page, 'Ignore').click();
	await expect(visibleText(page, 'Everything is matched')).toBeVisible();

	await page.getByRole('link', { name: 'Accounts' }).click();
	await expect(visibleText(page, 'FINTS_PRODUCT_ID')).toBeVisible();
	await takeShots(page, 'bank-accounts');
});
