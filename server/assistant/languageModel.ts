import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Config } from '@/server/config';
import { workerQueue } from '@/server/workerQueue';

export interface Prompt {
	instruction: string;
	text: string;
	maxTokens: number;
}

/** The adapter for a language model. */
export interface LanguageModel {
	isInstalled: () => boolean;
	/** `isCut` says that the answer ran into `maxTokens`. */
	answer: (prompt: Prompt) => Promise<{ text: string; isCut: boolean }>;
}

export type ModelJob = Prompt & { folder: string };
export type ModelAnswer = Awaited<ReturnType<LanguageModel['answer']>> | { error: string };

/** Holds the runtime and the weights, neither of which is part of the package. */
export const modelFolder = ({ dataDir }: Config): string => join(dataDir, 'model');

export const weightsIn = (folder: string): string => join(folder, 'model.gguf');

/** Runs the installed model in a child process of this server. No text leaves the machine. */
export function localModel(config: Config): LanguageModel {
	const folder = modelFolder(config);
	const ask = workerQueue<ModelJob, ModelAnswer>('assistant/model', {
		timeoutMs: 10 * 60_000,
		idleMs: 5 * 60_000,
	});
	return {
		isInstalled: () => existsSync(weightsIn(folder)),
		async answer(prompt) {
			const answer = await ask(() => ({ ...prompt, folder }));
			if ('error' in answer) throw new Error(answer.error);
			return answer;
		},
	};
}
