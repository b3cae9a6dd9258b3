const queues = new Map<string, Promise<unknown>>();

/** Runs tasks of one name one after another, across a browser's tabs too where it has locks. */
export async function inTurn<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
	if (globalThis.navigator?.locks) return navigator.locks.request(name, task);
	const turn = (queues.get(name) ?? Promise.resolve()).then(task, task);
	queues.set(name, turn);
	return turn;
}
