import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { expect, PASSWORD, takeShots, test, visibleText } from '@/__tests__/browser/support';

const NEW = 'a whole new password';
const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });

test('the owner changes the password, exports all data and closes the business', async ({
	page,
	owner,
	request,
}) => {
	await page.goto('/settings');
	await button(page, 'Change password').click();
	await page.getByLabel('Current password').fill('wrong');
	await page.getByLabel('New password').fill(NEW);
	await button(page, 'Save').click();
	await expect(visibleText(page, 'The password is wrong.')).toBeVisible();
	await takeShots(page, 'password');
	await page.getByLabel('Current password').fill(PASSWORD);
	await button(page, 'Save').click();
	await expect(visibleText(page, 'The password has been changed.')).toBeVisible();

	const download = page.waitForEvent('download');
	await button(page, 'Export all data').click();
	const zip = unzipSync(new Uint8Array(readFileSync(await (await download).path())));
	expect(Buffer.from(zip['data/users.json']).toString()).toContain(owner.email);
	await takeShots(page, 'settings');

	await button(page, 'Delete account').click();
	await expect(visibleText(page, 'You are the last owner.')).toBeVisible();
	await page.getByLabel('Current password').fill(NEW);
	await takeShots(page, 'deletion');
	await button(page, 'Delete for good').click();
	await visibleText(page, 'Forgot your password?').click();
	await expect(visibleText(page, 'freelancer-office reset-password')).toBeVisible();
	const data = { email: owner.email, password: NEW };
	expect((await request.post('/api/auth/login', { data })).status()).toBe(401);
});
