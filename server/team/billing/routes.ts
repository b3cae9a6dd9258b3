import { Hono } from 'hono';

import { customers } from '@/db/tables/customers';
import { billHoursInput } from '@/domain/team/schemas';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { body } from '@/server/http/input';
import { getRecord } from '@/server/records/records';
import { docView } from '@/server/sales/views';

import { billHours } from './billHours';
import { unbilledByAssignment } from './unbilled';

export const billingRoutes = new Hono<ApiEnv>()
	.get('/customers/:id/hours', allowOffice, (c) => {
		const customer = getRecord(c.var.scope, customers, c.req.param('id'));
		return c.json({ items: unbilledByAssignment(c.var.scope, customer.id), nextCursor: null });
	})
	.post('/docs/:id/hours', allowOffice, body(billHoursInput), (c) => {
		const { scope } = c.var;
		return c.json(docView(scope, billHours(scope, c.req.param('id'), c.req.valid('json'))));
	});
