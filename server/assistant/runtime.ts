import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

export const RUNTIME_VERSION = '3.21.1';

export interface LoadedModel {
	createContext: (options: { contextSize: { max: number } }) => Promise<{
		getSequence: () => unknown;
		dispose: () => Promise<void>;
	}>;
	dispose: () => Promise<void>;
}

interface ChatSession {
	promptWithMeta: (
		text: string,
		options: { maxTokens: number; temperature: number; budgets: { thoughtTokens: number } },
	) => Promise<{ responseText: string; stopReason: string }>;
}

/** The part of node-llama-cpp that is used. It is installed with the model, so its types are not here. */
interface Runtime {
	getLlama: (options: { gpu: false; build: 'never'; skipDownload: true }) => Promise<{
		loadModel: (options: { modelPath: string }) => Promise<LoadedModel>;
	}>;
	LlamaChatSession: new (options: {
		contextSequence: unknown;
		systemPrompt: string;
	}) => ChatSession;
	resolveModelFile: (
		uri: string,
		options: { directory: string; endpoints: { huggingFace?: string } },
	) => Promise<string>;
}

export function loadRuntime(folder: string): Promise<Runtime> {
	const entry = createRequire(join(folder, 'package.json')).resolve('node-llama-cpp');
	return import(pathToFileURL(entry).href);
}

/** With the prebuilt binary only: nothing is compiled or fetched here. */
export async function loadModel(folder: string, modelPath: string): Promise<LoadedModel> {
	const { getLlama } = await loadRuntime(folder);
	const llama = await getLlama({ gpu: false, build: 'never', skipDownload: true });
	return llama.loadModel({ modelPath });
}
