import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { Finding } from '@/domain/findings';
import { findingMessage } from '@/locales/describeFinding';
import { i18nFor } from '@/server/i18n';

import { Refusal } from './refusal';

type WordedFinding = Finding & { message: string };
export type ErrorBody = WordedFinding & { errors?: WordedFinding[] };

const MOST_ERRORS = 50;

function answer(c: Context, [first, ...rest]: Refusal['findings'], status: ContentfulStatusCode) {
	const i18n = i18nFor(c.get('language') ?? 'en');
	const word = (finding: Finding) => ({ ...finding, message: findingMessage(i18n, finding) });
	const body: ErrorBody = word(first);
	if (rest.length > 0) body.errors = [first, ...rest].slice(0, MOST_ERRORS).map(word);
	return c.json(body, status);
}

/** The one place where an error becomes `{field, message, code}`. */
export function handleError(error: Error, c: Context): Response {
	if (error instanceof Refusal) return answer(c, error.findings, error.status);
	console.error(`${c.req.method} ${c.req.routePath}`, error);
	const isFull = 'code' in error && error.code === 'SQLITE_FULL';
	return answer(c, [{ field: '', code: isFull ? 'diskFull' : 'serverFault' }], isFull ? 507 : 500);
}
