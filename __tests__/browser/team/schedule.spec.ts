import { readFileSync } from 'node:fs';

import {
	addMember,
	expect,
	signInAs,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { CUSTOMER } from '@/__tests__/support/samples';
import { berlinDay } from '@/domain/days';
import { instantOf } from '@/domain/team/berlinTime';

const today = berlinDay(new Date());
const span = (start, end) => ({ start: instantOf(today, start), end: instantOf(today, end) });

async function hire(request, owner, name) {
	const client = await addMember(request, owner, 'field', name);
	return { ...client, id: (await client.get('/me')).member.id };
}

test('acceptance check 11: a field employee sees only their own assignments', async ({
	page,
	request,
	owner,
}) => {
	const [anna, bora] = [
		await hire(request, owner, 'Anna Kowalska'),
		await hire(request, owner, 'Bora Demir'),
	];
	const customerId = (await owner.post('/customers', CUSTOMER)).id;
	await owner.post('/assignments', {
		title: 'Paint the hall',
		customerId,
		memberIds: [anna.id],
		...span('08:00', '12:00'),
	});
	const other = await owner.post('/assignments', {
		title: 'Clear the cellar',
		memberIds: [bora.id],
		...span('09:00', '15:00'),
	});
	await owner.post('/assignments', { title: 'Measure the roof', ...span('13:00', '14:00') });

	await page.goto('/schedule');
	await expect(
		page.getByRole('link', { name: /Paint the hall|Clear the cellar|Measure the roof/ }),
	).toHaveCount(3);
	await takeShots(page, 'week');
	await page.getByRole('tab', { name: 'Day' }).click();
	await expect(page.getByRole('heading', { name: 'Bora Demir' })).toBeVisible();
	await takeShots(page, 'day');

	await signInAs(page, anna);
	await page.goto('/schedule');
	for (const view of ['Week', 'Day']) {
		await page.getByRole('tab', { name: view }).click();
		await expect(visibleText(page, 'Paint the hall')).toBeVisible();
		await expect(page.getByText(/Clear the cellar|Measure the roof|Bora/)).toHaveCount(0);
	}
	await expect(page.getByRole('link', { name: 'New assignment' })).toHaveCount(0);
	await page.goto(`/schedule/${other.id}`);
	await expect(visibleText(page, /Not found/)).toBeVisible();
});

test('the owner plans an assignment, is warned, sets a position and gets a calendar file', async ({
	page,
	context,
	request,
	owner,
}) => {
	const anna = await hire(request, owner, 'Anna Kowalska');
	await owner.post('/customers', CUSTOMER);
	await owner.post('/assignments', {
		title: 'Paint the hall',
		memberIds: [anna.id],
		...span('08:00', '12:00'),
	});
	await context.grantPermissions(['geolocation']);
	await context.setGeolocation({ latitude: 52.53, longitude: 13.38 });

	await page.goto('/schedule');
	await page.getByRole('link', { name: 'New assignment' }).click();
	await page.getByLabel('Subject').fill('Sand the stairs');
	await page.getByRole('button', { name: /Customer/ }).click();
	await page.getByRole('button', { name: /Müller Bau/ }).click();
	await expect(page.getByLabel('Site address')).toHaveValue('Hauptstraße 1, 10115 Berlin');
	await page.getByRole('checkbox', { name: 'Anna Kowalska' }).click();
	await expect(visibleText(page, /Anna Kowalska: Paint the hall/)).toBeVisible();
	await takeShots(page, 'editor');
	await page.getByRole('button', { name: 'Use my position' }).click();
	await expect(visibleText(page, '52.53000, 13.38000')).toBeVisible();
	await page.getByRole('switch', { name: 'Add to the device calendar' }).click();
	const download = page.waitForEvent('download');
	await page.getByRole('button', { name: 'Save' }).click();
	expect(readFileSync(await (await download).path(), 'utf8')).toContain('SUMMARY:Sand the stairs');
	await expect(page.getByRole('heading', { name: 'Sand the stairs' })).toBeVisible();
	await takeShots(page, 'assignment');

	await page.getByRole('link', { name: 'Edit' }).click();
	await page.getByLabel('Start', { exact: true }).fill('12:00');
	await page.getByRole('button', { name: 'Save' }).click();
	await expect(visibleText(page, /12:00–16:00/)).toBeVisible();
	await expect(visibleText(page, 'Double-booked')).toHaveCount(0);
	await expect(visibleText(page, '52.53000, 13.38000')).toBeVisible();

	await page.getByRole('button', { name: 'Delete' }).click();
	await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
	await expect(visibleText(page, 'Paint the hall')).toBeVisible();
	await expect(visibleText(page, 'Sand the stairs')).toHaveCount(0);
});

test('a new assignment raises a browser notification until that is switched off', async ({
	page,
	context,
	request,
	owner,
}) => {
	const anna = await hire(request, owner, 'Anna Kowalska');
	await context.grantPermissions(['notifications']);
	const shown = [];
	await page.exposeFunction('onNotification', (body) => shown.push(body));
	await page.addInitScript(`window.Notification = new Proxy(Notification, {
		construct: (Real, [title, options]) => (onNotification(options.body), new Real(title, options)),
	})`);
	const plan = (title) =>
		owner.post('/assignments', { title, memberIds: [anna.id], ...span('08:00', '12:00') });
	const collected = () => page.waitForResponse('**/devices/notices');
	await signInAs(page, anna);
	await Promise.all([collected(), page.goto('/settings')]);

	await plan('Paint the hall');
	await page.reload();
	await expect.poll(() => shown).toEqual(['Paint the hall']);
	const toggle = page.getByRole('switch', { name: 'New and changed assignments' });
	await toggle.click();
	await expect(toggle).not.toBeChecked();
	await takeShots(page, 'notifications');
	await plan('Clear the cellar');
	await Promise.all([collected(), page.reload()]);
	await expect(toggle).not.toBeChecked();
	expect(shown).toEqual(['Paint the hall']);
});
