import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { boolean, json, recordColumns } from '@/db/columns';
import type { CustomerKind } from '@/domain/customers/schemas';
import type { Address } from '@/domain/fields';
import type { LetterLanguage } from '@/domain/languages';

export const customers = sqliteTable(
	'customers',
	{
		...recordColumns(),
		name: text().notNull(),
		kind: text().$type<CustomerKind>().notNull(),
		address: json<Address>().notNull(),
		email: text(),
		phone: text(),
		contactName: text(),
		vatId: text(),
		leitwegId: text(),
		registerNumber: text(),
		reverseChargeUntil: text(),
		language: text().$type<LetterLanguage>().notNull(),
		paymentDays: integer(),
		notes: text(),
		archived: boolean().notNull(),
		/** Starts with the name, so it is the sort key too. */
		search: text().notNull(),
	},
	(table) => [index('customers_list').on(table.businessId, table.archived, table.search)],
);
