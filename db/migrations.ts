import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { Database } from 'better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { packagePath } from '@/server/paths';

import type { Db } from './connection';

const OURS = { migrationsFolder: packagePath('drizzle') };

/** A new file name in the `backups` folder beside a database. */
export function backupPath(databaseFile: string, label: string): string {
	const folder = join(dirname(databaseFile), 'backups');
	mkdirSync(folder, { recursive: true, mode: 0o700 });
	return join(folder, backupName(label));
}

export const backupName = (label: string): string =>
	`${label}-${new Date().toISOString().replace(/[:.]/g, '-')}.db`;

function appliedHashes(sqlite: Database): unknown[] {
	const log = sqlite.prepare("select 1 from sqlite_master where name = '__drizzle_migrations'");
	if (!log.get()) return [];
	return sqlite.prepare('select hash from __drizzle_migrations order by created_at').pluck().all();
}

/** How far a database is behind this release. Throws for one that this release must not touch. */
export function migrationState(sqlite: Database, options = OURS) {
	const ours = readMigrationFiles(options).map(({ hash }) => hash);
	const applied = appliedHashes(sqlite);
	if (applied.slice(0, ours.length).some((hash, index) => hash !== ours[index])) {
		throw new Error(`${sqlite.name} was made by a build with other migrations. Use that build.`);
	}
	if (applied.length > ours.length) {
		throw new Error(`${sqlite.name} is from a newer release. Upgrade Freelancer Office first.`);
	}
	return { applied: applied.length, pending: ours.length - applied.length };
}

/** Applies the missing migrations, after copying a database that already holds data. */
export function upgrade(db: Db, options = OURS): void {
	const sqlite = db.$client;
	const { applied, pending } = migrationState(sqlite, options);
	if (pending === 0) return;
	if (applied > 0) sqlite.prepare('vacuum into ?').run(backupPath(sqlite.name, 'before-upgrade'));
	// Rebuilding a table would cascade its drop, and the pragma does nothing inside a migration.
	sqlite.pragma('foreign_keys = OFF');
	migrate(db, options);
	sqlite.pragma('foreign_keys = ON');
}
