import { preparedOnce } from '@/db/connection';
import type { Target } from '@/domain/bank/claims';
import { createMatcher } from '@/domain/bank/matcher';
import { earlier, later } from '@/domain/days';
import type { Scope } from '@/server/records/scope';

import type { BankTx } from './book';
import { expenseBook } from './expenseBook';
import { invoiceBook } from './invoiceBook';

interface Matcher {
	key: string;
	targets: Target[];
	suggest: ReturnType<typeof createMatcher>;
}

const cacheOf = preparedOnce((db) => ({
	// Between them, these two count every write by this connection and by any other.
	writes: db.$client.prepare('select total_changes(), data_version from pragma_data_version').raw(),
	latest: undefined as Matcher | undefined,
}));

/** Indexing all that is open costs more than a page of suggestions, so it is kept until any write. */
export function matcherFor(scope: Scope, txs: BankTx[]): Matcher {
	const days = txs.map(({ bookingDate }) => bookingDate);
	const amounts = txs.map(({ amount }) => amount);
	const span = { from: days.reduce(earlier), to: days.reduce(later), amounts };
	const books = [invoiceBook, expenseBook].map((book) => ({
		book,
		recorded: book.recorded(scope, span),
	}));
	const paymentIds = books.flatMap(({ recorded }) => recorded.map(({ id }) => id));
	const cache = cacheOf(scope.db);
	const key = JSON.stringify([scope.businessId, cache.writes.get(), paymentIds]);
	if (cache.latest?.key !== key) {
		const targets = books.flatMap(({ book, recorded }) => book.targets(scope, recorded));
		cache.latest = { key, targets, suggest: createMatcher(targets) };
	}
	return cache.latest;
}
