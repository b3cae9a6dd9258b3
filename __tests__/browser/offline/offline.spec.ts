import {
	addMember,
	clientFor,
	expect,
	PASSWORD,
	signInAs,
	signUp,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { BUSINESS, CUSTOMER } from '@/__tests__/support/samples';
import { addDays, berlinDay } from '@/domain/days';

import { ownServer } from './ownServer';

test.use({ serviceWorkers: 'allow' });

const yesterday = addDays(berlinDay(new Date()), -1);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const waitingStrip = (page) => page.getByRole('button', { name: /Waiting to be sent/ });
const entriesOf = async (user) => (await user.get('/time-entries')).items;

/** Opens a screen and waits until the app and what it has read are stored on the device. */
async function openForOffline(page, url, stored = '"me"') {
	await page.goto(url);
	await expect
		.poll(() => page.evaluate(() => navigator.serviceWorker.controller && localStorage.queries))
		.toContain(stored);
}

async function addTime(page, start, end) {
	await press(page, 'Add time');
	await page.getByLabel('Date').fill(yesterday);
	await page.getByLabel('Start', { exact: true }).fill(start);
	await page.getByLabel('End', { exact: true }).fill(end);
	await press(page, 'Save');
	await expect(page.getByRole('dialog')).toBeHidden();
}

async function signIn(page, { email }) {
	await page.getByLabel('E-mail').fill(email);
	await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
	await press(page, 'Sign in');
	await expect(page.getByRole('heading', { name: BUSINESS.name })).toBeVisible();
}

test('check 12: time logged in airplane mode outlasts a reload and arrives once', async ({
	page,
	context,
	owner,
}) => {
	await openForOffline(page, '/time');
	await context.setOffline(true);
	await addTime(page, '08:00', '10:00');
	await page.reload();
	await addTime(page, '11:00', '12:00');
	await expect(waitingStrip(page)).toContainText('Offline · Waiting to be sent: 2');
	await takeShots(page, 'offline-time');
	expect(await entriesOf(owner)).toHaveLength(0);

	await context.setOffline(false);
	await expect(waitingStrip(page)).toBeHidden();
	expect(await entriesOf(owner)).toHaveLength(2);
});

test('time logged while the server is stopped arrives when it is back', async ({
	page,
	request,
}) => {
	const server = await ownServer();
	try {
		const owner = await signUp(request, {}, server.origin);
		await owner.put('/business', BUSINESS);
		await signInAs(page, owner, server.origin);
		await openForOffline(page, `${server.origin}/time`);
		await server.stop();
		await addTime(page, '08:00', '10:00');
		await page.reload();
		await expect(waitingStrip(page)).toContainText('Offline');

		await server.start();
		await expect(waitingStrip(page)).toBeHidden();
		expect(await entriesOf(owner)).toHaveLength(1);
	} finally {
		await server.remove();
	}
});

test('an entry that the server refuses stays on show with the reason', async ({
	page,
	context,
	owner,
}) => {
	await openForOffline(page, '/time');
	await context.setOffline(true);
	await addTime(page, '08:00', '16:00');
	await owner.post('/time-entries', {
		start: `${yesterday}T09:00:00Z`,
		end: `${yesterday}T10:00:00Z`,
	});
	await context.setOffline(false);
	await page.reload();
	await page.getByRole('button', { name: /please check: 1/ }).click();
	await expect(page.getByRole('dialog')).toContainText('overlaps');
	await takeShots(page, 'offline-refused');
});

test('what waits outlasts an ended sign-in and stays hidden from the next user', async ({
	page,
	context,
	request,
	owner,
}) => {
	await owner.post('/customers', CUSTOMER);
	const colleague = await addMember(request, owner, 'field');
	await openForOffline(page, '/time', CUSTOMER.name);
	await context.setOffline(true);
	await addTime(page, '08:00', '10:00');
	await owner.post('/auth/logout');
	await context.setOffline(false);

	await signIn(page, colleague);
	await expect(waitingStrip(page)).toBeHidden();
	expect(await page.evaluate(() => localStorage.queries ?? '')).not.toContain(CUSTOMER.name);
	await page.getByRole('link', { name: /^Settings/ }).click();
	await press(page, 'Sign out');
	expect(await entriesOf(colleague)).toHaveLength(0);

	await signIn(page, owner);
	await page.goto('/time');
	await expect
		.poll(() =>
			page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('outbox'))),
		)
		.toEqual([]);
	const { token } = await (
		await request.post('/api/auth/login', { data: { email: owner.email, password: PASSWORD } })
	).json();
	expect(await entriesOf(clientFor(request, token))).toHaveLength(1);
});

test('a screen never opened starts offline, searches the stored customers and disables saving', async ({
	page,
	context,
	owner,
}) => {
	await owner.post('/customers', CUSTOMER);
	await owner.post('/customers', { ...CUSTOMER, name: 'Zimmerei Nord' });
	await openForOffline(page, '/', CUSTOMER.name);
	await context.setOffline(true);
	await page.goto('/customers');
	await expect(visibleText(page, 'Zimmerei Nord')).toBeVisible();
	await page.getByRole('searchbox').fill('müller');
	await expect(visibleText(page, 'Zimmerei Nord')).toBeHidden();
	await visibleText(page, CUSTOMER.name).click();
	await press(page, 'Edit');
	await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
	await expect(page.getByText('This needs a connection.')).toBeVisible();
});
