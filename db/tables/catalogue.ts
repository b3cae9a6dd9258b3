import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '@/db/columns';
import type { VatRate } from '@/domain/fields';
import type { ZeroReason } from '@/domain/sales/taxCases';

export const items = sqliteTable(
	'items',
	{
		...recordColumns(),
		name: text().notNull(),
		description: text(),
		unit: text().notNull(),
		/** A decimal string, since a unit price has up to four places. */
		netPrice: text().notNull(),
		vatRate: integer().$type<VatRate>().notNull(),
		zeroReason: text().$type<ZeroReason>(),
		labourPercent: text(),
		/** Starts with the name, so it is the sort key too. */
		search: text().notNull(),
	},
	(table) => [index('items_list').on(table.businessId, table.search)],
);
