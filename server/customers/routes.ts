import { eq } from 'drizzle-orm';
import { Hono } from 'hono';

import { customers } from '@/db/tables/customers';
import { customerInput } from '@/domain/customers/schemas';
import { flag, listQuery, patchOf, withId } from '@/domain/fields';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage, mapPage } from '@/server/records/pages';
import { checkVersion, createOnce, getRecord } from '@/server/records/records';
import { customerBalance } from '@/server/sales/overview';

import { addCustomer, changeCustomer, customerView, deleteCustomer } from './customers';

export const customerRoutes = new Hono<ApiEnv>()
	.get('/', allowOffice, query(listQuery.extend({ archived: flag.optional() })), (c) => {
		const { archived = false, ...list } = c.req.valid('query');
		const page = listPage(c.var.scope, customers, list, {
			sort: customers.search,
			search: customers.search,
			where: eq(customers.archived, archived),
		});
		return c.json(mapPage(page, customerView));
	})
	.post('/', allowOffice, body(customerInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		const customer = createOnce(scope, customers, input, (id) => addCustomer(scope, input, id));
		return c.json(customerView(customer), 201);
	})
	.get('/:id', allowOffice, (c) => {
		const customer = getRecord(c.var.scope, customers, c.req.param('id'));
		return c.json({ ...customerView(customer), ...customerBalance(c.var.scope, customer.id) });
	})
	.patch('/:id', allowOffice, body(patchOf(customerInput)), (c) => {
		const { version, ...fields } = c.req.valid('json');
		const customer = getRecord(c.var.scope, customers, c.req.param('id'));
		checkVersion(customer, version);
		return c.json(customerView(changeCustomer(c.var.scope, customer, fields)));
	})
	.delete('/:id', allowOffice, (c) => {
		deleteCustomer(c.var.scope, c.req.param('id'));
		return c.json({});
	});
