import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { BUSINESS } from '@/__tests__/support/samples';

export { expect };

export const PASSWORD = 'correct horse battery';
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** Calls the API as one user. Each call resolves to the answer's JSON and fails on a refusal. */
export function clientFor(request, token?: string, origin = '') {
	const headers = token ? { Authorization: `Bearer ${token}` } : {};
	const call = async (method, path, options) => {
		const response = await request.fetch(`${origin}/api${path}`, { method, headers, ...options });
		expect(response.ok(), `${method} ${path}: ${await response.text()}`).toBe(true);
		return response.json();
	};
	const withBody =
		(method) =>
		(path, data = {}) =>
			call(method, path, { data });
	return {
		token,
		get: (path) => call('GET', path, {}),
		post: withBody('POST'),
		put: withBody('PUT'),
		patch: withBody('PATCH'),
		upload: async (name, mimeType, buffer) =>
			(await call('POST', '/files', { multipart: { file: { name, mimeType, buffer } } })).fileKey,
	};
}

export async function signUp(request, fields = {}, origin = '') {
	const account = { email: newEmail(), password: PASSWORD, ...fields };
	const { token } = await clientFor(request, undefined, origin).post('/auth/signup', account);
	return { ...clientFor(request, token, origin), email: account.email };
}

/** Invites someone to the owner's business and signs them up. */
export async function addMember(request, owner, role, name?: string) {
	const email = newEmail();
	const { inviteToken } = await owner.post('/members/invite', { email, role });
	return signUp(request, { email, name, inviteToken });
}

/** The next `page.goto` opens the app as this user. */
export async function signInAs(page, { token }, origin = '') {
	await page.goto(`${origin}/metadata.json`);
	await page.evaluate((value) => localStorage.setItem('token', value), token);
}

/** Screens beneath the current one stay in the page, hidden. */
export const visibleText = (page, text) => page.getByText(text).filter({ visible: true });

/** The one on top, where a dialog repeats the name of the button that opened it. */
export const button = (page, name) =>
	page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();

/** Presses a button and then the one that confirms it. */
export async function pressAndConfirm(page, name) {
	await button(page, name).click();
	await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

const VIEWS = [
	{ view: 'phone', width: 360, height: 760 },
	{ view: 'desktop', width: 1440, height: 900 },
];

/** Saves the screen at both sizes in both themes, when `SHOTS` names a folder. */
export async function takeShots(page, name) {
	if (!process.env.SHOTS) return;
	const before = page.viewportSize();
	for (const { view, ...size } of VIEWS) {
		await page.setViewportSize(size);
		for (const colorScheme of ['dark', 'light']) {
			await page.emulateMedia({ colorScheme });
			await page.waitForTimeout(300);
			await page.screenshot({ path: `${process.env.SHOTS}/${name}-${view}-${colorScheme}.png` });
		}
	}
	await page.setViewportSize(before);
}

/** `owner` is a new business's API client, and the page is signed in as its owner. */
export const test = base.extend({
	page: async ({ page }, provide) => {
		const crashes = [];
		page.on('pageerror', (error) => crashes.push(error.message));
		await provide(page);
		expect(crashes).toEqual([]);
	},
	owner: async ({ page, request }, provide) => {
		const owner = await signUp(request);
		await owner.put('/business', BUSINESS);
		await signInAs(page, owner);
		await provide(owner);
	},
});
