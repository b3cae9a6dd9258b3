import { resolve } from 'node:path';

import envPaths from 'env-paths';
import * as z from 'zod';

import { optional } from '@/domain/fields';

import { readEricSettings } from './tax/eric/settings';

const environment = z
	.object({
		PORT: optional(z.coerce.number().int().min(0).max(65_535)),
		HOST: optional(z.string()),
		DATA_DIR: optional(z.string()),
		FINTS_PRODUCT_ID: optional(z.string().trim().max(25)),
		PUBLIC_URL: optional(z.url({ protocol: /^https?$/ })),
		SMTP_URL: optional(z.url({ protocol: /^smtps?$/ })),
		MAIL_FROM: optional(z.string()),
		SIGNUP: optional(z.enum(['open', 'invite'])),
	})
	.refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
		path: ['MAIL_FROM'],
		error: 'SMTP_URL needs a sender address',
	});

export const isLoopback = (host: string): boolean =>
	/^(localhost|::1|(::ffff:)?127(\.\d+){3})$/.test(host);

export function readConfig(source: Record<string, string | undefined>) {
	const parsed = environment.safeParse(source);
	if (!parsed.success) throw new Error(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
	const env = parsed.data;
	const host = env.HOST ?? '127.0.0.1';
	return {
		port: env.PORT ?? 3000,
		host,
		dataDir: resolve(env.DATA_DIR ?? envPaths('freelancer-office', { suffix: '' }).data),
		fintsProductId: env.FINTS_PRODUCT_ID ?? null,
		eric: readEricSettings(source),
		publicUrl: env.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
		smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : null,
		isSignupOpen: env.SIGNUP ? env.SIGNUP === 'open' : isLoopback(host) && !env.PUBLIC_URL,
	};
}

export type Config = ReturnType<typeof readConfig>;
