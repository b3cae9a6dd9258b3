import { existsSync, renameSync, rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { openDatabase } from '@/db/connection';
import { backupPath, migrationState } from '@/db/migrations';
import { loginCodes, sessions } from '@/db/tables/accounts';
import { businesses } from '@/db/tables/business';
import type { Config } from '@/server/config';
import { databaseFile } from '@/server/services';

import { copyDatabase, requireFile, using } from './backUp';
import { lockDataDir } from './lock';

/** After a crash, the last commits are still in the database's side files. */
const PARTS = ['', '-wal', '-shm'];

const removeDatabase = (file: string) =>
	PARTS.forEach((part) => rmSync(file + part, { force: true }));

const copyBackup = (backup: string, target: string) =>
	using(requireFile(backup), async (source) => {
		if (migrationState(source).applied === 0) {
			throw new Error(`${backup} is not a backup of Freelancer Office.`);
		}
		await copyDatabase(source, target);
	}).catch((error: Error) => {
		throw error instanceof Sqlite.SqliteError
			? new Error(`${backup} cannot be restored: ${error.message}`)
			: error;
	});

/** Sign-ins that were ended after the backup must not come back. */
function markRestored(file: string): void {
	const db = openDatabase(file);
	try {
		db.update(businesses).set({ restoredAt: new Date().toISOString() }).run();
		db.delete(sessions).run();
		db.delete(loginCodes).run();
	} finally {
		db.$client.close();
	}
}

/** Moves instead of copying, which works for a damaged database too. */
function setAside(database: string): string | null {
	if (!existsSync(database)) return null;
	const kept = backupPath(database, 'before-restore');
	for (const part of PARTS)
		if (existsSync(database + part)) renameSync(database + part, kept + part);
	return kept;
}

/** Puts the backup in place, and gives the path of the database that it replaced, if any. */
export async function restore(config: Config, backup: string): Promise<string | null> {
	const unlock = lockDataDir(config);
	const database = databaseFile(config);
	const staged = `${database}.restoring`;
	try {
		removeDatabase(staged);
		await copyBackup(backup, staged);
		markRestored(staged);
		const kept = setAside(database);
		removeDatabase(database);
		renameSync(staged, database);
		return kept;
	} finally {
		removeDatabase(staged);
		unlock();
	}
}
