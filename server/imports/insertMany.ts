import { randomUUID } from 'node:crypto';

import { getTableColumns, sql } from 'drizzle-orm';

import type { RecordTable, Values } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

/** `insertRecord` for thousands of rows: building the statement once is ten times faster. */
export function insertMany<Table extends RecordTable>(
	scope: Scope,
	table: Table,
	rows: Values<Table>[],
): void {
	const names = Object.keys(getTableColumns(table));
	const insert = scope.db
		.insert<RecordTable>(table)
		.values(Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])))
		.prepare();
	const { businessId, now: createdAt } = scope;
	for (const values of rows) {
		const row = new Map(
			Object.entries({ ...values, id: randomUUID(), businessId, version: 1, createdAt }),
		);
		insert.run(Object.fromEntries(names.map((name) => [name, row.get(name) ?? null])));
	}
}
