import { randomUUID } from 'node:crypto';

import { between, eq, sql } from 'drizzle-orm';

import { preparedOnce } from '@/db/connection';
import { bankTxs } from '@/db/tables/bank';
import { newEntries } from '@/domain/bank/duplicates';
import { groupBy } from '@/domain/bank/groupBy';
import type { Entry, Statement } from '@/domain/bank/statement';
import { earlier, later } from '@/domain/days';
import { sum, toDecimal } from '@/domain/money';
import { logEvent } from '@/server/records/events';
import { type Scope, visible } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

import { ensureAccount } from './accounts';

export interface ImportResult {
	added: number;
	duplicates: number;
	/** Entries that the bank has not booked yet, which are skipped. */
	pending: number;
	/** False if the bank's balances contradict the entries: a warning, not a refusal. */
	isBalanced: boolean;
}

export type AccountStatement = Statement & { account: string };

const { placeholder } = sql;

const insertTx = preparedOnce((db) =>
	db
		.insert(bankTxs)
		.values({
			id: placeholder('id'),
			businessId: placeholder('businessId'),
			version: 1,
			createdAt: placeholder('now'),
			accountId: placeholder('accountId'),
			bookingDate: placeholder('bookingDate'),
			amount: placeholder('amount'),
			counterparty: placeholder('counterparty'),
			counterpartyIban: placeholder('counterpartyIban'),
			purpose: placeholder('purpose'),
			layout: placeholder('layout'),
			matchStatus: placeholder('matchStatus'),
			search: placeholder('search'),
		})
		.prepare(),
);

function storedAround(scope: Scope, accountId: string, entries: Entry[]) {
	const days = entries.map(({ bookingDate }) => bookingDate);
	const period = between(bankTxs.bookingDate, days.reduce(earlier), days.reduce(later));
	return scope.db
		.select()
		.from(bankTxs)
		.where(visible(scope, bankTxs, eq(bankTxs.accountId, accountId), period))
		.all();
}

function searchOf({ counterparty, purpose, counterpartyIban, amount }: Entry): string {
	const decimal = toDecimal(amount);
	return searchText(counterparty, purpose, counterpartyIban, decimal, decimal.replace('.', ','));
}

function addEntries(scope: Scope, iban: string, statements: Statement[]): number {
	const entries = statements.flatMap((statement) => statement.entries);
	const layout = statements[0]?.layout;
	if (!layout || entries.length === 0) return 0;
	const { id: accountId } = ensureAccount(scope, iban);
	const { db, businessId, now } = scope;
	const fresh = newEntries(entries, layout, storedAround(scope, accountId, entries));
	for (const entry of fresh) {
		// A row of 0.00 is a notice from the bank, with nothing to match.
		const matchStatus = entry.amount === 0 ? 'ignored' : 'unmatched';
		const own = { id: randomUUID(), search: searchOf(entry), matchStatus };
		insertTx(db).run({ ...entry, ...own, businessId, now, accountId, layout });
	}
	if (fresh.length > 0) logEvent(scope, accountId, 'imported', { added: fresh.length });
	return fresh.length;
}

/**
 * Adds what is new, in the caller's transaction. Equal entries within one download are all real;
 * between downloads they are the same booking.
 */
export function storeStatements(scope: Scope, downloads: AccountStatement[][]): ImportResult {
	const added = sum(
		downloads
			.flatMap((download) => [...groupBy(download, ({ account }) => account)])
			.map(([iban, statements]) => addEntries(scope, iban, statements)),
	);
	const all = downloads.flat();
	return {
		added,
		duplicates: sum(all.map(({ entries }) => entries.length)) - added,
		pending: sum(all.map(({ pendingCount }) => pendingCount)),
		isBalanced: all.every(({ isBalanced }) => isBalanced),
	};
}
