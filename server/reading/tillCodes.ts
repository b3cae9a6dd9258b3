import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { readTillCode } from '@/domain/reading/tillCode';

import { type Page, toRgba } from './pageImage';

// Without its packaged binary, the library would download one.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

/** Receipts also carry advertising codes; those give nothing. */
export async function findTillCode(page: Page) {
	const codes = await readBarcodes(await toRgba(page), {
		formats: ['QRCode'],
		maxNumberOfSymbols: 4,
	});
	return codes.map(({ text }) => readTillCode(text)).find(Boolean) ?? null;
}
