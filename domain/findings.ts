import type * as z from 'zod';

import type { FindingCode } from '@/locales/types';

/** One thing wrong with an input. `field` is a path such as `lines.2.qty`, or '' for the whole. */
export interface Finding {
	field: string;
	code: FindingCode;
	params?: Record<string, string | number>;
}

/** Names a finding inside a schema, in the shape that Zod takes for an error. */
export const says = (code: FindingCode) => ({ error: code });

export const findingIf = (
	isWrong: unknown,
	field: string,
	code: FindingCode,
	params?: Finding['params'],
): Finding[] => (isWrong ? [{ field, code, ...(params && { params }) }] : []);

const TOO_BIG: Record<string, FindingCode> = { string: 'tooLong', array: 'tooMany' };

/** Zod's own messages are sentences; ours, set with `says`, are single words. */
const isCode = (message: string): message is FindingCode => /^\w+$/.test(message);

function describeIssue(issue: z.core.$ZodIssue): Omit<Finding, 'field'> {
	if (issue.input === undefined || issue.input === null || issue.input === '') {
		if (issue.code !== 'custom' || issue.input === '') return { code: 'required' };
	}
	if (isCode(issue.message)) {
		return { code: issue.message, params: issue.code === 'custom' ? issue.params : undefined };
	}
	if (issue.code === 'too_big') {
		return { code: TOO_BIG[issue.origin] ?? 'tooLarge', params: { max: Number(issue.maximum) } };
	}
	if (issue.code === 'too_small') {
		const min = Number(issue.minimum);
		if (issue.origin === 'number') return { code: 'tooSmall', params: { min } };
		return min === 1 ? { code: 'required' } : { code: 'tooShort', params: { min } };
	}
	if (issue.code === 'invalid_value') {
		return { code: 'oneOf', params: { values: issue.values.join(', ') } };
	}
	return { code: 'invalid' };
}

export type Checked<T> = { data: T; findings?: undefined } | { findings: Finding[] };

/** Parses `input`, or gives the first finding of each wrong field. Form and server both use it. */
export function check<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
): Checked<z.output<Schema>> {
	const result = schema.safeParse(input, { reportInput: true });
	if (result.success) return { data: result.data };
	const byField = new Map<string, Finding>();
	for (const issue of result.error.issues) {
		const field = issue.path.join('.');
		if (!byField.has(field)) byField.set(field, { field, ...describeIssue(issue) });
	}
	return { findings: [...byField.values()] };
}
