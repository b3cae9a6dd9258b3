import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccountRole, PostingKind, TaxCase } from '@/domain/ledger/postings';

/** The journal; `domain/ledger/postings.ts` explains the columns. Rows are only ever appended. */
export const postings = sqliteTable(
	'postings',
	{
		id: integer().primaryKey({ autoIncrement: true }),
		businessId: text().notNull(),
		/** The invoice, settlement, expense or movement that caused the row. */
		sourceId: text().notNull(),
		reversalOf: integer(),
		createdAt: text().notNull(),
		kind: text().$type<PostingKind>().notNull(),
		bookingDate: text().notNull(),
		taxDate: text().notNull(),
		amount: integer().notNull(),
		account: text().$type<AccountRole>().notNull(),
		contra: text().$type<AccountRole>().notNull(),
		taxCase: text().$type<TaxCase>(),
		partnerId: text(),
		reference: text().notNull(),
		text: text().notNull(),
		salesDocId: text(),
		documentId: text(),
		dueDate: text(),
		serviceDate: text(),
		vatId: text(),
	},
	(table) => [
		index('postings_date').on(table.businessId, table.bookingDate),
		index('postings_private')
			.on(table.businessId, table.bookingDate)
			.where(sql`account = 'privateDeposit' or contra = 'privateDeposit'`),
		index('postings_source').on(table.sourceId),
		index('postings_reversal')
			.on(table.reversalOf)
			.where(sql`reversal_of is not null`),
	],
);

/** Both indexes cover the sums of a period, so those never touch the table. */
export const effects = sqliteTable(
	'effects',
	{
		postingId: integer()
			.notNull()
			.references(() => postings.id, { onDelete: 'cascade' }),
		businessId: text().notNull(),
		role: text().$type<AccountRole>().notNull(),
		taxCase: text().$type<TaxCase>(),
		net: integer().notNull(),
		vat: integer().notNull(),
		taxDate: text(),
		cashDate: text(),
	},
	({ postingId, businessId, taxDate, cashDate, role, taxCase, net, vat }) => [
		index('effects_posting').on(postingId),
		index('effects_tax').on(businessId, taxDate, taxCase, net, vat),
		index('effects_cash').on(businessId, cashDate, role, taxCase, net, vat),
	],
);
