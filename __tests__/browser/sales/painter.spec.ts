import {
	button,
	expect,
	pressAndConfirm,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { BUSINESS, CUSTOMER } from '@/__tests__/support/samples';

test.use({ viewport: { width: 1440, height: 900 } });

const row = (page, position) => page.getByRole('group', { name: `Line ${position}`, exact: true });
const shows = async (page, ...texts) => {
	for (const text of texts) await expect(visibleText(page, text).first()).toBeVisible();
};

/** Types each cell and presses Enter, which leads to the next one and then to a new line. */
async function typeCells(page, ...cells) {
	for (const cell of cells) {
		await page.keyboard.type(cell);
		await page.keyboard.press('Enter');
	}
}

async function setDetails(page, position, labour, role?) {
	const line = row(page, position);
	await line.getByRole('button', { name: 'More details' }).click();
	await line.getByLabel('Labour share').fill(labour);
	if (role) await line.getByRole('radio', { name: role }).click();
	await line.getByRole('button', { name: 'More details' }).click();
}

async function writeQuote(page, customerId) {
	await page.goto(`/sales/new?type=quote&customerId=${customerId}`);
	await page.getByPlaceholder('Service or product').click();
	await typeCells(
		page,
		'#Vorarbeiten',
		'Abkleben',
		'1',
		'',
		'180',
		'Spachteln',
		'86.375',
		'm²',
		'4,20',
	);
	await typeCells(page, '#Anstrich', 'Dispersionsfarbe', '86.375', 'm²', '11.90');
	await typeCells(
		page,
		'Silikatfarbe',
		'86.375',
		'm²',
		'14.60',
		'Türen lackieren',
		'4',
		'Stück',
		'95',
	);
	for (const position of ['1.1', '1.2', '2.1']) await setDetails(page, position, '70');
	await setDetails(page, '2.2', '70', 'Alternative');
	await setDetails(page, '2.3', '70', 'Option');
	await page.getByRole('button', { name: 'Discount and payment' }).click();
	await page.getByLabel('Overall discount in %').fill('3');
	await page.getByLabel('Skonto in %').fill('2');
	await page.getByLabel('Days for Skonto').fill('10');
}

test("A1 to A5: a painter's job from the quote to the Skonto, through the screens", async ({
	page,
	context,
	owner,
}) => {
	await owner.put('/business', { ...BUSINESS, vatMethod: 'cash' });
	const customer = await owner.post('/customers', {
		...CUSTOMER,
		name: 'Anna Kowalczyk',
		kind: 'b2c',
	});

	await test.step('A1: the quote', async () => {
		await writeQuote(page, customer.id);
		await shows(page, '€542.78', '€1,027.86', '€47.12', '€1,523.52', '€289.47', '€1,812.99');
		await takeShots(page, 'painter-editor');
		await button(page, 'Send').click();
		await button(page, 'Mark as sent').click();
		await expect(page.getByRole('heading', { name: /^Quote AN\d{4}-1$/ })).toBeVisible();
	});
	const quotePath = new URL(page.url()).pathname;

	await test.step('A2: the customer takes silicate and the doors', async () => {
		const theirs = await context.newPage();
		await theirs.goto((await owner.get(quotePath.replace('sales', 'docs'))).link);
		await theirs.getByRole('radio', { name: /Silikatfarbe/ }).check();
		await theirs.getByRole('checkbox', { name: /Türen/ }).check();
		await theirs.getByLabel('Ihr Vor- und Nachname').fill('Anna Kowalczyk');
		await shows(theirs, '2.118,34', '402,48', '2.520,82');
		await theirs.getByRole('button', { name: 'Zahlungspflichtig bestellen' }).click();
		await shows(theirs, 'Vielen Dank für Ihren Auftrag.');
		await theirs.close();
		await page.reload();
		await shows(page, 'online by the customer', '€2,520.82', '€1,812.99');
		await takeShots(page, 'painter-order');
	});

	await test.step('A3: a down payment of 30 %', async () => {
		await button(page, 'Ask for a down payment').click();
		await page.getByRole('textbox', { name: 'Percent of the order' }).fill('30');
		await button(page, 'Create draft').click();
		await pressAndConfirm(page, 'Finalise');
		await shows(page, '€635.50', '€120.75', '€756.25');
		await button(page, 'Record payment').click();
		await button(page, 'Save').click();
		await shows(page, 'Payment recorded.');
	});

	await test.step('A4: the final invoice, as measured and with logged hours', async () => {
		const shift = { start: '2026-12-01T07:00:00Z', end: '2026-12-01T10:30:00Z' };
		const job = await owner.post('/assignments', {
			title: 'Decke',
			customerId: customer.id,
			...shift,
		});
		await owner.post('/time-entries', { assignmentId: job.id, ...shift });
		await page.goto(quotePath);
		await button(page, 'Bill as measured').click();
		for (const name of ['Spachteln', 'Silikatfarbe'])
			await page.getByRole('textbox', { name }).fill('91.25');
		await takeShots(page, 'painter-measured');
		await button(page, 'Create draft').click();
		await button(page, 'Bill it anyway').click();
		await button(page, 'Edit').click();
		await button(page, 'Add logged hours').click();
		await page.getByLabel('Price per hour').fill('58');
		await takeShots(page, 'painter-hours');
		await button(page, 'Add').click();
		await expect(button(page, 'Add logged hours')).toHaveCount(0);
		await shows(page, '€2,404.14', '€1,768.64', '€336.04', '€2,104.68');
		await pressAndConfirm(page, 'Finalise');
		await expect(page.getByRole('heading', { name: /^Final invoice RE\d{4}-2$/ })).toBeVisible();
		await shows(page, '€2,072.94', '€2,860.93');
	});

	await test.step('A5: paid less Skonto', async () => {
		await button(page, 'Record payment').click();
		await page.getByRole('textbox', { name: 'Amount' }).fill('2.062,59');
		await expect(page.getByRole('radio', { name: 'Skonto' })).toBeChecked();
		await takeShots(page, 'painter-payment');
		await button(page, 'Save').click();
		await shows(page, '€42.09');
		await expect(button(page, 'Record payment')).toHaveCount(0);
		await takeShots(page, 'painter-paid');
	});
});
