import { Hono } from 'hono';

import { items } from '@/db/tables/catalogue';
import { itemInput } from '@/domain/catalogue/schemas';
import { listQuery, patchOf, withId } from '@/domain/fields';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage, mapPage } from '@/server/records/pages';
import { checkVersion, createOnce, deleteRecord, getRecord } from '@/server/records/records';

import { addItem, changeItem, itemView } from './items';

const BY_NAME = { sort: items.search, search: items.search };

export const itemRoutes = new Hono<ApiEnv>()
	.get('/', allowOffice, query(listQuery), (c) =>
		c.json(mapPage(listPage(c.var.scope, items, c.req.valid('query'), BY_NAME), itemView)),
	)
	.post('/', allowOffice, body(itemInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		return c.json(
			itemView(createOnce(scope, items, input, (id) => addItem(scope, input, id))),
			201,
		);
	})
	.get('/:id', allowOffice, (c) =>
		c.json(itemView(getRecord(c.var.scope, items, c.req.param('id')))),
	)
	.patch('/:id', allowOffice, body(patchOf(itemInput)), (c) => {
		const { version, ...fields } = c.req.valid('json');
		const item = getRecord(c.var.scope, items, c.req.param('id'));
		checkVersion(item, version);
		return c.json(itemView(changeItem(c.var.scope, item, fields)));
	})
	.delete('/:id', allowOffice, (c) => {
		deleteRecord(c.var.scope, items, c.req.param('id'));
		return c.json({});
	});
