import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { preparedOnce } from '@/db/connection';
import { isLoopback } from '@/server/config';
import type { ApiEnv } from '@/server/http/access';
import { refuse } from '@/server/http/refusal';

const WINDOW_SECONDS = 15 * 60;

const limitersOf = preparedOnce(() => ({
	account: new RateLimiterMemory({ points: 10, duration: WINDOW_SECONDS }),
	address: new RateLimiterMemory({ points: 100, duration: WINDOW_SECONDS }),
}));

/** Behind a proxy on this machine, the client is the last address that the proxy added. */
function clientAddress(c: Context<ApiEnv>): string {
	const peer = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? '';
	const isProxied = c.var.services.config.publicUrl && isLoopback(peer);
	return (isProxied && c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim()) || peer;
}

/** Counts an attempt before it is judged, so that parallel guesses count too. Call the result on success. */
export async function countAttempt(c: Context<ApiEnv>, purpose: string, email: string) {
	const { account, address } = limitersOf(c.var.services.db);
	const [accountKey, addressKey] = [`${purpose} ${email}`, clientAddress(c)];
	try {
		await address.consume(addressKey);
		await account.consume(accountKey);
	} catch (state) {
		const minutes = Math.ceil((state as RateLimiterRes).msBeforeNext / 60_000);
		refuse('email', 'tooManyAttempts', { status: 429, params: { minutes } });
	}
	return () => Promise.all([account.delete(accountKey), address.reward(addressKey)]);
}
