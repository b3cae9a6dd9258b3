import { sql } from 'drizzle-orm';
import { Hono } from 'hono';

import { invitations, members } from '@/db/tables/accounts';
import { inviteInput } from '@/domain/accounts/schemas';
import { listQuery } from '@/domain/fields';
import { memberPatch } from '@/domain/team/schemas';
import { allowOffice, allowOwner, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage, mapPage } from '@/server/records/pages';
import { deleteRecord, getRecord } from '@/server/records/records';

import { invitationView, invite } from './invitations';
import { changeMember, memberView } from './members';

const BY_NAME = {
	sort: sql`(not ${members.active}) || lower(${members.name})`,
	search: sql`lower(${members.name} || ' ' || ${members.email})`,
};

export const memberRoutes = new Hono<ApiEnv>()
	.get('/', allowOwner, query(listQuery), (c) =>
		c.json(mapPage(listPage(c.var.scope, members, c.req.valid('query'), BY_NAME), memberView)),
	)
	.get('/names', allowOffice, query(listQuery), (c) => {
		const page = listPage(c.var.scope, members, c.req.valid('query'), BY_NAME);
		return c.json(mapPage(page, ({ id, name, active }) => ({ id, name, active })));
	})
	.post('/invite', allowOwner, body(inviteInput), async (c) => {
		const request = { url: c.req.url, language: c.var.language };
		return c.json(await invite(c.var.scope, c.req.valid('json'), request), 201);
	})
	.get('/invitations', allowOwner, query(listQuery), (c) => {
		const order = { sort: invitations.email, search: invitations.email };
		const page = listPage(c.var.scope, invitations, c.req.valid('query'), order);
		return c.json(mapPage(page, invitationView));
	})
	.delete('/invitations/:id', allowOwner, (c) => {
		deleteRecord(c.var.scope, invitations, c.req.param('id'));
		return c.json({});
	})
	.get('/:id', allowOwner, (c) =>
		c.json(memberView(getRecord(c.var.scope, members, c.req.param('id')))),
	)
	.patch('/:id', allowOwner, body(memberPatch), (c) =>
		c.json(memberView(changeMember(c.var.scope, c.req.param('id'), c.req.valid('json')))),
	)
	// Hours must be kept for two years (§ 17 MiLoG), so removing someone deactivates them.
	.delete('/:id', allowOwner, (c) =>
		c.json(memberView(changeMember(c.var.scope, c.req.param('id'), { active: false }))),
	);
