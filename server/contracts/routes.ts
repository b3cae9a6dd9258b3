import { Hono } from 'hono';
import * as z from 'zod';

import { contracts } from '@/db/tables/sales';
import { day, listQuery } from '@/domain/fields';
import { contractInput, contractPatch } from '@/domain/sales/schemas';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage, mapPage } from '@/server/records/pages';
import { getRecord } from '@/server/records/records';
import { docSummary } from '@/server/sales/views';

import {
	changeContract,
	contractView,
	deleteContract,
	draftDuePeriods,
	startContract,
} from './contracts';

export const contractRoutes = new Hono<ApiEnv>()
	.get('/', allowOffice, query(listQuery), (c) => {
		const { scope } = c.var;
		const page = listPage(scope, contracts, c.req.valid('query'), {
			sort: contracts.startDate,
			descending: true,
		});
		return c.json(mapPage(page, (contract) => contractView(scope, contract)));
	})
	.post('/', allowOffice, body(contractInput), (c) =>
		c.json(contractView(c.var.scope, startContract(c.var.scope, c.req.valid('json'))), 201),
	)
	.get('/:id', allowOffice, (c) =>
		c.json(contractView(c.var.scope, getRecord(c.var.scope, contracts, c.req.param('id')))),
	)
	.patch('/:id', allowOffice, body(contractPatch), (c) =>
		c.json(
			contractView(
				c.var.scope,
				changeContract(c.var.scope, c.req.param('id'), c.req.valid('json')),
			),
		),
	)
	.delete('/:id', allowOffice, (c) => {
		deleteContract(c.var.scope, c.req.param('id'));
		return c.json({});
	})
	.post('/:id/draft', allowOffice, body(z.object({ until: day.optional() })), (c) => {
		const { scope } = c.var;
		const drafts = draftDuePeriods(
			scope,
			c.req.param('id'),
			c.req.valid('json').until ?? scope.today,
		);
		return c.json({ items: drafts.map((draft) => docSummary(scope, draft)) });
	});
