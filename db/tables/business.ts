import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { json } from '@/db/columns';
import type { Regimes } from '@/domain/business/regimes';
import type { BusinessProfile } from '@/domain/business/schemas';

export const businesses = sqliteTable('businesses', {
	id: text().primaryKey(),
	version: integer().notNull(),
	createdAt: text().notNull(),
	profile: json<BusinessProfile>().notNull(),
	regimes: json<Regimes>().notNull(),
	firstInvoiceNo: integer().notNull(),
	/** Set when the last owner leaves. The business is read-only until this day, and then purged. */
	retainedUntil: text(),
	/** Set by a restore, until the owner has confirmed the last invoice number and export. */
	restoredAt: text(),
});

/** The last number given out, per series and year of the issue date. */
export const counters = sqliteTable(
	'counters',
	{
		businessId: text().notNull(),
		series: text().$type<'invoice' | 'quote'>().notNull(),
		year: integer().notNull(),
		last: integer().notNull(),
	},
	(table) => [primaryKey({ columns: [table.businessId, table.series, table.year] })],
);
