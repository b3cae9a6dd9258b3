import { copyFileSync, mkdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { exportApp } from './exportApp';
import { filesIn } from './web/files';
import { writeFonts } from './web/fonts';
import { writeServiceWorker } from './web/serviceWorker';

const OUTPUT = 'dist/web';
const GENERATED = 'public/generated';

const PDFJS_FILES = [
	'LICENSE',
	'legacy/build/pdf.min.mjs',
	'legacy/build/pdf.worker.min.mjs',
	'wasm/LICENSE_OPENJPEG',
	'wasm/openjpeg_nowasm_fallback.js',
];

function copyPdfjs(folder: string) {
	mkdirSync(folder, { recursive: true });
	for (const file of PDFJS_FILES)
		copyFileSync(`node_modules/pdfjs-dist/${file}`, `${folder}/${basename(file)}`);
}

/** The server sends whichever of the two the browser accepts. */
async function precompress(file: string) {
	const bytes = await readFile(file);
	await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
	if (!file.includes('pdfjs'))
		await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

async function build() {
	copyPdfjs(`${GENERATED}/pdfjs`);
	await writeFonts(GENERATED);
	exportApp('web');
	await writeServiceWorker(OUTPUT);
	await Promise.all(
		filesIn(OUTPUT)
			.filter((file) => /\.(m?js|css|html)$/.test(file))
			.map(precompress),
	);
}

void build();
