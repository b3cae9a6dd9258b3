import { Hono } from 'hono';

import { restoreInput } from '@/domain/business/restore';
import { allowOwner, type ApiEnv } from '@/server/http/access';
import { body } from '@/server/http/input';

import { confirmRestore, restoreView } from './afterRestore';

export const restoreRoutes = new Hono<ApiEnv>()
	.get('/', allowOwner, (c) => c.json(restoreView(c.var.scope)))
	.post('/', allowOwner, body(restoreInput), async (c) => {
		await confirmRestore(c.var.scope, c.req.valid('json'));
		return c.json(restoreView(c.var.scope));
	});
