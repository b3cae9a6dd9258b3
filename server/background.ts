import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { basename } from 'node:path';

import { IS_BUNDLED, packagePath } from './paths';

/**
 * Starts `server/<name>.worker.ts` as a child process, from the bundle or from source. Messages
 * may hold bytes. A worker should exit on `disconnect`, so that it never outlives the server.
 */
export function startWorker(
	name: string,
	{ execArgv = [], ...options }: ForkOptions = {},
): ChildProcess {
	const file = IS_BUNDLED
		? packagePath('dist/server', `${basename(name)}.worker.mjs`)
		: packagePath('server', `${name}.worker.ts`);
	return fork(file, {
		cwd: packagePath(),
		serialization: 'advanced',
		execArgv: IS_BUNDLED ? execArgv : [...execArgv, '--import', 'tsx'],
		...options,
	});
}
