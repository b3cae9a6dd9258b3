import { Hono } from 'hono';

import { timeEntries } from '@/db/tables/team';
import { patchOf, withId } from '@/domain/fields';
import { periodQuery, timeEntryInput } from '@/domain/team/schemas';
import { allowMembers, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { eventsOf } from '@/server/records/events';
import { createOnce, getRecord } from '@/server/records/records';

import { entryView, listEntries } from './entries';
import { addEntry, changeEntry, removeEntry } from './saveEntry';

export const timeEntryRoutes = new Hono<ApiEnv>()
	.get('/', allowMembers, query(periodQuery), (c) =>
		c.json(listEntries(c.var.scope, c.req.valid('query'))),
	)
	.post('/', allowMembers, body(timeEntryInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		const entry = createOnce(scope, timeEntries, input, (id) => addEntry(scope, input, id));
		return c.json(entryView(scope, entry), 201);
	})
	.get('/:id', allowMembers, (c) => {
		const { scope } = c.var;
		const entry = getRecord(scope, timeEntries, c.req.param('id'));
		return c.json({ ...entryView(scope, entry), events: eventsOf(scope, entry) });
	})
	.patch('/:id', allowMembers, body(patchOf(timeEntryInput)), (c) => {
		const { scope } = c.var;
		return c.json(entryView(scope, changeEntry(scope, c.req.param('id'), c.req.valid('json'))));
	})
	.delete('/:id', allowMembers, (c) => {
		removeEntry(c.var.scope, c.req.param('id'));
		return c.json({});
	});
