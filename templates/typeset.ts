import { readdirSync, readFileSync } from 'node:fs';

import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

import { packagePath } from '@/server/paths';

import { toPrintable } from './printable';

let compiler: Promise<NodeCompiler> | undefined;

async function createCompiler(): Promise<NodeCompiler> {
	const { NodeCompiler } = await import('@myriaddreamin/typst-ts-node-compiler');
	const fontBlobs = readdirSync(packagePath('templates/fonts'))
		.filter((name) => name.endsWith('.ttf'))
		.map((name) => readFileSync(packagePath('templates/fonts', name)));
	return NodeCompiler.create({ workspace: packagePath('templates'), fontArgs: [{ fontBlobs }] });
}

/** A word that is wider than its column would run over its neighbours. */
const breakLongWords = (text: string) =>
	text.replace(/[^\s/-]{34,}/gu, (word) => word.replace(/\P{M}{8}(?=\P{M})/gu, '$&\u200b'));

const forPrint = (_key: string, value: unknown) =>
	typeof value === 'string' ? breakLongWords(toPrintable(value)) : value;

function compile(typst: NodeCompiler, template: string, data: object): Uint8Array {
	const compiled = typst.compile({
		mainFilePath: packagePath('templates', template),
		inputs: { data: JSON.stringify(data, forPrint) },
	});
	const document = compiled.result;
	if (!document) {
		const diagnostics = JSON.stringify(compiled.takeDiagnostics()?.shortDiagnostics);
		throw new Error(`${template} failed to compile: ${diagnostics}`);
	}
	return typst.pdf(document, { pdfStandard: 'a-3b', pdfTags: false });
}

/**
 * Sets a `.typ` file below `templates/` as PDF/A-3b. `data` reaches it as JSON and never as
 * markup, so users' text stays text. It reads each of `files` under its name, from the root.
 */
export async function typeset(
	template: string,
	data: object,
	files: Record<string, Uint8Array> = {},
): Promise<Uint8Array> {
	const typst = await (compiler ??= createCompiler());
	try {
		for (const [name, bytes] of Object.entries(files)) {
			typst.mapShadow(packagePath('templates', name), Buffer.from(bytes));
		}
		return compile(typst, template, data);
	} finally {
		typst.resetShadow();
		typst.evictCache(3);
	}
}
