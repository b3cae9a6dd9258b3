import { expect, takeShots, test, visibleText } from '@/__tests__/browser/support';

async function choose(page, button, text) {
	const chooser = page.waitForEvent('filechooser');
	await page.getByRole('button', { name: button }).click();
	await (
		await chooser
	).setFiles({ name: 'liste.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

const customers = (email) => `Kunde;Straße;PLZ;Gemeinde;E-Mail
Müller Bau GmbH;Hauptstraße 1;10115;Berlin;
Ayşe Şahin;Am Ufer 3;1067;Dresden;${email}
Müller Bau GmbH;Hauptstr. 1;10115;Berlin;`;

test('customers come in once their columns are matched and their faults mended', async ({
	page,
	owner,
}) => {
	await page.goto('/import?kind=customers');
	await takeShots(page, 'import-start');
	await choose(page, 'Choose a file', customers('sahin@'));
	await expect(page.getByText('Town: Choose a column for this.')).toBeVisible();
	await page.getByLabel('Gemeinde').selectOption({ label: 'Town' });
	await expect(page.getByText('Row 3 · sahin@')).toBeVisible();
	await expect(page.getByText('Row 4 repeats row 2.')).toBeVisible();
	await expect(page.getByRole('button', { name: 'Import 1 entry' })).toBeDisabled();
	await takeShots(page, 'import-faults');

	await choose(
		page,
		'Choose another file',
		customers('sahin@example.org').replace('Gemeinde', 'Ort'),
	);
	await page.getByRole('button', { name: 'Import 2 entries' }).click();
	await expect(page.getByText('Added: 2. Updated: 0. Skipped: 1.')).toBeVisible();
	await expect(page).toHaveURL(/\/customers$/);
	await expect(visibleText(page, /01067 Dresden/)).toBeVisible();
	expect((await owner.get('/customers')).items).toHaveLength(2);
});

test('an unclear price is asked about', async ({ page, owner }) => {
	await page.goto('/import?kind=items');
	await choose(page, 'Choose a file', 'Bezeichnung;Einheit;Preis\nDachrinne;pauschal;1.250');
	await page.getByLabel('Decimal mark').selectOption({ label: '1.234,56' });
	await expect(page.getByText('€1,250.00')).toBeVisible();
	await takeShots(page, 'import-items');
	await page.getByRole('button', { name: 'Import 1 entry' }).click();
	await expect(page).toHaveURL(/\/catalogue$/);
	expect((await owner.get('/items')).items).toMatchObject([{ netPrice: '1250.00', vatRate: 19 }]);
});
