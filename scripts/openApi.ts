import * as z from 'zod';

import { description, version } from '@/package.json';
import { api } from '@/server/api';
import { type AccessRule, declaredAccess } from '@/server/http/access';
import { declaredInputs } from '@/server/http/input';

/** A schema that starts with a check of our own, such as "blank is null", is described by what follows it. */
function jsonSchemaOf(schema: z.core.$ZodType): z.core.JSONSchema.BaseSchema {
	const { $schema, ...described } = z.toJSONSchema(schema, {
		io: 'input',
		unrepresentable: 'any',
		override({ zodSchema, jsonSchema }) {
			const isHidden = zodSchema instanceof z.ZodPipe && Object.keys(jsonSchema).length === 0;
			if (isHidden) Object.assign(jsonSchema, jsonSchemaOf(zodSchema.out));
			// The format says it; Zod's pattern for it would only repeat that at length.
			if (jsonSchema.format) delete jsonSchema.pattern;
		},
	});
	return described;
}

const json = (schema: object) => ({ content: { 'application/json': { schema } } });
const text = { type: 'string' };
const finding = { field: text, code: text, message: text };
const REFUSAL = {
	type: 'object',
	required: Object.keys(finding),
	properties: {
		...finding,
		errors: { type: 'array', items: { type: 'object', properties: finding } },
	},
};
const UPLOAD = {
	content: {
		'multipart/form-data': {
			schema: { type: 'object', required: ['file'], properties: { file: {} } },
		},
	},
};

const audienceOf = (rule: AccessRule | undefined) =>
	typeof rule === 'object'
		? `Roles: ${rule.join(', ')}`
		: rule === 'anyone'
			? 'No sign-in'
			: 'Any signed-in user';

function operationOf(path: string, handlers: object[]) {
	const rule = handlers.map((handler) => declaredAccess.get(handler)).find(Boolean);
	const inputs = handlers.flatMap((handler) => declaredInputs.get(handler) ?? []);
	const [body, query] = (['json', 'query'] as const).map((where) => {
		const input = inputs.find(({ target }) => target === where);
		return input && jsonSchemaOf(input.schema);
	});
	const inPath = Array.from(path.matchAll(/:(\w+)/g), ([, name]) => ({
		name,
		in: 'path',
		required: true,
		schema: text,
	}));
	const inQuery = Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
		name,
		in: 'query',
		required: query?.required?.includes(name) ?? false,
		schema,
	}));
	return {
		tags: [path.split('/')[1]],
		description: audienceOf(rule),
		security: rule === 'anyone' ? [] : undefined,
		parameters: [...inPath, ...inQuery],
		requestBody: path === '/files' ? UPLOAD : body && json(body),
		responses: {
			'2XX': { description: 'The record, list or file' },
			'4XX': { $ref: '#/components/responses/Refusal' },
		},
	};
}

/** Describes every route from the guards and schemas that it really runs. */
export function describeApi() {
	const paths: Record<string, Record<string, object>> = {};
	for (const { method, path } of api.routes.filter((route) => route.method !== 'ALL')) {
		const handlers = api.routes
			.filter((route) => route.method === method && route.path === path)
			.map(({ handler }) => handler);
		const operations = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
		operations[method.toLowerCase()] ??= operationOf(path, handlers);
	}
	return {
		openapi: '3.1.0',
		info: { title: 'Freelancer Office', description, version },
		servers: [{ url: '/api' }],
		security: [{ token: [] }],
		paths,
		components: {
			securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
			responses: { Refusal: { description: 'The request was refused', ...json(REFUSAL) } },
		},
	};
}
