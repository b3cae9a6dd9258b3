import type { ChildProcess, Serializable } from 'node:child_process';
import { once } from 'node:events';

import { Mutex } from 'async-mutex';

import { startWorker } from './background';

interface Limits {
	/** A job that takes longer is killed, and rejects with an `AbortError`. */
	timeoutMs: number;
	/** How long the worker keeps what it has loaded, waiting for the next job. */
	idleMs: number;
}

async function exchange(worker: ChildProcess, job: Serializable, timeoutMs: number) {
	const stop = new AbortController();
	const timer = setTimeout(() => stop.abort(), timeoutMs);
	const ended = once(worker, 'exit', stop).then(() => Promise.reject(new Error('The worker died')));
	try {
		worker.send(job);
		return (await Promise.race([once(worker, 'message', stop), ended]))[0];
	} finally {
		clearTimeout(timer);
		stop.abort();
	}
}

/** Hands jobs to one child process in turn. A job is made only when it is due, to spare memory. */
export function workerQueue<Job extends Serializable, Answer>(name: string, limits: Limits) {
	const turns = new Mutex();
	let worker: ChildProcess | undefined;
	let idle: NodeJS.Timeout | undefined;
	const stop = () => {
		worker?.kill('SIGKILL');
		worker = undefined;
	};
	return (makeJob: () => Job): Promise<Answer> =>
		turns.runExclusive(async () => {
			const job = makeJob();
			clearTimeout(idle);
			if (!worker?.connected)
				worker = startWorker(name, { stdio: ['ignore', 'ignore', 'ignore', 'ipc'] });
			try {
				return await exchange(worker, job, limits.timeoutMs);
			} catch (error) {
				stop();
				throw error;
			} finally {
				// An idle worker must not keep the server from ending.
				worker?.unref();
				worker?.channel?.unref();
				idle = setTimeout(stop, limits.idleMs).unref();
			}
		});
}

/** The worker's side: answers each job, and ends with the server. */
export function serveJobs<Job, Answer>(answer: (job: Job) => Promise<Answer>): void {
	process.on('message', async (job: Job) => process.send?.(await answer(job)));
	process.on('disconnect', () => process.exit());
}
