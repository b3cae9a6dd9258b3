import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';

import { check } from '@/domain/findings';

import type { ApiEnv } from './access';
import { refuse, refuseIfAny } from './refusal';

type Target = 'json' | 'query';

type Validator<Where extends Target, Schema extends z.ZodType> = MiddlewareHandler<
	ApiEnv,
	string,
	{ in: Record<Where, z.input<Schema>>; out: Record<Where, z.output<Schema>> }
>;

/** The schema behind each validator, from which the API's description is generated. */
export const declaredInputs = new WeakMap<object, { target: Target; schema: z.ZodType }>();

const MOST_DISCARDED_BYTES = 128 * 2 ** 20;

/** A client that is cut off while it sends sees a broken connection, and never our answer. */
async function discardBody(c: Context): Promise<void> {
	const isBounded = Number(c.req.header('Content-Length')) <= MOST_DISCARDED_BYTES;
	if (isBounded) await c.req.raw.body?.pipeTo(new WritableStream());
	else c.header('Connection', 'close');
}

export const limitBody = (megabytes: number, field = '', slack = 0) =>
	bodyLimit({
		maxSize: megabytes * 2 ** 20 + slack,
		async onError(c) {
			await discardBody(c);
			return refuse(field, 'bodyLimit', { status: 413, params: { max: megabytes } });
		},
	});

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text || '{}');
	} catch {
		return refuse('', 'notJson', { status: 400 });
	}
}

function validator<Where extends Target, Schema extends z.ZodType<object>>(
	target: Where,
	schema: Schema,
): Validator<Where, Schema> {
	const middleware: Validator<Where, Schema> = async (c, next) => {
		const input = target === 'json' ? parseJson(await c.req.text()) : c.req.query();
		const result = check(schema, input);
		if (result.findings) return refuseIfAny(result.findings);
		c.req.addValidatedData(target, result.data);
		await next();
	};
	declaredInputs.set(middleware, { target, schema });
	return middleware;
}

/** Checks the JSON body for `c.req.valid('json')`. No body at all counts as `{}`. */
export const body = <Schema extends z.ZodType<object>>(schema: Schema) => validator('json', schema);

/** Checks the query string for `c.req.valid('query')`. */
export const query = <Schema extends z.ZodType<object>>(schema: Schema) =>
	validator('query', schema);
