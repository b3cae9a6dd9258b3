import type { BankAnswer } from 'lib-fints';

import type { Finding } from '@/domain/findings';
import { Refusal } from '@/server/http/refusal';

export const FIRST_ERROR = 9000;

/** "The message has errors" and "dialog ended" come with every refusal and explain none. */
const GENERAL_ERRORS = [9050, 9800];

export const bankFailure = (code: Finding['code'], field = '', params?: Finding['params']) =>
	new Refusal([{ field, code, params }]);

/** Passes on the bank's own words. Nothing is retried: three wrong PINs lock a login. */
export function refusalBy(answers: BankAnswer[]): Refusal {
	const errors = answers.filter(({ code }) => code >= FIRST_ERROR);
	const telling = errors.filter(({ code }) => !GENERAL_ERRORS.includes(code));
	const texts = (telling.length > 0 ? telling : errors).map(
		({ code, text }) => `${text} (${code})`,
	);
	return bankFailure('bankRefused', '', { reason: texts.join(' ').slice(0, 500) });
}
