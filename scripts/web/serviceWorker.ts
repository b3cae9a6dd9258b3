import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

import { generateSW } from 'workbox-build';

import { filesIn } from './files';

/** Metro names every language's file `index`, so they are known by a key that only they have. */
const isLanguage = (file: string) =>
	file.endsWith('.js') && /\bappName"?:"/.test(readFileSync(file, 'utf8'));

/** Stores every screen for offline use. The app itself keeps the one language that is chosen. */
export async function writeServiceWorker(folder: string) {
	const languages = filesIn(folder)
		.filter(isLanguage)
		.map((file) => relative(folder, file).replaceAll('\\', '/'));
	await generateSW({
		globDirectory: folder,
		swDest: `${folder}/sw.js`,
		globPatterns: ['index.html', '_expo/**', 'generated/{fonts.css,icons.woff2,latin-*}'],
		globIgnores: languages,
		dontCacheBustURLsMatching: /^_expo\//,
		maximumFileSizeToCacheInBytes: 10_000_000,
		navigateFallback: 'index.html',
		// Only the app's own screens: the server has pages too, such as a customer's view of a quote.
		navigateFallbackAllowlist: [screenPattern()],
		runtimeCaching: [
			{ urlPattern: /\/generated\/[\w-]+\.woff2$/, handler: 'StaleWhileRevalidate' },
		],
		importScripts: ['takeOver.js'],
		clientsClaim: true,
		cleanupOutdatedCaches: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
}

/** Matches any address whose first part is that of a route in `app/`. */
function screenPattern() {
	const firstParts = filesIn('app').flatMap(
		(file) => /^app[\\/]\(\w+\)[\\/]([a-z-]+)/.exec(file)?.[1] ?? [],
	);
	return new RegExp(`^/(${[...new Set(firstParts)].join('|')})?([/?]|$)`);
}
