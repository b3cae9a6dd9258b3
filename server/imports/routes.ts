import { type Context, Hono } from 'hono';

import { importInput } from '@/domain/imports/schemas';
import { docListQuery } from '@/domain/sales/schemas';
import { allowOffice, allowOwner, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body, query } from '@/server/http/input';
import { CSV_TYPE } from '@/server/spreadsheets/csv';

import { customersCsv, itemsCsv } from './exportLists';
import { salesCsv } from './exportSales';
import { previewImport, runImport } from './importList';

export const importRoutes = new Hono<ApiEnv>()
	.post('/preview', allowOffice, body(importInput), async (c) =>
		c.json(await previewImport(c.var.scope, c.req.valid('json'))),
	)
	.post('/', allowOffice, body(importInput), async (c) =>
		c.json(await runImport(c.var.scope, c.req.valid('json')), 201),
	);

const csvFile = (c: Context<ApiEnv>, name: string, bytes: Uint8Array) =>
	download(c, { name: `${name}_${c.var.scope.today}.csv`, contentType: CSV_TYPE, bytes });

export const csvRoutes = new Hono<ApiEnv>()
	.get('/customers', allowOwner, (c) => csvFile(c, 'Kunden', customersCsv(c.var.scope)))
	.get('/items', allowOwner, (c) => csvFile(c, 'Katalog', itemsCsv(c.var.scope)))
	.get('/docs', allowOwner, query(docListQuery), (c) =>
		csvFile(c, 'Verkauf', salesCsv(c.var.scope, c.req.valid('query'))),
	);
