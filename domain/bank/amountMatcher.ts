import type { Cents } from '@/domain/money';

import type { Claim, Target } from './claims';
import { groupBy } from './groupBy';
import { namesLookalike } from './numberFinder';
import { createPartyFinder } from './payers';
import type { Entry } from './statement';
import { fitting, MAX_SUGGESTIONS, type Reason, type Suggestion, total } from './suggestion';

/** Without numbers, one transfer is tried against at most so many consecutive documents. */
const MAX_RUN = 6;

/** Each stretch of one party's open documents, oldest first. */
function* runsOf(targets: readonly Target[]): Generator<Claim[]> {
	const open = targets.flatMap((target) => (target.open ? { target, amount: target.open } : []));
	for (const own of groupBy(open, ({ target }) => target.partyKey).values()) {
		for (let start = 0; start < own.length; start += 1) {
			const last = Math.min(own.length, start + MAX_RUN);
			for (let end = start + 2; end <= last; end += 1) yield own.slice(start, end);
		}
	}
}

function indexByAmount(targets: readonly Target[]) {
	const pairs = targets.flatMap((target) => {
		const amounts = [target.open, target.skonto?.amount, ...target.recorded.map((p) => p.amount)];
		return Array.from(new Set(amounts), (amount) => ({ amount, target }));
	});
	const anyones = groupBy(pairs, ({ amount }) => amount);
	const owns = groupBy(pairs, ({ amount, target }) => `${amount} ${target.partyKey}`);
	return (amount: Cents, partyKey?: string) =>
		(partyKey ? owns.get(`${amount} ${partyKey}`) : anyones.get(amount)) ?? [];
}

/** Adds to the `earlier` suggestions those that the amount alone gives. */
export function createAmountMatcher(targets: readonly Target[]) {
	const withAmount = indexByAmount(targets);
	const runs = groupBy(runsOf(targets), total);
	const findParties = createPartyFinder(targets);

	function* candidates(entry: Entry, knownParties: string[]): Generator<Suggestion> {
		function* singles(reason: Reason, partyKey?: string) {
			for (const { target } of withAmount(entry.amount, partyKey)) {
				const claims = fitting([target], entry, false);
				if (claims.length > 0) yield { reason, claims };
			}
		}
		const sums = runs.get(entry.amount) ?? [];
		const parties = new Set([...knownParties, ...findParties(entry.counterparty)]);
		for (const partyKey of parties) {
			yield* singles('payer', partyKey);
			const claims = sums.find(([first]) => first?.target.partyKey === partyKey);
			if (claims) yield { reason: 'payer', claims };
		}
		yield* singles('amount');
		if (parties.size === 0 && sums[0]) yield { reason: 'amount', claims: sums[0] };
	}

	return (entry: Entry, knownParties: string[], earlier: Suggestion[]): Suggestion[] => {
		const found = [...earlier];
		const offered = new Set(earlier.flatMap(({ claims }) => claims.map(({ target }) => target)));
		for (const suggestion of candidates(entry, knownParties)) {
			const isRuledOut = ({ target }: Claim) =>
				offered.has(target) || namesLookalike(entry.purpose, target.number);
			if (suggestion.claims.some(isRuledOut)) continue;
			for (const { target } of suggestion.claims) offered.add(target);
			if (found.push(suggestion) >= MAX_SUGGESTIONS) break;
		}
		return found;
	};
}
