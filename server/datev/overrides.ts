import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { accountOverrides } from '@/db/tables/datev';
import { accountOf, checkOverride, overrideOf, standardAccount } from '@/domain/datev/accounts';
import type { AccountInput } from '@/domain/datev/schemas';
import { groupOf, isSlot, type Slot, SLOTS } from '@/domain/datev/standardAccounts';
import { chartOfYear } from '@/domain/datev/yearBooks';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { type Scope, visible } from '@/server/records/scope';

import { arrangementOf } from './adviser';
import { refuseWhileRunning } from './running';

/** Every account that a fiscal year's rows can have. */
export function accountsView(scope: Scope, year: number) {
	const books = chartOfYear(arrangementOf(scope), year);
	const items = SLOTS.map((slot) => {
		const own = overrideOf(books, slot);
		return {
			slot,
			group: groupOf(slot),
			...accountOf(books, slot),
			standard: standardAccount(books, slot),
			label: own?.label ?? null,
			fromYear: own?.fromYear ?? null,
		};
	});
	return { items, nextCursor: null, chart: books.chart, accountLength: books.accountLength };
}

export type AccountView = ReturnType<typeof accountsView>['items'][number];

export const slotNamed = (name: string): Slot =>
	isSlot(name) ? name : refuse('id', 'notFound', { status: 404 });

/** Applies from `year` until a later year has its own. */
export function overrideAccount(scope: Scope, slot: Slot, input: AccountInput): void {
	refuseWhileRunning(scope);
	const { year, account, label = null } = input;
	const books = chartOfYear(arrangementOf(scope), year);
	refuseIfAny(checkOverride(books, slot, account));
	const { chart, fromYear, businessId } = accountOverrides;
	atomically(scope, () => {
		const key = { businessId: scope.businessId, chart: books.chart, slot, fromYear: year };
		scope.db
			.insert(accountOverrides)
			.values({ ...key, account, label })
			.onConflictDoUpdate({
				target: [businessId, chart, accountOverrides.slot, fromYear],
				set: { account, label },
			})
			.run();
		logEvent(scope, scope.businessId, 'accountOverridden', { slot, year, account });
	});
}

/** Goes back to the standard account from `year` on; earlier years keep theirs. */
export function resetAccount(scope: Scope, slot: Slot, year: number): void {
	const books = chartOfYear(arrangementOf(scope), year);
	const { chart, fromYear } = accountOverrides;
	const isThisOne = [eq(accountOverrides.slot, slot), eq(chart, books.chart), eq(fromYear, year)];
	atomically(scope, () => {
		overrideAccount(scope, slot, { year, account: standardAccount(books, slot).number });
		if (overrideOf({ ...books, year: year - 1 }, slot)) return;
		scope.db
			.delete(accountOverrides)
			.where(visible(scope, accountOverrides, ...isThisOne))
			.run();
	});
}
