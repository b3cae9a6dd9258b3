import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { boolean, json, recordColumns } from '@/db/columns';
import type { TargetKind } from '@/domain/bank/claims';
import type { MatchStatus } from '@/domain/bank/schemas';
import type { BankAccess } from '@/server/bank/connector';

/** An account that is only imported has no provider id, access or consent. */
export const bankAccounts = sqliteTable(
	'bank_accounts',
	{
		...recordColumns(),
		/** Or the bank's own name for the account, where a statement gives no IBAN. */
		iban: text().notNull(),
		bankName: text(),
		providerAccountId: text(),
		access: json<BankAccess>(),
		consentExpires: text(),
		fetchedUntil: text(),
	},
	(table) => [uniqueIndex('bank_accounts_iban').on(table.businessId, table.iban)],
);

export const bankTxs = sqliteTable(
	'bank_txs',
	{
		...recordColumns(),
		accountId: text().notNull(),
		bookingDate: text().notNull(),
		amount: integer().notNull(),
		counterparty: text().notNull(),
		counterpartyIban: text(),
		purpose: text().notNull(),
		layout: text().notNull(),
		matchStatus: text().$type<MatchStatus>().notNull(),
		search: text().notNull(),
	},
	(table) => [
		index('bank_txs_list').on(table.businessId, table.bookingDate),
		index('bank_txs_status').on(table.businessId, table.matchStatus, table.bookingDate),
	],
);

export const paymentMatches = sqliteTable(
	'payment_matches',
	{
		...recordColumns(),
		txId: text().notNull(),
		kind: text().$type<TargetKind | 'movement'>().notNull(),
		docId: text().notNull(),
		paymentId: text().notNull(),
		/** With the transaction's sign. */
		amount: integer().notNull(),
		/** The payment was there before the match, and stays when the match is undone. */
		isLink: boolean().notNull(),
		number: text().notNull(),
		party: text().notNull(),
		/** With `iban`, what recognises this payer next time. */
		partyKey: text().notNull(),
		iban: text(),
	},
	(table) => [
		index('payment_matches_tx').on(table.txId),
		index('payment_matches_payer').on(table.businessId, table.iban, table.partyKey),
		uniqueIndex('payment_matches_payment').on(table.paymentId),
	],
);
