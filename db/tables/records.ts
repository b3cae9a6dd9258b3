import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { json } from '@/db/columns';

/** The body that a client-made id first came with, to tell a repeat from a clash. */
export const createRequests = sqliteTable('create_requests', {
	id: text().primaryKey(),
	businessId: text().notNull(),
	bodyHash: text().notNull(),
});

export type EventDetail = Record<string, string | number | boolean | string[] | null | undefined>;

/** Who changed the state of what, and when. */
export const events = sqliteTable(
	'events',
	{
		id: integer().primaryKey(),
		businessId: text().notNull(),
		subjectId: text().notNull(),
		action: text().notNull(),
		/** Null for a customer on the quote page, and for the server itself. */
		memberId: text(),
		at: text().notNull(),
		detail: json<EventDetail>().notNull(),
	},
	(table) => [
		index('events_subject').on(table.subjectId),
		index('events_action').on(table.businessId, table.action, table.at),
	],
);
