import { Hono } from 'hono';

import { bankTxs } from '@/db/tables/bank';
import {
	importInput,
	matchInput,
	monthQuery,
	movementMatchInput,
	txQuery,
} from '@/domain/bank/schemas';
import { listQuery, versionOnly } from '@/domain/fields';
import { allowOwner, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { checkVersion, getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { accountRoutes } from './accountRoutes';
import { importStatement } from './importStatement';
import { ignoreTx, matchMovement, matchTx, undoTx } from './matching/assign';
import type { BankTx } from './matching/book';
import { matchesOf, restOf } from './matching/matches';
import { candidatesFor } from './matching/suggestions';
import { listTxs, monthSummary, txView } from './transactions';

function change(
	scope: Scope,
	id: string,
	version: number | undefined,
	action: (scope: Scope, tx: BankTx) => BankTx,
) {
	const tx = getRecord(scope, bankTxs, id);
	checkVersion(tx, version);
	return txView(scope, action(scope, tx));
}

export const bankRoutes = new Hono<ApiEnv>()
	.route('/', accountRoutes)
	.post('/import', allowOwner, body(importInput), async (c) =>
		c.json(await importStatement(c.var.scope, c.req.valid('json'))),
	)
	.get('/summary', allowOwner, query(monthQuery), (c) =>
		c.json(monthSummary(c.var.scope, c.req.valid('query'))),
	)
	.get('/tx', allowOwner, query(txQuery), (c) => c.json(listTxs(c.var.scope, c.req.valid('query'))))
	.get('/tx/:id', allowOwner, (c) =>
		c.json(txView(c.var.scope, getRecord(c.var.scope, bankTxs, c.req.param('id')))),
	)
	.get('/tx/:id/candidates', allowOwner, query(listQuery.pick({ q: true })), (c) => {
		const { scope } = c.var;
		const tx = getRecord(scope, bankTxs, c.req.param('id'));
		const rest = { ...tx, amount: restOf(tx, matchesOf(scope, [tx])) };
		return c.json({ items: candidatesFor(scope, rest, c.req.valid('query').q), nextCursor: null });
	})
	.post('/tx/:id/match', allowOwner, body(matchInput), (c) => {
		const { version, matches } = c.req.valid('json');
		return c.json(
			change(c.var.scope, c.req.param('id'), version, (scope, tx) => matchTx(scope, tx, matches)),
		);
	})
	.post('/tx/:id/movement', allowOwner, body(movementMatchInput), (c) => {
		const { version, kind } = c.req.valid('json');
		return c.json(
			change(c.var.scope, c.req.param('id'), version, (scope, tx) =>
				matchMovement(scope, tx, kind),
			),
		);
	})
	.post('/tx/:id/ignore', allowOwner, body(versionOnly), (c) =>
		c.json(change(c.var.scope, c.req.param('id'), c.req.valid('json').version, ignoreTx)),
	)
	.post('/tx/:id/undo', allowOwner, body(versionOnly), (c) =>
		c.json(change(c.var.scope, c.req.param('id'), c.req.valid('json').version, undoTx)),
	);
