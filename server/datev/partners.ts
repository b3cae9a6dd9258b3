import { and, eq, isNull, sql } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { customers } from '@/db/tables/customers';
import { partnerAccounts } from '@/db/tables/datev';
import { suppliers } from '@/db/tables/documents';
import { postings } from '@/db/tables/ledger';
import { SUNDRY } from '@/domain/datev/bookkeeper';
import type { PartnerRecord } from '@/domain/datev/masterData';
import { freeNumbers } from '@/domain/datev/personNumbers';
import type { PersonRole } from '@/domain/datev/schemas';
import { refuse } from '@/server/http/refusal';
import { type Scope, visible } from '@/server/records/scope';

import { getAdviser } from './adviser';
import { isPending, select } from './pending';

export const isAnyOf = (ids: string[]) =>
	sql`(select value from json_each(${JSON.stringify(ids)}))`;

/** Gives out numbers in order, each after the last one ever given. */
export function numberDispenser(scope: Scope, role: PersonRole): () => number {
	const given = scope.db
		.select({ number: partnerAccounts.number, assigned: partnerAccounts.assigned })
		.from(partnerAccounts)
		.where(visible(scope, partnerAccounts, eq(partnerAccounts.role, role)))
		.all();
	const last = given.reduce((highest, { assigned }) => Math.max(highest, assigned ?? 0), 0);
	const taken = new Set(given.map(({ number }) => number));
	const free = freeNumbers(role, getAdviser(scope).accountLength, last, taken);
	return () => free.next().value ?? refuse('accountLength', 'numbersUsedUp');
}

function unnumbered(scope: Scope) {
	const isViaSundry = getAdviser(scope).withPayments
		? sql`0`
		: sql`kind = 'expense' and account = 'bank'`;
	return scope.db.all<{ id: string; role: PersonRole }>(sql`
		select coalesce(partner_id, ${SUNDRY.id}) as id,
			iif('debtor' in (account, contra), 'debtor', 'creditor') as role, min(postings.id) as first
		from ${postings}
		where ${isPending(scope, select(scope, { to: scope.today }))}
			and (partner_id is not null or (${isViaSundry}))
			and coalesce(partner_id, ${SUNDRY.id}) not in (
				select partner_id from ${partnerAccounts} where ${visible(scope, partnerAccounts)})
		group by 1 order by first`);
}

/** Numbers the customers and suppliers that have come into the journal, in that order. */
export function assignNumbers(scope: Scope): void {
	const newcomers = unnumbered(scope);
	if (newcomers.length === 0) return;
	atomically(scope, () => {
		const next = {
			debtor: numberDispenser(scope, 'debtor'),
			creditor: numberDispenser(scope, 'creditor'),
		};
		const { businessId } = scope;
		const [partnerId, role, number] = ['id', 'role', 'number'].map(sql.placeholder);
		const values = { partnerId: sql`${partnerId}`, role: sql`${role}`, number: sql`${number}` };
		const insert = scope.db
			.insert(partnerAccounts)
			.values({ ...values, businessId, assigned: values.number })
			.prepare();
		for (const partner of newcomers) insert.run({ ...partner, number: next[partner.role]() });
	});
}

export function fixNumbers(scope: Scope, partnerIds: string[], exportId: string): void {
	const isNew = and(
		isNull(partnerAccounts.exportId),
		sql`${partnerAccounts.partnerId} in ${isAnyOf(partnerIds)}`,
	);
	scope.db
		.update(partnerAccounts)
		.set({ exportId })
		.where(visible(scope, partnerAccounts, isNew))
		.run();
}

/** Looks each partner up once. Its `number` is the stored one. */
export function partnerFinder(scope: Scope): (partnerId: string) => PartnerRecord {
	const { partnerId } = partnerAccounts;
	const query = scope.db
		.select({
			number: partnerAccounts.number,
			name: sql<string>`coalesce(${customers.name}, ${suppliers.name}, ${SUNDRY.name})`,
			isFirm: sql`${customers.kind} is not 'b2c'`.mapWith(Boolean),
			vatId: sql<string | null>`coalesce(${customers.vatId}, ${suppliers.vatId})`,
			address: customers.address,
			email: customers.email,
		})
		.from(partnerAccounts)
		.leftJoin(customers, visible(scope, customers, eq(customers.id, partnerId)))
		.leftJoin(suppliers, visible(scope, suppliers, eq(suppliers.id, partnerId)))
		.where(visible(scope, partnerAccounts, eq(partnerId, sql.placeholder('id'))))
		.prepare();
	const known = new Map<string, PartnerRecord>();
	return (id) => {
		const partner = known.get(id) ?? query.get({ id });
		if (!partner) throw new Error(`Partner ${id} has no number`);
		known.set(id, partner);
		return partner;
	};
}
