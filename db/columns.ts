import { integer, text } from 'drizzle-orm/sqlite-core';

export const boolean = () => integer({ mode: 'boolean' });

export const json = <Value>() => text({ mode: 'json' }).$type<Value>();

/** What every record of a business has. `server/records` reads and writes tables that have these. */
export const recordColumns = () => ({
	id: text().primaryKey(),
	businessId: text().notNull(),
	version: integer().notNull(),
	createdAt: text().notNull(),
});
