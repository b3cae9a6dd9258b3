import { Hono } from 'hono';

import { customers } from '@/db/tables/customers';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { visible } from '@/server/records/scope';
import { quoteTotals, receivableTotals, smallBusinessWarning } from '@/server/sales/overview';

export const homeRoutes = new Hono<ApiEnv>().get('/', allowOffice, (c) => {
	const { scope } = c.var;
	const customer = scope.db
		.select({ id: customers.id })
		.from(customers)
		.where(visible(scope, customers))
		.limit(1)
		.get();
	return c.json({
		...receivableTotals(scope),
		quotes: quoteTotals(scope),
		hasCustomers: customer !== undefined,
		smallBusinessWarning: smallBusinessWarning(scope),
	});
});
