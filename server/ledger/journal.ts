import { eq, inArray, sql } from 'drizzle-orm';

import { effects, postings } from '@/db/tables/ledger';
import type { Day } from '@/domain/days';
import { opposite, type Posting } from '@/domain/ledger/postings';
import { type Scope, visible } from '@/server/records/scope';

export type StoredPosting = typeof postings.$inferSelect & Pick<Posting, 'effects'>;

/** Appends to the journal. Call it in the transaction that stores `sourceId`. */
export function post(
	{ db, businessId, now }: Scope,
	sourceId: string,
	rows: (Posting & { reversalOf?: number | null })[],
): void {
	for (const { effects: own, reversalOf = null, ...posting } of rows) {
		if (posting.amount === 0) continue;
		const values = { ...posting, id: undefined, businessId, sourceId, reversalOf, createdAt: now };
		const postingId = Number(db.insert(postings).values(values).run().lastInsertRowid);
		const felt = own.filter(
			(effect) => (effect.taxDate ?? effect.cashDate) && (effect.net || effect.vat),
		);
		if (felt.length === 0) continue;
		db.insert(effects)
			.values(felt.map((effect) => ({ ...effect, postingId, businessId })))
			.run();
	}
}

/** The postings of these sources that still stand: neither reversals nor reversed. */
export function standingPostings(scope: Scope, sourceIds: string[]): StoredPosting[] {
	// The unary plus keeps SQLite on the source's index.
	const isOwn = sql`+${postings.businessId} = ${scope.businessId}`;
	const rows = scope.db
		.select({ posting: postings, effect: effects })
		.from(postings)
		.leftJoin(effects, eq(effects.postingId, postings.id))
		.where(sql`${inArray(postings.sourceId, sourceIds)} and ${isOwn}`)
		.orderBy(postings.id)
		.all();
	const byId = new Map<number, StoredPosting>();
	for (const { posting, effect } of rows) {
		const stored = byId.get(posting.id) ?? { ...posting, effects: [] };
		if (effect) stored.effects.push(effect);
		byId.set(posting.id, stored);
	}
	const reversed = new Set(rows.map(({ posting }) => posting.reversalOf));
	return [...byId.values()].filter(({ id, reversalOf }) => !reversalOf && !reversed.has(id));
}

/** Undoes what `sourceId` posted: on the original dates if it was a mistake, else on `day`. */
export function reverse(scope: Scope, sourceId: string, day?: Day): void {
	const reversals = standingPostings(scope, [sourceId]).map((posting) => ({
		...opposite(posting, day),
		reversalOf: posting.id,
	}));
	post(scope, sourceId, reversals);
}

export const hasPostings = (scope: Scope): boolean =>
	!!scope.db
		.select({ id: postings.id })
		.from(postings)
		.where(visible(scope, postings))
		.limit(1)
		.get();
