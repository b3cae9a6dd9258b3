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
