import { eq, sql } from 'drizzle-orm';

import { preparedOnce } from '@/db/connection';
import { businesses } from '@/db/tables/business';
import { regimeOn } from '@/domain/business/regimes';
import { refuse } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import { countersOf, nextNumber } from './numbers';

export type Business = typeof businesses.$inferSelect;

const businessQuery = preparedOnce((db) =>
	db
		.select()
		.from(businesses)
		.where(eq(businesses.id, sql.placeholder('id')))
		.prepare(),
);

export const getBusiness = (scope: Scope): Business =>
	businessQuery(scope.db).get({ id: scope.businessId }) ??
	refuse('business', 'needsSetup', { status: 403 });

/** `smallBusiness` and `vatMethod` are today's; `regimes` has them for any day. */
export function businessView(scope: Scope) {
	const business = getBusiness(scope);
	const { id, version, profile, regimes } = business;
	const { smallBusiness, vatMethod } = regimeOn(regimes, scope.today);
	return {
		id,
		version,
		...profile,
		smallBusiness,
		vatMethod,
		regimes,
		nextInvoiceNo: nextNumber(scope, business, 'invoice', scope.today).serial,
		hasIssued: countersOf(scope, 'invoice').length > 0,
	};
}

export type BusinessView = ReturnType<typeof businessView>;
