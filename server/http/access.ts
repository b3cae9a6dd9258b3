import type { Context, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Role } from '@/domain/accounts/schemas';
import { type Caller, findCaller } from '@/server/accounts/sessions';
import { type MemberScope, scopeFor } from '@/server/records/scope';
import type { Services } from '@/server/services';

import { refuse } from './refusal';

export interface ApiEnv {
	Variables: {
		services: Services;
		language: string;
		/** Set by `signedIn` and `allow`. */
		caller: Caller;
		/** Set by `allow`. */
		scope: MemberScope;
	};
}

export type AccessRule = 'anyone' | 'signedIn' | readonly Role[];

/** The rule behind each guard, so that the rules of all routes can be listed. */
export const declaredAccess = new WeakMap<object, AccessRule>();

function guard(rule: AccessRule, admit: (c: Context<ApiEnv>) => void): MiddlewareHandler<ApiEnv> {
	const middleware = createMiddleware<ApiEnv>(async (c, next) => {
		admit(c);
		await next();
	});
	declaredAccess.set(middleware, rule);
	return middleware;
}

export const bearerToken = (c: Context): string =>
	/^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';

function identify(c: Context<ApiEnv>): Caller {
	const caller = findCaller(c.var.services, bearerToken(c));
	if (!caller) refuse('', 'signedOut', { status: 401 });
	if (caller.member?.active === false) refuse('', 'deactivated', { status: 401 });
	c.set('caller', caller);
	return caller;
}

function allow(...roles: Role[]) {
	return guard(roles, (c) => {
		const { member } = identify(c);
		if (!member) refuse('business', 'needsSetup', { status: 403 });
		if (!roles.includes(member.role)) refuse('', 'forbidden', { status: 403 });
		c.set('scope', scopeFor(c.var.services, member));
	});
}

// Every route names one of these five first.
export const anyone = guard('anyone', () => {});
/** Also a user who has no business yet. */
export const signedIn = guard('signedIn', identify);
export const allowMembers = allow('owner', 'office', 'field');
export const allowOffice = allow('owner', 'office');
export const allowOwner = allow('owner');
