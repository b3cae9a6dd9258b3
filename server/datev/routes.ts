import { Hono } from 'hono';

import { datevExports } from '@/db/tables/datev';
import {
	accountInput,
	adviserInput,
	exportInput,
	exportMailInput,
	exportRange,
	fiscalYearQuery,
	partnerNumberInput,
	partnerQuery,
	previewQuery,
} from '@/domain/datev/schemas';
import { listQuery, versionOnly } from '@/domain/fields';
import { refuseWhileRestored } from '@/server/backup/afterRestore';
import { getBusiness } from '@/server/business/business';
import { allowOwner, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body, query } from '@/server/http/input';
import { checkVersion, getRecord } from '@/server/records/records';
import { renderQuestionSheet } from '@/templates/datev/questionSheet';

import { adviserView, saveAdviser } from './adviser';
import { exportView, listExports, withdrawExport } from './exportLog';
import { mailExport } from './mailExport';
import { accountsView, overrideAccount, resetAccount, slotNamed } from './overrides';
import { chooseNumber, listPartners } from './partnerNumbers';
import { checkExport, previewRows } from './preview';
import { runExport } from './runExport';

export const adviserRoutes = new Hono<ApiEnv>()
	.get('/', allowOwner, (c) => c.json(adviserView(c.var.scope)))
	.put('/', allowOwner, body(adviserInput), (c) => {
		saveAdviser(c.var.scope, c.req.valid('json'));
		return c.json(adviserView(c.var.scope));
	})
	.get('/questions', allowOwner, async (c) => {
		const { scope } = c.var;
		const bytes = await renderQuestionSheet(getBusiness(scope).profile.name, scope.today);
		return download(c, { name: 'Fragen_Steuerkanzlei.pdf', contentType: 'application/pdf', bytes });
	})
	.get('/accounts', allowOwner, query(fiscalYearQuery), (c) =>
		c.json(accountsView(c.var.scope, c.req.valid('query').year)),
	)
	.put('/accounts/:slot', allowOwner, body(accountInput), (c) => {
		const input = c.req.valid('json');
		overrideAccount(c.var.scope, slotNamed(c.req.param('slot')), input);
		return c.json(accountsView(c.var.scope, input.year));
	})
	.delete('/accounts/:slot', allowOwner, query(fiscalYearQuery), (c) => {
		const { year } = c.req.valid('query');
		resetAccount(c.var.scope, slotNamed(c.req.param('slot')), year);
		return c.json(accountsView(c.var.scope, year));
	})
	.get('/partners', allowOwner, query(partnerQuery), (c) =>
		c.json(listPartners(c.var.scope, c.req.valid('query'))),
	)
	.put('/partners/:id', allowOwner, body(partnerNumberInput), (c) =>
		c.json(chooseNumber(c.var.scope, c.req.param('id'), c.req.valid('json'))),
	);

const NOTHING_TO_EXPORT = { id: null, fileKey: null, count: 0 };

export const exportRoutes = new Hono<ApiEnv>()
	.get('/', allowOwner, query(listQuery), (c) =>
		c.json(listExports(c.var.scope, c.req.valid('query'))),
	)
	.post('/datev', allowOwner, body(exportInput), async (c) => {
		refuseWhileRestored(c.var.scope);
		const record = await runExport(c.var.scope, c.req.valid('json'));
		return record ? c.json(exportView(c.var.scope, record), 201) : c.json(NOTHING_TO_EXPORT, 200);
	})
	.get('/datev/check', allowOwner, query(exportRange), async (c) =>
		c.json(await checkExport(c.var.scope, c.req.valid('query'))),
	)
	.get('/datev/rows', allowOwner, query(previewQuery), async (c) =>
		c.json(await previewRows(c.var.scope, c.req.valid('query'))),
	)
	.post('/:id/withdraw', allowOwner, body(versionOnly), (c) => {
		const { scope } = c.var;
		const record = getRecord(scope, datevExports, c.req.param('id'));
		checkVersion(record, c.req.valid('json').version);
		return c.json(exportView(scope, withdrawExport(scope, record)));
	})
	.post('/:id/mail', allowOwner, body(exportMailInput), async (c) => {
		const { scope } = c.var;
		const record = getRecord(scope, datevExports, c.req.param('id'));
		return c.json(exportView(scope, await mailExport(scope, record, c.req.valid('json'))));
	});
