import { createHash, randomUUID } from 'node:crypto';

import { eq, getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { atomically, preparedOnce } from '@/db/connection';
import { createRequests } from '@/db/tables/records';
import { refuse } from '@/server/http/refusal';

import { type BusinessTable, type Scope, visible } from './scope';

/** A table with `recordColumns`. */
export type RecordTable = BusinessTable & { id: SQLiteColumn; version: SQLiteColumn };

export type Row<Table extends RecordTable> = Table['$inferSelect'];

export type Values<Table extends RecordTable> = Omit<
	Table['$inferInsert'],
	'id' | 'businessId' | 'version' | 'createdAt'
>;

// Drizzle cannot infer through a generic table, so these functions widen it and cast the result.
const widen = (table: RecordTable) => table;

const MOST_LOOK_UPS = 500;
const lookUpsOf = preparedOnce(
	() => new Map<string, { get: (values: { id: string }) => unknown }>(),
);

/** Most actions look up several records, so each caller's statement is built only once. */
export function findRecord<Table extends RecordTable>(scope: Scope, table: Table, id: string) {
	const lookUps = lookUpsOf(scope.db);
	const key = [getTableName(table), scope.businessId, scope.role, scope.memberId].join();
	const lookUp =
		lookUps.get(key) ??
		scope.db
			.select()
			.from(widen(table))
			.where(visible(scope, table, eq(table.id, sql.placeholder('id'))))
			.prepare();
	if (lookUps.size >= MOST_LOOK_UPS) lookUps.clear();
	lookUps.set(key, lookUp);
	return lookUp.get({ id }) as Row<Table> | undefined;
}

/** A record that the caller may not see is a 404 like a missing one. `field` names an id in a body. */
export const getRecord = <Table extends RecordTable>(
	scope: Scope,
	table: Table,
	id: string,
	field = 'id',
): Row<Table> => findRecord(scope, table, id) ?? refuse(field, 'notFound', { status: 404 });

export function insertRecord<Table extends RecordTable>(
	scope: Scope,
	table: Table,
	values: Values<Table>,
	id: string = randomUUID(),
): Row<Table> {
	const row = { ...values, id, businessId: scope.businessId, version: 1, createdAt: scope.now };
	return scope.db.insert(widen(table)).values(row).returning().get() as Row<Table>;
}

/** Refuses a write that was made from an older version of the record. */
export function checkVersion(record: { version: number }, version: number | undefined): void {
	if (version !== undefined && version !== record.version) {
		refuse('version', 'stale', { status: 409 });
	}
}

/** Raises the version, and refuses if the record has changed since `record` was read. */
export function updateRecord<Table extends RecordTable>(
	scope: Scope,
	table: Table,
	record: { id: string; version: number },
	values: Partial<Values<Table>>,
): Row<Table> {
	const updated = scope.db
		.update(widen(table))
		.set({ ...values, version: record.version + 1 })
		.where(visible(scope, table, eq(table.id, record.id), eq(table.version, record.version)))
		.returning()
		.get() as Row<Table> | undefined;
	return updated ?? refuse('version', 'stale', { status: 409 });
}

export function deleteRecord(scope: Scope, table: RecordTable, id: string): void {
	const { changes } = scope.db
		.delete(table)
		.where(visible(scope, table, eq(table.id, id)))
		.run();
	if (changes === 0) refuse('id', 'notFound', { status: 404 });
}

/**
 * Runs `create` in a transaction, once per client-made id: the same body again gives the record
 * as it stands, and another body under that id is refused.
 */
export function createOnce<Table extends RecordTable>(
	scope: Scope,
	table: Table,
	input: { id?: string },
	create: (id: string) => Row<Table>,
): Row<Table> {
	return atomically(scope, () => {
		const { id } = input;
		if (!id) return create(randomUUID());
		const { db, businessId } = scope;
		const request = JSON.stringify([businessId, getTableName(table), input]);
		const bodyHash = createHash('sha256').update(request).digest('base64url');
		const first = db.select().from(createRequests).where(eq(createRequests.id, id)).get();
		if (first?.bodyHash === bodyHash) return getRecord(scope, table, id);
		const holder = db.select({ id: table.id }).from(widen(table)).where(eq(table.id, id)).get();
		if (first || holder) refuse('id', 'idTaken', { status: 409 });
		db.insert(createRequests).values({ id, businessId, bodyHash }).run();
		return create(id);
	});
}
