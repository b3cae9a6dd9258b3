import { sum } from '@/domain/money';

import { type Claim, claimsOn, type Target } from './claims';
import type { Entry } from './statement';

/** Why a suggestion is made, from the surest reason to the weakest. */
export type Reason = 'number' | 'several' | 'part' | 'excess' | 'payer' | 'amount';

export interface Suggestion {
	reason: Reason;
	claims: Claim[];
}

export const MAX_SUGGESTIONS = 5;

export const total = (claims: readonly Claim[]) => sum(claims.map(({ amount }) => amount));

/** The claims that have exactly the booking's amount, at most one for each target. */
export const fitting = (targets: readonly Target[], entry: Entry, isNamed: boolean): Claim[] =>
	targets.flatMap(
		(target) =>
			claimsOn(target, entry.bookingDate, isNamed).find(({ amount }) => amount === entry.amount) ??
			[],
	);
