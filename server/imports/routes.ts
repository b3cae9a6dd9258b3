import { type Context, Hono } from 'hono';

import { importInput } from '@/domain/imports/schemas';
import { allowOffice, allowOwner, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body } from '@/server/http/input';
import type { Scope } from '@/server/records/scope';
import { CSV_TYPE } from '@/server/spreadsheets/csv';

import { customersCsv, itemsCsv } from './exportLists';
import { previewImport, runImport } from './importList';

export const importRoutes = new Hono<ApiEnv>()
	.post('/preview', allowOffice, body(importInput), async (c) =>
		c.json(await previewImport(c.var.scope, c.req.valid('json'))),
	)
	.post('/', allowOffice, body(importInput), async (c) =>
		c.json(await runImport(c.var.scope, c.req.valid('json')), 201),
	);

const asFile = (name: string, write: (scope: Scope) => Uint8Array) => (c: Context<ApiEnv>) =>
	download(c, {
		name: `${name}_${c.var.scope.today}.csv`,
		contentType: CSV_TYPE,
		bytes: write(c.var.scope),
	});

export const csvRoutes = new Hono<ApiEnv>()
	.get('/customers', allowOwner, asFile('Kunden', customersCsv))
	.get('/items', allowOwner, asFile('Katalog', itemsCsv));
