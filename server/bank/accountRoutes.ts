import { Hono } from 'hono';

import { atomically } from '@/db/connection';
import { bankAccounts } from '@/db/tables/bank';
import { answerInput, connectInput, pinInput } from '@/domain/bank/schemas';
import { listQuery } from '@/domain/fields';
import { allowOwner, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage, mapPage } from '@/server/records/pages';
import { getRecord } from '@/server/records/records';

import { accountView, disconnect } from './accounts';
import { answerDialog, endDialog, startDialog } from './dialogs';
import { connectAccount, fetchAccount } from './fetchAccount';

export const accountRoutes = new Hono<ApiEnv>()
	.get('/accounts', allowOwner, query(listQuery), (c) => {
		const { scope } = c.var;
		const page = listPage(scope, bankAccounts, c.req.valid('query'), { sort: bankAccounts.iban });
		const accounts = mapPage(page, (account) => accountView(scope, account));
		return c.json({ ...accounts, canConnect: scope.bank !== null });
	})
	.post('/accounts', allowOwner, body(connectInput), async (c) =>
		c.json(await startDialog(c.var.scope, connectAccount(c.var.scope, c.req.valid('json')))),
	)
	.post('/accounts/:id/fetch', allowOwner, body(pinInput), async (c) => {
		const { scope } = c.var;
		const account = getRecord(scope, bankAccounts, c.req.param('id'));
		return c.json(await startDialog(scope, fetchAccount(scope, account, c.req.valid('json').pin)));
	})
	.post('/accounts/:id/disconnect', allowOwner, (c) => {
		const { scope } = c.var;
		const account = getRecord(scope, bankAccounts, c.req.param('id'));
		return c.json(
			accountView(
				scope,
				atomically(scope, () => disconnect(scope, account)),
			),
		);
	})
	.post('/dialogs/:id', allowOwner, body(answerInput), async (c) =>
		c.json(await answerDialog(c.var.scope, c.req.param('id'), c.req.valid('json').answer ?? '')),
	)
	.delete('/dialogs/:id', allowOwner, (c) => {
		endDialog(c.var.scope, c.req.param('id'));
		return c.json({});
	});
