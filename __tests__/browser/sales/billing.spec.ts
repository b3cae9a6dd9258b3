import {
	button,
	expect,
	pressAndConfirm,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { CUSTOMER, line } from '@/__tests__/support/samples';
import { addDays, berlinDay } from '@/domain/days';

const today = berlinDay(new Date());

async function addDoc(owner, type, fields = {}, ...actions) {
	const customerId = (await owner.post('/customers', CUSTOMER)).id;
	let doc = await owner.post('/docs', {
		type,
		customerId,
		lines: [line('2', '100.00')],
		...fields,
	});
	for (const action of actions)
		doc = await owner.post(`/docs/${doc.id}/${action}`, { via: 'manual' });
	return doc;
}

async function fromSheet(page, name) {
	await button(page, 'More actions').click();
	await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('acceptance 5: an accepted quote converts, and is a finalised invoice in three taps', async ({
	page,
	owner,
}) => {
	const quote = await addDoc(owner, 'quote', { title: 'Treppenhaus streichen' }, 'send', 'accept');
	await page.goto(`/sales/${quote.id}`);
	await button(page, 'Create invoice').click();
	await expect(button(page, 'Finalise')).toBeVisible();
	const draft = await owner.get(`/docs/${page.url().split('/').at(-1)}`);
	expect(draft).toMatchObject({
		type: 'invoice',
		status: 'draft',
		sourceId: quote.id,
		lines: [line('2', '100.00')],
	});
	await pressAndConfirm(page, 'Finalise');
	await expect(page.getByRole('heading', { name: /^Invoice RE\d{4}-1$/ })).toBeVisible();
	const download = page.waitForEvent('download');
	await button(page, 'Download ZUGFeRD').click();
	expect((await download).suggestedFilename()).toMatch(/RE\d{4}-1\.pdf$/);
});

test('acceptance 6: an invoice due yesterday is overdue in Receivables, and is reminded and paid there', async ({
	page,
	owner,
}) => {
	await addDoc(
		owner,
		'invoice',
		{ issueDate: addDays(today, -15), dueDate: addDays(today, -1) },
		'finalise',
		'send',
	);
	await addDoc(owner, 'invoice', { lines: [line('1', '50.00')] }, 'finalise', 'send');
	await page.goto('/receivables');
	await expect(page.getByRole('link', { name: /238\.00.*Overdue/s })).toBeVisible();
	await expect(page.getByRole('link', { name: /59\.50.*Sent/s })).toBeVisible();
	await takeShots(page, 'receivables');
	await button(page, 'Remind').click();
	await expect(visibleText(page, 'Payment reminder')).toBeVisible();
	await takeShots(page, 'remind');
	await button(page, 'Mark as sent').click();
	await expect(visibleText(page, 'Last sent: Payment reminder')).toBeVisible();
	await page.getByRole('button', { name: 'Record payment' }).first().click();
	await button(page, 'Save').click();
	await expect(page.getByRole('link', { name: /238\.00/ })).toHaveCount(0);
});

test('an invoice is credited in part, overpaid, refunded and reissued', async ({ page, owner }) => {
	const invoice = await addDoc(owner, 'invoice', {}, 'finalise', 'send');
	await page.goto(`/sales/${invoice.id}`);
	await fromSheet(page, 'Credit a part');
	await page.getByRole('textbox', { name: 'Leistung' }).fill('0,5');
	await button(page, 'Create draft').click();
	await pressAndConfirm(page, 'Finalise');
	await page
		.getByRole('link', { name: /^Invoice RE/ })
		.filter({ visible: true })
		.click();
	await button(page, 'Record payment').click();
	await expect(page.getByLabel('Amount')).toHaveValue('178.50');
	await page.getByLabel('Amount').fill('200');
	await button(page, 'Save').click();
	await button(page, 'Record refund').click();
	await expect(page.getByLabel('Amount')).toHaveValue('21.50');
	await button(page, 'Save').click();
	await expect(button(page, 'Record refund')).toHaveCount(0);
	await fromSheet(page, 'Cancel and reissue');
	await button(page, 'Cancel and reissue').click();
	await expect(page).toHaveURL(/\/edit$/);
	expect(await owner.get(`/docs/${invoice.id}`)).toMatchObject({
		status: 'cancelled',
		paidTotal: '178.50',
	});
});

test('a quote becomes a monthly contract whose price can rise', async ({ page, owner }) => {
	const quote = await addDoc(owner, 'quote', { lines: [line('1', '1240.00')] }, 'send', 'accept');
	await page.goto(`/sales/${quote.id}`);
	await button(page, 'Bill regularly').click();
	await page.getByLabel('Start', { exact: true }).fill('2090-03-01');
	await button(page, 'Save').click();
	await expect(page).toHaveURL('/contracts');
	await fromSheet(page, 'Change the price or end it');
	await button(page, 'Price change').click();
	await page.getByLabel('Percent').fill('4,5');
	await takeShots(page, 'contract-terms');
	await button(page, 'Save').click();
	await expect(visibleText(page, '€1,542.00')).toBeVisible();
	await takeShots(page, 'contracts');
	await fromSheet(page, 'Draft the next invoice now');
	await expect(visibleText(page, '01/03/2090 – 31/03/2090')).toBeVisible();
});

test('the list groups by quarter, filters, unfolds a card and shows a revision', async ({
	page,
	owner,
}) => {
	await addDoc(
		owner,
		'invoice',
		{ issueDate: addDays(today, -200), title: 'Altbau' },
		'finalise',
		'send',
	);
	await addDoc(owner, 'invoice', { title: 'Neubau' }, 'finalise');
	const first = await addDoc(owner, 'quote', { validUntil: addDays(today, 2) }, 'send');
	await page.goto('/sales');
	await expect(visibleText(page, 'Neubau')).toBeVisible();
	await expect(visibleText(page, 'Altbau')).toHaveCount(0);
	await button(page, 'More details').click();
	await expect(visibleText(page, '2 × €100.00')).toBeVisible();
	await takeShots(page, 'sales-invoices');
	await page.getByRole('radio', { name: 'Overdue' }).click();
	await expect(visibleText(page, 'Altbau')).toBeVisible();

	await page.getByRole('tab', { name: 'Quotes' }).click();
	await expect(visibleText(page, '1 quote expires soon')).toBeVisible();
	await takeShots(page, 'sales-quotes');
	await button(page, 'More actions').click();
	await takeShots(page, 'sales-sheet');
	await page.getByRole('button', { name: 'Make a revision' }).click();
	await expect(page).toHaveURL(/\/edit$/);
	const id = page.url().split('/').at(-2);
	await owner.patch(`/docs/${id}`, { lines: [{ ...first.lines[0], qty: '3' }] });
	await page.goto(`/sales/${id}`);
	await expect(visibleText(page, '2 × €100.00 → 3 × €100.00')).toBeVisible();
});
