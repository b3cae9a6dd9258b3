import { constants, setPriority } from 'node:os';

import { serveJobs } from '@/server/workerQueue';

import { type ModelAnswer, type ModelJob, weightsIn } from './languageModel';
import { type LoadedModel, loadModel, loadRuntime } from './runtime';

const CONTEXT_TOKENS = 4096;

// The model takes every core, and requests must still be answered.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

let model: LoadedModel | undefined;

async function answer({ folder, instruction, text, maxTokens }: ModelJob): Promise<ModelAnswer> {
	const { LlamaChatSession } = await loadRuntime(folder);
	model ??= await loadModel(folder, weightsIn(folder));
	// A context of its own for each prompt, so nothing of one document reaches the next.
	const context = await model.createContext({ contextSize: { max: CONTEXT_TOKENS } });
	try {
		const chat = new LlamaChatSession({
			contextSequence: context.getSequence(),
			systemPrompt: instruction,
		});
		const options = { maxTokens, temperature: 0, budgets: { thoughtTokens: 0 } };
		const { responseText, stopReason } = await chat.promptWithMeta(text, options);
		return { text: responseText, isCut: stopReason === 'maxTokens' };
	} finally {
		await context.dispose();
	}
}

serveJobs<ModelJob, ModelAnswer>((job) => answer(job).catch((error) => ({ error: String(error) })));
