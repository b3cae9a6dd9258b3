import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Config } from '@/server/config';

/** Long enough for a server that is just stopping. */
const WAIT_MS = 1000;

/** A connection that nothing refers to would be collected, and its lock with it. */
const held = new Set<Sqlite.Database>();

/**
 * Claims the data folder until the result is called or the process ends. SQLite's file lock is the
 * system's, so a crash leaves none behind.
 */
export function lockDataDir({ dataDir }: Config): () => void {
	mkdirSync(dataDir, { recursive: true, mode: 0o700 });
	const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: WAIT_MS });
	try {
		held.add(lock.exec('begin exclusive'));
	} catch (error) {
		lock.close();
		if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
		throw new Error(`Freelancer Office is already running on ${dataDir}. Stop it first.`);
	}
	return () => void held.delete(lock.close());
}
