import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
	expect,
	signInAs,
	signUp,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { BUSINESS } from '@/__tests__/support/samples';

let demo;
let origin;

// Only the demo has a bank that needs no network.
test.beforeAll(async () => {
	const env = { ...process.env, PORT: '0' };
	demo = spawn(process.execPath, ['dist/server/main.mjs', 'demo'], { env });
	[origin] = /http:\/\/[\w.]+:\d+/.exec(String(await once(demo.stdout, 'data')));
});

test.afterAll(() => demo.kill());

test('an account is connected with a TAN, and Home asks to reconnect it', async ({
	page,
	request,
}) => {
	const owner = await signUp(request, {}, origin);
	await owner.put('/business', BUSINESS);
	await signInAs(page, owner, origin);
	const press = (name) => page.getByRole('button', { name, exact: true }).last().click();
	const approve = async () => {
		await page.getByLabel('PIN').fill('12345');
		await press('Continue');
		await page.getByRole('textbox', { name: 'TAN' }).fill('123456');
		await takeShots(page, 'bank-tan');
		await press('Continue');
	};

	await page.goto(`${origin}/bank-accounts`);
	await press('Connect an account');
	await page.getByLabel('FinTS address').fill('http://fints.bank.test');
	await page.getByLabel('Bank code').fill('120 300 00');
	await page.getByLabel('Login name').fill('maler');
	await press('Continue');
	await expect(visibleText(page, 'Only https addresses')).toBeVisible();
	await takeShots(page, 'bank-connect');
	await page.getByLabel('FinTS address').fill('https://fints.bank.test');
	await approve();
	await expect(visibleText(page, 'Connected until')).toBeVisible();
	await press('Fetch transactions');
	await approve();
	await expect(visibleText(page, 'New transactions: 0.')).toBeVisible();
	await takeShots(page, 'bank-connected');

	// The server's clock cannot be moved from here, so its answer is aged instead.
	await page.route('**/api/bank/accounts?*', async (route) => {
		const list = await (await route.fetch()).json();
		await route.fulfill({ json: { ...list, items: [{ ...list.items[0], consent: 'ending' }] } });
	});
	await page.goto(origin);
	await expect(visibleText(page, "The bank's consent ends on")).toBeVisible();
	await takeShots(page, 'bank-consent');
	await page.getByRole('link', { name: 'Reconnect' }).click();
	await press('Reconnect');
	await expect(page.getByLabel('Bank code')).toHaveValue('12030000');
	await page.unrouteAll({ behavior: 'wait' });
});
