import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { installGuards } from './guards';
import { upgrade } from './migrations';

export const IN_MEMORY = ':memory:';

const withDrizzle = (sqlite: Sqlite.Database) => drizzle(sqlite, { casing: 'snake_case' });

/** Connects to a database that is already up to date, as a worker does. */
export function connect(file: string) {
	const sqlite = new Sqlite(file);
	sqlite.pragma('journal_mode = WAL');
	// A reopened WAL file is back at NORMAL, which can lose acknowledged commits in a power cut.
	sqlite.pragma('synchronous = FULL');
	return withDrizzle(sqlite);
}

export type Db = ReturnType<typeof connect>;

export function openDatabase(file: string): Db {
	const db = connect(file);
	try {
		upgrade(db);
		installGuards(db.$client);
		return db;
	} catch (error) {
		db.$client.close();
		throw error;
	}
}

/** A second connection that sees no write made after its first read. The caller closes it. */
export function openSnapshot({ $client }: Db): Db {
	const source = $client.memory ? $client.serialize() : $client.name;
	return withDrizzle(new Sqlite(source, { readonly: true }).exec('begin'));
}

/** All of `work` is stored, or none. It must not be async. Calls may nest. */
export const atomically = <Result>({ db }: { db: Db }, work: () => Result): Result =>
	db.$client.transaction(work).immediate();

/** Builds a statement once per database, for paths where building it would cost more than running it. */
export function preparedOnce<Statement>(build: (db: Db) => Statement): (db: Db) => Statement {
	const statements = new WeakMap<Db, Statement>();
	return (db) => {
		const statement = statements.get(db) ?? build(db);
		statements.set(db, statement);
		return statement;
	};
}
