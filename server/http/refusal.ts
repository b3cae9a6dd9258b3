import type { ClientErrorStatusCode } from 'hono/utils/http-status';

import type { Finding } from '@/domain/findings';

/** A request that we turn down. Throwing it rolls back the transaction and answers with a 4xx. */
export class Refusal extends Error {
	constructor(
		readonly findings: [Finding, ...Finding[]],
		readonly status: ClientErrorStatusCode = 422,
	) {
		super(findings.map(({ field, code }) => `${field}: ${code}`).join(', '));
	}
}

interface RefusalOptions {
	/** 422 by default; 409 where the record's state is in the way. */
	status?: ClientErrorStatusCode;
	params?: Finding['params'];
}

export function refuse(
	field: string,
	code: Finding['code'],
	{ status, params }: RefusalOptions = {},
): never {
	throw new Refusal([{ field, code, params }], status);
}

export function refuseIfAny([first, ...rest]: Finding[]): void {
	if (first) throw new Refusal([first, ...rest]);
}
