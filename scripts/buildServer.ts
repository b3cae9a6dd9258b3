import { rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { dependencies } from '@/package.json';

const OUT = 'dist/server';

// Bundled CommonJS libraries still call require for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

rmSync(OUT, { recursive: true, force: true });
buildSync({
	entryPoints: ['server/main.ts', 'server/**/*.worker.ts'],
	entryNames: '[name]',
	outdir: OUT,
	outExtension: { '.js': '.mjs' },
	bundle: true,
	splitting: true,
	platform: 'node',
	format: 'esm',
	target: 'node20',
	external: Object.keys(dependencies),
	banner: { js: BANNER },
	logOverride: { 'empty-glob': 'silent' },
});
