import { eq, inArray } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { customers } from '@/db/tables/customers';
import { partnerAccounts } from '@/db/tables/datev';
import { suppliers } from '@/db/tables/documents';
import { personRange, toPersonNumber, toStoredNumber } from '@/domain/datev/personNumbers';
import type { PersonRole } from '@/domain/datev/schemas';
import type { ListQuery } from '@/domain/fields';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { listPage, mapPage } from '@/server/records/pages';
import { getRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { getAdviser } from './adviser';
import { assignNumbers, numberDispenser } from './partners';
import { refuseWhileRunning } from './running';

const TABLES = { debtor: customers, creditor: suppliers };

const accountsWhere = (scope: Scope, where: Parameters<typeof visible>[2]) =>
	scope.db
		.select()
		.from(partnerAccounts)
		.where(visible(scope, partnerAccounts, where))
		.all();

/** All customers or suppliers. One with no posting yet has no number, unless the owner gave one. */
export function listPartners(scope: Scope, { role, ...query }: ListQuery & { role: PersonRole }) {
	const { accountLength } = getAdviser(scope);
	assignNumbers(scope);
	const table = TABLES[role];
	const page = listPage(scope, table, query, { sort: table.search, search: table.search });
	const ids = page.items.map(({ id }) => id);
	const accounts = accountsWhere(scope, inArray(partnerAccounts.partnerId, ids));
	return mapPage(page, ({ id, name }) => {
		const own = accounts.find(({ partnerId }) => partnerId === id);
		const account = own ? String(toPersonNumber(own.number, accountLength)) : null;
		return { id, name, role, account, isFixed: Boolean(own?.exportId) };
	});
}

export type PartnerView = ReturnType<typeof listPartners>['items'][number];

/** A number that the app gave to someone else, and has not exported, yields to the adviser's. */
function makeWay(scope: Scope, number: number, partnerId: string): void {
	const [holder] = accountsWhere(scope, eq(partnerAccounts.number, number));
	if (!holder || holder.partnerId === partnerId) return;
	if (holder.exportId || holder.assigned !== number) refuse('account', 'accountTaken');
	const next = numberDispenser(scope, holder.role)();
	scope.db
		.update(partnerAccounts)
		.set({ number: next, assigned: next })
		.where(visible(scope, partnerAccounts, eq(partnerAccounts.number, number)))
		.run();
}

export function chooseNumber(
	scope: Scope,
	partnerId: string,
	{ role, account }: { role: PersonRole; account: string },
): PartnerView {
	refuseWhileRunning(scope);
	const { id, name } = getRecord(scope, TABLES[role], partnerId);
	const { accountLength } = getAdviser(scope);
	const range = personRange(role, accountLength);
	if (+account < range.min || +account > range.max) {
		refuse('account', 'numberRange', { params: range });
	}
	const number = toStoredNumber(Number(account), accountLength);
	return atomically(scope, () => {
		const [own] = accountsWhere(scope, eq(partnerAccounts.partnerId, id));
		if (own?.exportId) refuse('account', 'numberFixed', { status: 409 });
		makeWay(scope, number, id);
		const target = [partnerAccounts.businessId, partnerAccounts.partnerId];
		scope.db
			.insert(partnerAccounts)
			.values({ businessId: scope.businessId, partnerId: id, role, number })
			.onConflictDoUpdate({ target, set: { number } })
			.run();
		logEvent(scope, id, 'numberChosen', { account });
		return { id, name, role, account: String(Number(account)), isFixed: false };
	});
}
