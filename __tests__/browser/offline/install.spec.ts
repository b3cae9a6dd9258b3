import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

import { expect, test } from '@/__tests__/browser/support';

const isControlled = (page) =>
	expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

test('the first load stays within 700 kB and holds one language', async ({ page, owner: _ }) => {
	const responses = [];
	page.on('response', (response) => response.url().startsWith('http') && responses.push(response));
	await page.goto('/', { waitUntil: 'networkidle' });
	await expect(page.getByText('Open receivables')).toBeVisible();
	const sizes = await Promise.all(responses.map((response) => response.request().sizes()));
	const bytes = sizes.reduce(
		(sum, size) => sum + size.responseBodySize + size.responseHeadersSize,
		0,
	);
	console.log(`First load: ${Math.round(bytes / 1000)} kB`);
	expect(bytes).toBeLessThan(700_000);
	const code = (await Promise.all(responses.map((response) => response.text()))).join();
	expect(code).toContain('Discard your changes?');
	expect(code).not.toContain('Ihre Eingaben sind noch nicht gespeichert');
});

test('Chromium finds the app installable', async ({ playwright, launchOptions, baseURL }) => {
	const context = await playwright.chromium.launchPersistentContext('', launchOptions);
	const page = await context.newPage();
	await page.goto(baseURL, { waitUntil: 'networkidle' });
	const devTools = await context.newCDPSession(page);
	expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
	await context.close();
});

test.describe('an update', () => {
	test.use({ serviceWorkers: 'allow' });

	// Chromium takes the Brotli copy, and any changed byte in it is a new version.
	const WORKER = 'dist/web/sw.js.br';
	let built;
	test.beforeEach(() => void (built = readFileSync(WORKER)));
	test.afterEach(() => writeFileSync(WORKER, built));

	test('waits for unsaved input and for other tabs', async ({ page, context, owner: _ }) => {
		await page.goto('/settings/business');
		await isControlled(page);
		await page.getByLabel('Website').fill('yilmaz.example');
		writeFileSync(WORKER, brotliCompressSync(`${readFileSync('dist/web/sw.js')}\n// next`));
		const other = await context.newPage();
		await other.goto('/');
		await other.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
		await other.getByRole('button', { name: 'Load the new version' }).click();
		await expect(other.getByText(/other tabs first/)).toBeVisible();
		await other.close();

		const offer = page.getByRole('button', { name: 'Load the new version' });
		await expect(offer).toBeHidden();
		await expect(page.getByLabel('Website')).toHaveValue('yilmaz.example');
		await page.getByRole('button', { name: 'Save' }).click();
		await Promise.all([page.waitForEvent('load'), offer.click()]);
		await expect(page.getByLabel('Website')).toHaveValue('yilmaz.example');
		await expect(offer).toBeHidden();
	});
});
