import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = process.env.TEST_PORT ?? '4100';

/** The system's Chromium, or else the one that `npx playwright install chromium` fetches. */
const chromium = (process.env.PATH ?? '')
	.split(delimiter)
	.flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
	.find(existsSync);

export default defineConfig({
	testDir: '__tests__/browser',
	testMatch: '**/*.{spec,test}.ts',
	workers: 1,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		baseURL: `http://127.0.0.1:${PORT}`,
		locale: 'en-GB',
		timezoneId: 'Europe/Berlin',
		viewport: { width: 360, height: 760 },
		actionTimeout: 20_000,
		serviceWorkers: 'block',
		screenshot: 'only-on-failure',
		launchOptions: { executablePath: chromium, args: ['--use-fake-device-for-media-stream'] },
	},
	webServer: {
		command: 'node __tests__/browser/support/serve.mjs',
		url: `http://127.0.0.1:${PORT}/api/health`,
		// Quotes get their link only on a server with a public address.
		env: { PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}`, SIGNUP: 'open' },
		gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
	},
});
