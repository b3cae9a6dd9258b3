import { min } from 'drizzle-orm';

import { postings } from '@/db/tables/ledger';
import { createBookkeeper } from '@/domain/datev/bookkeeper';
import { itemKey } from '@/domain/datev/rows';
import { modesOf } from '@/domain/datev/yearBooks';
import type { Day } from '@/domain/days';
import { type Scope, visible } from '@/server/records/scope';

import { arrangementOf } from './adviser';
import { entryPages } from './entries';
import { partnerFinder } from './partners';
import type { Selection } from './pending';

function itemStarts(scope: Scope): Map<string, Day> {
	const { partnerId, reference, bookingDate } = postings;
	const items = scope.db
		.select({ partnerId, reference, start: min(bookingDate) })
		.from(postings)
		.where(visible(scope, postings))
		.groupBy(partnerId, reference)
		.all();
	return new Map(items.map((item) => [itemKey(item), item.start ?? '']));
}

/** The one way from the journal to DATEV rows: the preview and the export both take it. */
export function dueRows(scope: Scope, selection: Selection) {
	const arrangement = arrangementOf(scope);
	const modes = modesOf(arrangement);
	const partnerOf = partnerFinder(scope);
	const bookkeeper = createBookkeeper(arrangement, {
		partnerOf,
		itemStarts: modes.size > 1 ? itemStarts(scope) : undefined,
	});
	function* pages() {
		for (const entries of entryPages(scope, selection, modes.has('paymentsOnly'))) {
			yield entries.flatMap(bookkeeper.rowsOf);
		}
	}
	return { arrangement, bookkeeper, partnerOf, pages };
}

export type DueRows = ReturnType<typeof dueRows>;
