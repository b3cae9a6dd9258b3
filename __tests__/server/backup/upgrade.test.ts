import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { openDatabase } from '@/db/connection';
import { upgrade } from '@/db/migrations';
import { restore } from '@/server/backup/restore';
import { readConfig } from '@/server/config';

let folder, file, db;

/** Our migrations and one more. */
function nextRelease(statement) {
	const migrationsFolder = join(folder, 'drizzle');
	cpSync('drizzle', migrationsFolder, { recursive: true });
	const journalFile = join(migrationsFolder, 'meta/_journal.json');
	const { entries } = JSON.parse(readFileSync(journalFile, 'utf8'));
	entries.push({ tag: 'next', when: entries.at(-1).when + 1 });
	writeFileSync(journalFile, JSON.stringify({ entries }));
	writeFileSync(join(migrationsFolder, 'next.sql'), statement);
	return { migrationsFolder };
}

const counters = (sqlite) => sqlite.prepare('select last from counters').pluck().all();

beforeEach(() => {
	folder = mkdtempSync(join(tmpdir(), 'office-upgrade-'));
	file = join(folder, 'office.db');
	db = openDatabase(file);
	db.$client.exec("insert into counters values ('b', 'invoice', 2027, 7)");
});

afterEach(() => {
	db.$client.close();
	rmSync(folder, { recursive: true });
});

it('copies the database before a migration, and only then', () => {
	upgrade(db);
	expect(readdirSync(folder)).not.toContain('backups');
	upgrade(db, nextRelease('update counters set last = 8'));
	const copy = new Sqlite(join(folder, 'backups', ...readdirSync(join(folder, 'backups'))));
	expect([counters(copy), counters(db.$client)]).toEqual([[7], [8]]);
	copy.close();
});

it('neither opens nor restores a database from a newer release', async () => {
	upgrade(db, nextRelease('create table later (id)'));
	expect(() => openDatabase(file)).toThrow('newer release');
	const elsewhere = readConfig({ DATA_DIR: join(folder, 'elsewhere') });
	await expect(restore(elsewhere, file)).rejects.toThrow('newer release');
});

it('refuses a database whose migrations depart from ours', () => {
	db.$client.exec("update __drizzle_migrations set hash = 'fork'");
	expect(() => openDatabase(file)).toThrow('other migrations');
});
