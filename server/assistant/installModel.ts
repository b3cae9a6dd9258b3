import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { weightsIn } from './languageModel';
import { loadModel, loadRuntime, RUNTIME_VERSION } from './runtime';

/** Apache-2.0, trained on all twelve languages, and small enough for a server without a GPU. */
export const DEFAULT_MODEL = 'hf:unsloth/gemma-4-E2B-it-GGUF/gemma-4-E2B-it-Q4_K_M.gguf';

/** The runtime's other binaries are for GPUs, and take a gigabyte. */
const CPU_BINARIES: Record<string, string> = {
	'linux-x64': 'linux-x64',
	'linux-arm64': 'linux-arm64',
	'darwin-x64': 'mac-x64',
	'darwin-arm64': 'mac-arm64-metal',
	'win32-x64': 'win-x64',
	'win32-arm64': 'win-arm64',
};

async function installRuntime(folder: string): Promise<void> {
	const system = `${process.platform}-${process.arch}`;
	const binary = CPU_BINARIES[system];
	if (!binary) throw new Error(`There is no model runtime for ${system}.`);
	const dependencies = {
		'node-llama-cpp': RUNTIME_VERSION,
		[`@node-llama-cpp/${binary}`]: RUNTIME_VERSION,
	};
	await writeFile(join(folder, 'package.json'), JSON.stringify({ private: true, dependencies }));
	const command = 'npm install --prefix . --omit=optional --ignore-scripts --no-audit --no-fund';
	const { status } = spawnSync(command, { cwd: folder, shell: true, stdio: 'inherit' });
	if (status !== 0) throw new Error('npm could not install the model runtime.');
}

/** A GGUF file, or the folder that holds one. */
async function localWeights(source: string): Promise<string> {
	if (!existsSync(source)) throw new Error(`${source} is no file, no folder and no hf: address.`);
	if (!(await stat(source)).isDirectory()) return source;
	const [name, ...others] = (await readdir(source)).filter((one) => /\.gguf$/i.test(one));
	if (!name || others.length) throw new Error(`${source} must hold exactly one .gguf file.`);
	return join(source, name);
}

/** A download that breaks off goes on where it stopped. */
async function download(folder: string, uri: string, directory: string): Promise<string> {
	const { resolveModelFile } = await loadRuntime(folder);
	return resolveModelFile(uri, { directory, endpoints: { huggingFace: process.env.HF_ENDPOINT } });
}

/** Installs runtime and weights. A model that does not load never replaces the one in use. */
export async function installModel(folder: string, source: string): Promise<void> {
	const local = /^(hf:|https?:)/.test(source) ? null : await localWeights(source);
	const incoming = join(folder, 'incoming');
	await mkdir(incoming, { recursive: true, mode: 0o700 });
	await installRuntime(folder);
	if (local) await copyFile(local, weightsIn(incoming));
	const weights = local ? weightsIn(incoming) : await download(folder, source, incoming);
	try {
		await (await loadModel(folder, weights)).dispose();
		await rename(weights, weightsIn(folder));
	} finally {
		await rm(incoming, { recursive: true });
	}
}
