import { Hono } from 'hono';

import { deviceInput, deviceToken } from '@/domain/team/notices';
import { allowMembers, type ApiEnv } from '@/server/http/access';
import { body } from '@/server/http/input';

import { collectNotices, registerDevice } from './devices';

export const deviceRoutes = new Hono<ApiEnv>()
	.post('/', allowMembers, body(deviceInput), (c) =>
		c.json(registerDevice(c.var.scope, c.req.valid('json'))),
	)
	.post('/notices', allowMembers, body(deviceToken), (c) =>
		c.json(collectNotices(c.var.scope, c.req.valid('json').token)),
	);
