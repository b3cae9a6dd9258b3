import { existsSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';

import { backupName, backupPath } from '@/db/migrations';
import type { Config } from '@/server/config';
import { databaseFile } from '@/server/services';

/** A copy made in several steps starts again at every write of the server. */
const ALL_PAGES = 0x7fffffff;

export function requireFile(file: string): string {
	if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
		throw new Error(`There is no database at ${file}.`);
	}
	return file;
}

export async function using<Result>(file: string, work: (sqlite: Sqlite.Database) => Result) {
	const sqlite = new Sqlite(file, { fileMustExist: true });
	try {
		return await work(sqlite);
	} finally {
		sqlite.close();
	}
}

/** Makes a checked copy in a single file. `target` appears only once it is whole. */
export async function copyDatabase(source: Sqlite.Database, target: string): Promise<void> {
	const partial = `${target}.partial`;
	try {
		writeFileSync(partial, '', { mode: 0o600 });
		await source.backup(partial, { progress: () => ALL_PAGES });
		await using(partial, (copy) => {
			copy.pragma('journal_mode = DELETE');
			const verdict = copy.pragma('integrity_check(1)', { simple: true });
			if (verdict !== 'ok') throw new Error(`${source.name} is damaged: ${String(verdict)}`);
		});
		renameSync(partial, target);
	} finally {
		rmSync(partial, { force: true });
	}
}

function targetFor(database: string, wanted?: string): string {
	if (!wanted) return backupPath(database, 'office');
	const found = statSync(wanted, { throwIfNoEntry: false });
	if (found?.isDirectory()) return resolve(wanted, backupName('office'));
	if (found) throw new Error(`${wanted} already exists. Choose another name.`);
	if (/[/\\]$/.test(wanted) || !existsSync(join(wanted, '..'))) {
		throw new Error(`The folder for ${wanted} does not exist.`);
	}
	return resolve(wanted);
}

/** Works while the server runs. `wanted` is a new file or an existing folder. */
export async function backUp(config: Config, wanted?: string): Promise<string> {
	const database = requireFile(databaseFile(config));
	const target = targetFor(database, wanted);
	await using(database, (source) => copyDatabase(source, target));
	return target;
}
