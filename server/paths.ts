import { join } from 'node:path';

/** True in `dist/server`, false when running from source. */
export const IS_BUNDLED = import.meta.filename.endsWith('.mjs');

/** A file of the installed package, whatever the working directory is. */
export const packagePath = (...parts: string[]): string =>
	join(import.meta.dirname, IS_BUNDLED ? '../..' : '..', ...parts);
