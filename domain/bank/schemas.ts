import * as z from 'zod';

import { movementInput } from '@/domain/expenses/schemas';
import {
	id,
	listQuery,
	optional,
	positiveAmount,
	requiredText,
	withVersion,
} from '@/domain/fields';
import { says } from '@/domain/findings';
import { iban } from '@/domain/identifiers';

export const MATCH_STATUSES = ['unmatched', 'matched', 'ignored'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const importInput = z.object({ fileKey: id, iban: optional(iban) });
export type ImportInput = z.infer<typeof importInput>;

export const monthQuery = z.object({
	month: z
		.string()
		.regex(/^\d{4}-(0[1-9]|1[0-2])$/, says('date'))
		.optional(),
	accountId: id.optional(),
});
export type MonthQuery = z.infer<typeof monthQuery>;

export const txQuery = listQuery.extend({
	...monthQuery.shape,
	matchStatus: z.enum(MATCH_STATUSES).optional(),
});
export type TxQuery = z.infer<typeof txQuery>;

const share = z.object({
	/** An invoice or credit note, or a booked expense. */
	docId: id,
	/** Without a sign: the transaction gives the direction. */
	amount: positiveAmount,
	/** Links a payment that was recorded by hand, in place of recording a new one. */
	paymentId: optional(id),
	settleRest: optional(z.literal('skonto')),
});
export type Share = z.infer<typeof share>;

export const matchInput = z.object({ matches: z.array(share).min(1).max(200), ...withVersion });

export const movementMatchInput = movementInput.pick({ kind: true }).extend(withVersion);

/** FinTS is written in Latin-1; another character would reach the bank as a wrong PIN. */
const secret = z
	.string()
	.min(1)
	.max(99)
	.regex(/^[ -~\xa0-\xff]*$/, says('invalid'));

export const pinInput = z.object({ pin: secret });

export const connectInput = z.object({
	url: requiredText(500).regex(/^https:\/\/\S+$/i, says('bankAddress')),
	bankCode: z
		.string()
		.overwrite((value) => value.replace(/\s/g, ''))
		.regex(/^\d{8}$/, says('bankCode')),
	userId: requiredText(30).pipe(secret),
	pin: secret,
});
export type ConnectInput = z.infer<typeof connectInput>;

export const answerInput = z.object({ answer: optional(z.string().trim().pipe(secret)) });

export interface ChoiceQuestion {
	kind: 'method' | 'medium' | 'account';
	options: { value: string; label: string }[];
}

/** What the bank wants from the person before it goes on. */
export type BankQuestion =
	| ChoiceQuestion
	| { kind: 'tan'; challenge: string; image: string | null }
	/** `mayPoll` is false where the bank wants the person to say that they have approved. */
	| { kind: 'approval'; challenge: string; waitSeconds: number; mayPoll: boolean };
