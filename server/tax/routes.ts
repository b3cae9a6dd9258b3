import { type Context, Hono } from 'hono';

import { taxReturns } from '@/db/tables/tax';
import { yearOf } from '@/domain/days';
import { listQuery, versionOnly } from '@/domain/fields';
import { kindOf, PERIOD_PATTERN } from '@/domain/tax/periods';
import {
	entriesQuery,
	submission,
	taxReturnInput,
	taxSettingsPatch,
	yearQuery,
} from '@/domain/tax/schemas';
import { allowOwner, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body, query } from '@/server/http/input';
import { refuse } from '@/server/http/refusal';
import { listPage, mapPage } from '@/server/records/pages';
import { checkVersion, getRecord } from '@/server/records/records';

import { nextTaxDeadline, vatYear } from './calendar';
import { listEntries } from './entries';
import { profitCsv, profitPdf } from './profitReport';
import { correctReturn, discardReturn, openReturn, type TaxReturn } from './returns';
import { changeTaxSettings, getTaxSettings } from './settings';
import { confirmNotArrived, submitReturn } from './submit';
import { validateReturn } from './validate';
import { periodView, returnView } from './views';

const NEWEST_FIRST = { sort: taxReturns.period, descending: true, search: taxReturns.period };

const viewOf = (c: Context<ApiEnv>, record: TaxReturn) =>
	returnView(c.var.scope, record, c.var.language);

function returnIn(c: Context<ApiEnv>, version?: number): TaxReturn {
	const record = getRecord(c.var.scope, taxReturns, c.req.param('id') ?? '');
	checkVersion(record, version);
	return record;
}

function periodIn(c: Context<ApiEnv>) {
	const period = c.req.param('period') ?? '';
	return PERIOD_PATTERN.test(period) ? period : refuse('period', 'taxPeriod');
}

const yearIn = (c: Context<ApiEnv>) =>
	kindOf(periodIn(c)) === 'pnl' ? periodIn(c) : refuse('period', 'taxPeriod');

export const taxRoutes = new Hono<ApiEnv>()
	.get('/deadline', allowOwner, (c) => c.json({ next: nextTaxDeadline(c.var.scope) }))
	.get('/settings', allowOwner, (c) => c.json(getTaxSettings(c.var.scope)))
	.patch('/settings', allowOwner, body(taxSettingsPatch), (c) =>
		c.json(changeTaxSettings(c.var.scope, c.req.valid('json'))),
	)
	.get('/periods', allowOwner, query(yearQuery), (c) =>
		c.json(vatYear(c.var.scope, yearOf(c.req.valid('query').year ?? c.var.scope.today))),
	)
	.get('/periods/:period', allowOwner, (c) =>
		c.json(periodView(c.var.scope, periodIn(c), c.var.language)),
	)
	.get('/periods/:period/entries', allowOwner, query(entriesQuery), (c) =>
		c.json(listEntries(c.var.scope, periodIn(c), c.req.valid('query'))),
	)
	.get('/periods/:period/pdf', allowOwner, async (c) =>
		download(c, await profitPdf(c.var.scope, yearIn(c))),
	)
	.get('/periods/:period/csv', allowOwner, (c) => download(c, profitCsv(c.var.scope, yearIn(c))))
	.get('/', allowOwner, query(listQuery), (c) => {
		const page = listPage(c.var.scope, taxReturns, c.req.valid('query'), NEWEST_FIRST);
		return c.json(mapPage(page, (record) => viewOf(c, record)));
	})
	.post('/', allowOwner, body(taxReturnInput), (c) =>
		c.json(viewOf(c, openReturn(c.var.scope, c.req.valid('json'))), 201),
	)
	.get('/:id', allowOwner, (c) => c.json(viewOf(c, returnIn(c))))
	.delete('/:id', allowOwner, (c) => {
		discardReturn(c.var.scope, returnIn(c));
		return c.json({});
	})
	.post('/:id/validate', allowOwner, body(versionOnly), async (c) => {
		const record = returnIn(c, c.req.valid('json').version);
		return c.json(viewOf(c, await validateReturn(c.var.scope, record)));
	})
	.post('/:id/submit', allowOwner, body(submission), async (c) =>
		c.json(viewOf(c, await submitReturn(c.var.scope, returnIn(c), c.req.valid('json')))),
	)
	.post('/:id/not-arrived', allowOwner, body(versionOnly), (c) =>
		c.json(viewOf(c, confirmNotArrived(c.var.scope, returnIn(c, c.req.valid('json').version)))),
	)
	.post('/:id/correct', allowOwner, (c) =>
		c.json(viewOf(c, correctReturn(c.var.scope, returnIn(c))), 201),
	);
