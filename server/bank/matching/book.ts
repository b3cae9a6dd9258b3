import { and, between, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { bankTxs } from '@/db/tables/bank';
import {
	type Claim,
	type RecordedPayment,
	RECORDING_SLACK_DAYS,
	type Target,
} from '@/domain/bank/claims';
import { addDays, type Day } from '@/domain/days';
import type { Cents } from '@/domain/money';
import type { RecordTable } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

export type BankTx = typeof bankTxs.$inferSelect;

/** The days and amounts of the transactions for which targets are wanted. */
export interface Span {
	from: Day;
	to: Day;
	amounts: Cents[];
}

export type Recorded = RecordedPayment & { docId: string };

/** How a payment is taken back, or marked as having its transaction. */
export interface Payments {
	undo(scope: Scope, paymentId: string): void;
	setTx?(scope: Scope, paymentId: string, txId: string | null): void;
}

/** Invoices or expenses, as the bank sees them. */
export interface Book extends Payments {
	/** The unlinked payments that transactions of the span could be. */
	recorded(scope: Scope, span: Span): Recorded[];
	/** All that is open, and the documents of these payments. */
	targets(scope: Scope, recorded: Recorded[]): Target[];
	find(scope: Scope, docId: string): Target | undefined;
	/** Records the payment with its postings, and gives its id. */
	pay(scope: Scope, tx: BankTx, claim: Claim): string;
}

const A_YEAR = 366;

/** The documents of these payments. `is true` keeps SQLite from scanning the business's index. */
export function documentsOf(
	scope: Scope,
	table: RecordTable,
	payments: Recorded[],
	where: SQL,
): SQL {
	const ids = JSON.stringify(payments.map(({ docId }) => docId));
	return sql`${table.id} in (select value from json_each(${ids})) and ${visible(scope, table, where)} is true`;
}

/** Recorded on nearly those days, or within a year of them with one of the amounts. */
export function liesIn({ from, to, amounts }: Span, date: SQLiteColumn, amount: SQLiteColumn) {
	const within = (days: number) => between(date, addDays(from, -days), addDays(to, days));
	return and(within(A_YEAR), or(within(RECORDING_SLACK_DAYS), inArray(amount, amounts)));
}
