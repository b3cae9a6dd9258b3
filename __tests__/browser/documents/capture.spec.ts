import {
	addMember,
	expect,
	signInAs,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { invoiceXml, LETTER, pdfOf, photoOf, RECEIPT } from '@/__tests__/support/papers';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function choose(page, name, mimeType, buffer, way = 'Choose a file') {
	const chooser = page.waitForEvent('filechooser');
	await button(page, way).click();
	await (await chooser).setFiles({ name, mimeType, buffer });
}

async function capture(page, ...file) {
	await page.goto('/capture');
	await choose(page, ...file);
}

test('8: with the camera denied, Capture explains and the file picker works', async ({
	page,
	context,
	owner,
}) => {
	// Granting nothing denies everything.
	await context.grantPermissions([]);
	await page.goto('/capture');
	await expect(visibleText(page, 'The camera is blocked')).toBeVisible();
	await button(page, 'Open settings').click();
	await expect(visibleText(page, 'allow the camera there')).toBeVisible();
	await takeShots(page, 'capture-denied');
	await choose(page, 'rechnung.xml', 'text/xml', Buffer.from(invoiceXml()));
	await expect(visibleText(page, 'Gerüstmiete')).toBeVisible();
	await takeShots(page, 'xml');
	expect((await owner.get('/documents')).items).toMatchObject([{ supplier: 'Müller & Söhne KG' }]);
});

test('9: a photo of a receipt is read, reviewed and booked', async ({ page, owner }) => {
	await capture(page, 'bon.jpg', 'image/jpeg', photoOf(RECEIPT), 'From photos');
	await expect(page.getByLabel('Supplier', { exact: true })).toHaveValue(
		'Farbenhaus Lindner GmbH',
		{ timeout: 60_000 },
	);
	await expect(page.getByLabel('Document date')).toHaveValue('2027-01-04');
	await expect(page.getByLabel('Gross amount').first()).toHaveValue('47.60');
	await expect(page.getByLabel('Gross amount').last()).toHaveValue('2.14');
	await takeShots(page, 'review');
	await page.getByLabel('Category').selectOption('goods');
	await button(page, 'Book').click();
	await expect(button(page, 'Correct the booking')).toBeVisible();
	await takeShots(page, 'booked');
	expect((await owner.get('/documents')).items).toMatchObject([
		{ status: 'booked', kind: 'receipt', gross: '49.74', vat: '7.74', openTotal: '0.00' },
	]);

	await capture(page, 'again.jpg', 'image/jpeg', photoOf(RECEIPT));
	await expect(page.getByLabel('Category')).toHaveValue('goods', { timeout: 60_000 });
	await expect(visibleText(page, 'seems to be booked already')).toBeVisible();
});

test('10: a letter is explained in Turkish', async ({ page, owner: _ }) => {
	await capture(page, 'bescheid.pdf', 'application/pdf', await pdfOf(LETTER));
	await page.getByLabel('Language of the explanation').selectOption('tr');
	await expect(
		visibleText(page, /Gönderen: Finanzamt München.*vergi ihbarnamesi.*1\.284,50/),
	).toBeVisible();
	await expect(visibleText(page, '8 Şubat 2027 tarihine kadar ödeyin.')).toBeVisible();
	await expect(
		visibleText(page, 'Bitte zahlen Sie den Betrag spätestens am 08.02.2027.'),
	).toBeVisible();
	await expect(visibleText(page, 'vergi danışmanlığı değildir')).toBeVisible();
	await expect(visibleText(page, 'freelancer-office install-model')).toBeVisible();
	await takeShots(page, 'letter');
	await page.getByLabel('Language of the explanation').selectOption('ar');
	await expect(visibleText(page, 'المرسِل')).toHaveAttribute('dir', 'rtl');
	await page.goto('/');
	await takeShots(page, 'home');
	await visibleText(page, '1 document awaits review').click();
	await visibleText(page, 'Finanzamt München').click();
	await button(page, 'File without booking').click();
	await expect(visibleText(page, /^Filed$/)).toBeVisible();
});

test('the camera takes a photo; an unreadable one offers retry and entry by hand', async ({
	page,
	context,
	owner: _,
}) => {
	await context.grantPermissions(['camera']);
	await page.goto('/capture');
	await button(page, 'Take a photo').click();
	await expect(button(page, 'Shoot')).toBeEnabled();
	await takeShots(page, 'camera');
	await button(page, 'Shoot').click();
	await expect(page).toHaveURL(/\/documents\//);

	await capture(page, 'scan.pdf', 'application/pdf', (await pdfOf(LETTER)).subarray(0, 500));
	await expect(visibleText(page, 'damaged or incomplete')).toBeVisible({ timeout: 60_000 });
	await expect(button(page, 'Try again')).toBeVisible();
	await expect(button(page, 'Book')).toBeVisible();
	await takeShots(page, 'failed');
	await page.goto('/documents');
	await takeShots(page, 'list');
});

test('a foreign currency asks for the euro amount', async ({ page, owner: _ }) => {
	await capture(page, 'invoice.xml', 'text/xml', Buffer.from(invoiceXml({ currency: 'GBP' })));
	await expect(visibleText(page, /£595\.00\. Enter the amount in euros/)).toBeVisible();
	await expect(page.getByLabel('Gross amount')).toHaveValue('');
});

test('a capture waits on the device while the server is out of reach', async ({
	page,
	context,
	owner,
}) => {
	await page.goto('/capture');
	await expect(button(page, 'Choose a file')).toBeVisible();
	await context.setOffline(true);
	await choose(page, 'bescheid.pdf', 'application/pdf', await pdfOf(LETTER));
	await expect(visibleText(page, 'Kept on this device').first()).toBeVisible();
	await context.setOffline(false);
	await expect
		.poll(async () => (await owner.get('/documents')).items)
		.toMatchObject([{ status: 'review' }]);
});

test('a field employee reads the explanation and cannot book', async ({ page, request, owner }) => {
	await signInAs(page, await addMember(request, owner, 'field'));
	await capture(page, 'rechnung.xml', 'text/xml', Buffer.from(invoiceXml()));
	await expect(visibleText(page, 'It is an invoice.')).toBeVisible();
	await expect(visibleText(page, 'The office will check')).toBeVisible();
	await expect(button(page, 'Book')).toHaveCount(0);
});
