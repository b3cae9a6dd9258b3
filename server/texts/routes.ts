import { Hono } from 'hono';

import { atomically } from '@/db/connection';
import { texts } from '@/db/tables/sales';
import { listQuery, patchOf, withId } from '@/domain/fields';
import { textInput } from '@/domain/sales/schemas';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage } from '@/server/records/pages';
import {
	checkVersion,
	createOnce,
	deleteRecord,
	getRecord,
	insertRecord,
	updateRecord,
} from '@/server/records/records';

import { keepOnlyDefault } from './texts';

export const textRoutes = new Hono<ApiEnv>()
	.get('/', allowOffice, query(listQuery), (c) =>
		c.json(listPage(c.var.scope, texts, c.req.valid('query'), { sort: texts.name })),
	)
	.post('/', allowOffice, body(textInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		const add = (id: string) => keepOnlyDefault(scope, insertRecord(scope, texts, input, id));
		return c.json(createOnce(scope, texts, input, add), 201);
	})
	.patch('/:id', allowOffice, body(patchOf(textInput)), (c) => {
		const { scope } = c.var;
		const { version, ...fields } = c.req.valid('json');
		const text = getRecord(scope, texts, c.req.param('id'));
		checkVersion(text, version);
		return c.json(
			atomically(scope, () => keepOnlyDefault(scope, updateRecord(scope, texts, text, fields))),
		);
	})
	.delete('/:id', allowOffice, (c) => {
		deleteRecord(c.var.scope, texts, c.req.param('id'));
		return c.json({});
	});
