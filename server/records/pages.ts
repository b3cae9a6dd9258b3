import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';

import type { ListQuery } from '@/domain/fields';
import { refuse } from '@/server/http/refusal';

import type { RecordTable, Row } from './records';
import { type Scope, visible } from './scope';
import { matches } from './search';

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

interface PageOptions {
	/** Never null, and indexed after `businessId`. Equal values keep the order of creation. */
	sort: SQLWrapper;
	descending?: boolean;
	where?: SQL;
	/** The column that `q` is looked up in. */
	search?: SQLWrapper;
}

const DEFAULT_LIMIT = 50;
const position = z.tuple([z.union([z.string(), z.number()]), z.int()]);

function readCursor(cursor: string) {
	try {
		return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
	} catch {
		return refuse('cursor', 'invalid');
	}
}

/** One page of a list. The cursor is the last row's place, so a late page costs what the first does. */
export function listPage<Table extends RecordTable>(
	scope: Scope,
	table: Table,
	{ cursor, limit = DEFAULT_LIMIT, q }: ListQuery,
	{ sort, descending, where, search }: PageOptions,
): Page<Row<Table>> {
	const source: RecordTable = table;
	const rowid = sql<number>`${source}.rowid`;
	const [direction, beyond] = descending ? [desc, sql`<`] : [asc, sql`>`];
	const after = cursor ? sql`(${sort}, ${rowid}) ${beyond} ${readCursor(cursor)}` : undefined;
	const rows = scope.db
		.select({ item: source, key: sql`${sort}`, rowid })
		.from(source)
		.where(visible(scope, source, where, search && matches(search, q), after))
		.orderBy(direction(sort), direction(rowid))
		.limit(limit + 1)
		.all();
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit).map(({ item }) => item as Row<Table>),
		nextCursor: last
			? Buffer.from(JSON.stringify([last.key, last.rowid])).toString('base64url')
			: null,
	};
}

export const mapPage = <From, To>(page: Page<From>, toView: (item: From) => To): Page<To> => ({
	items: page.items.map((item) => toView(item)),
	nextCursor: page.nextCursor,
});
