import { Hono } from 'hono';

import { businessInput } from '@/domain/business/schemas';
import { allowOffice, type ApiEnv, signedIn } from '@/server/http/access';
import { body } from '@/server/http/input';
import { refuse } from '@/server/http/refusal';
import { scopeFor } from '@/server/records/scope';

import { businessView } from './business';
import { changeBusiness, setUpBusiness } from './saveBusiness';

export const businessRoutes = new Hono<ApiEnv>()
	// Office staff write letters, which show all of this.
	.get('/', allowOffice, (c) => c.json(businessView(c.var.scope)))
	.put(
		'/',
		signedIn,
		(c, next) => {
			const role = c.var.caller.member?.role ?? 'owner';
			return role === 'owner' ? next() : refuse('', 'forbidden', { status: 403 });
		},
		body(businessInput),
		async (c) => {
			const { services, caller } = c.var;
			const input = c.req.valid('json');
			const scope = caller.member
				? await changeBusiness(scopeFor(services, caller.member), input)
				: setUpBusiness(services, caller.user, input);
			return c.json(businessView(scope));
		},
	);
