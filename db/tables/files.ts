import { blob, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { boolean, recordColumns } from '@/db/columns';

/** The `id` is the API's `fileKey`. */
export const files = sqliteTable('files', {
	...recordColumns(),
	memberId: text(),
	isOwnerOnly: boolean().notNull(),
	name: text().notNull(),
	contentType: text().notNull(),
	size: integer().notNull(),
});

/** Apart from `files`, so that looking a file up never reads it. */
export const fileBytes = sqliteTable('file_bytes', {
	fileKey: text()
		.primaryKey()
		.references(() => files.id, { onDelete: 'cascade' }),
	bytes: blob({ mode: 'buffer' }).notNull(),
});
