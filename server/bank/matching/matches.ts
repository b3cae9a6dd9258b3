import { inArray, sql } from 'drizzle-orm';

import { paymentMatches } from '@/db/tables/bank';
import { type Cents, sum } from '@/domain/money';
import type { Scope } from '@/server/records/scope';

import type { BankTx } from './book';

export type PaymentMatch = typeof paymentMatches.$inferSelect;

/** The matches of transactions that the caller has been given, as they were made. */
export const matchesOf = ({ db }: Scope, txs: BankTx[]): PaymentMatch[] =>
	db
		.select()
		.from(paymentMatches)
		.where(
			inArray(
				paymentMatches.txId,
				txs.map(({ id }) => id),
			),
		)
		.orderBy(sql`rowid`)
		.all();

/** What is not assigned yet, with the transaction's sign. */
export const restOf = (tx: BankTx, matches: PaymentMatch[]): Cents =>
	tx.amount - sum(matches.map(({ amount }) => amount));
