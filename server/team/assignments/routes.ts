import { Hono } from 'hono';

import { assignments } from '@/db/tables/team';
import { patchOf, withId } from '@/domain/fields';
import { assignmentInput, periodQuery } from '@/domain/team/schemas';
import { allowMembers, allowOffice, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body, query } from '@/server/http/input';
import { createOnce, getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { assignmentView, listAssignments } from './assignments';
import { calendarFile } from './calendarFile';
import { jobOfQuote } from './fromQuote';
import { addAssignment, changeAssignment, removeAssignment } from './saveAssignment';

const viewById = (scope: Scope, id: string) =>
	assignmentView(scope, getRecord(scope, assignments, id));

export const assignmentRoutes = new Hono<ApiEnv>()
	.get('/', allowMembers, query(periodQuery), (c) =>
		c.json(listAssignments(c.var.scope, c.req.valid('query'))),
	)
	.post('/', allowOffice, body(assignmentInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		const created = createOnce(scope, assignments, input, (id) => addAssignment(scope, input, id));
		return c.json(assignmentView(scope, created), 201);
	})
	.get('/from-quote/:id', allowOffice, (c) => c.json(jobOfQuote(c.var.scope, c.req.param('id'))))
	.get('/:id', allowMembers, (c) => c.json(viewById(c.var.scope, c.req.param('id'))))
	.get('/:id/ics', allowMembers, (c) =>
		download(c, calendarFile(c.var.scope, viewById(c.var.scope, c.req.param('id')))),
	)
	.patch('/:id', allowOffice, body(patchOf(assignmentInput)), (c) => {
		const { scope } = c.var;
		const changed = changeAssignment(scope, c.req.param('id'), c.req.valid('json'));
		return c.json(assignmentView(scope, changed));
	})
	.delete('/:id', allowOffice, (c) => {
		removeAssignment(c.var.scope, c.req.param('id'));
		return c.json({});
	});
