import type { Finding } from '@/domain/findings';
import { i18n } from '@/utils/i18n';

/** A finding as the server words it, in the language that the request asked for. */
export type Refusal = Finding & { message: string };

/** The server answered, and said no. */
export class ApiError extends Error {
	readonly field: string;
	readonly code: Finding['code'];
	readonly findings: Refusal[];

	constructor(
		readonly status: number,
		readonly body: Refusal & { errors?: Refusal[] },
	) {
		super(body.message);
		this.field = body.field;
		this.code = body.code;
		this.findings = body.errors ?? [body];
	}
}

/** No answer came, so a write may or may not have arrived. */
export class NetworkError extends Error {}

export function errorText(error: unknown): string {
	if (error instanceof ApiError) return error.findings.map(({ message }) => message).join('\n');
	if (error instanceof NetworkError) return i18n.t('unreachable');
	return i18n.t('unexpected', { reason: error instanceof Error ? error.message : String(error) });
}
