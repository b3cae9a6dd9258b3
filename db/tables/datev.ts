import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import { boolean, json, recordColumns } from '@/db/columns';
import type { AdviserSettings, Chart, PersonRole } from '@/domain/datev/schemas';
import type { Slot } from '@/domain/datev/standardAccounts';
import type { ExportedYear } from '@/domain/datev/yearBooks';
import type { Finding } from '@/domain/findings';

/** One per business, under the business's id. */
export const advisers = sqliteTable('advisers', {
	...recordColumns(),
	settings: json<AdviserSettings>().notNull(),
});

export const accountOverrides = sqliteTable(
	'account_overrides',
	{
		businessId: text().notNull(),
		chart: text().$type<Chart>().notNull(),
		slot: text().$type<Slot>().notNull(),
		fromYear: integer().notNull(),
		account: text().notNull(),
		label: text(),
	},
	({ businessId, chart, slot, fromYear }) => [
		primaryKey({ columns: [businessId, chart, slot, fromYear] }),
	],
);

/** A row outlives its customer or supplier, so that no number is given out twice. */
export const partnerAccounts = sqliteTable(
	'partner_accounts',
	{
		businessId: text().notNull(),
		partnerId: text().notNull(),
		role: text().$type<PersonRole>().notNull(),
		/** As `domain/datev/personNumbers.ts` stores it. */
		number: integer().notNull(),
		/** What the app gave out; it differs from `number` once the owner has chosen one. */
		assigned: integer(),
		/** The first export that held it. From then on the number is fixed. */
		exportId: text(),
	},
	({ businessId, partnerId, number }) => [
		primaryKey({ columns: [businessId, partnerId] }),
		unique('partner_accounts_number').on(businessId, number),
	],
);

export const datevExports = sqliteTable(
	'datev_exports',
	{
		...recordColumns(),
		status: text().$type<'running' | 'done' | 'failed' | 'withdrawn'>().notNull(),
		from: text(),
		to: text().notNull(),
		withPayments: boolean().notNull(),
		count: integer().notNull().default(0),
		fileKey: text(),
		/** No posting of the business before this one was left pending. */
		firstPendingId: integer().notNull().default(0),
		years: json<ExportedYear[]>().notNull().default([]),
		failure: json<Finding>(),
		mailedTo: text(),
		mailedAt: text(),
	},
	(table) => [index('datev_exports_list').on(table.businessId, table.createdAt)],
);

/** The key is what hands each posting over once only. */
export const exportedPostings = sqliteTable('exported_postings', {
	postingId: integer().primaryKey(),
	exportId: text().notNull(),
});
