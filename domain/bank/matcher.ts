import type { Cents } from '@/domain/money';

import { createAmountMatcher } from './amountMatcher';
import { type Claim, claimsOn, type Target } from './claims';
import { groupBy } from './groupBy';
import { createNumberFinder, type Mention } from './numberFinder';
import type { Entry } from './statement';
import { fitting, MAX_SUGGESTIONS, type Reason, type Suggestion, total } from './suggestion';

/** Of rival readings at one place, the longest that fits the amount wins, or else the longest. */
function namedTargets(mentions: Mention<Target>[], entry: Entry): Target[] {
	const readings = [...groupBy(mentions, ({ start }) => start).values()].flatMap((rivals) => {
		const targets = rivals.map(({ item }) => item);
		const best = fitting(targets, entry, true)[0]?.target ?? targets[0];
		return targets.filter(({ number }) => number === best?.number);
	});
	return [...new Set(readings)];
}

/** All named documents together: as likeliest, as open, or with every Skonto taken. */
function together(targets: Target[], entry: Entry): Claim[] | undefined {
	const choices = targets.map((target) => claimsOn(target, entry.bookingDate, true));
	return [
		choices.flatMap((claims) => claims[0] ?? []),
		choices.flatMap((claims) => claims.find(({ paymentId }) => !paymentId) ?? []),
		choices.flatMap((claims) => claims.at(-1) ?? []),
	].find((claims) => claims.length > 1 && total(claims) === entry.amount);
}

/** Fills the named documents in their order, as far as the money goes. */
function spread(targets: Target[], amount: Cents): Claim[] {
	let rest = amount;
	return targets.flatMap((target) => {
		if (target.open * rest <= 0) return [];
		const share = Math.abs(target.open) < Math.abs(rest) ? target.open : rest;
		rest -= share;
		return [{ target, amount: share }];
	});
}

function byNumber(named: Target[], entry: Entry): Suggestion[] {
	const exact = fitting(named, entry, true);
	if (exact.length > 0) return exact.map((claim) => ({ reason: 'number', claims: [claim] }));
	const all = together(named, entry);
	if (all) return [{ reason: 'several', claims: all }];
	const claims = spread(named, entry.amount);
	if (claims.length === 0) return [];
	return [{ reason: total(claims) === entry.amount ? 'part' : 'excess', claims }];
}

const SETTLING: Reason[] = ['number', 'several'];

/**
 * Suggests what a booking pays: by amount and number, otherwise by the amount alone with the known
 * payer first. It books nothing. Give it the amount that is still unassigned.
 */
export function createMatcher(unsorted: readonly Target[]) {
	const targets = [...unsorted].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
	const findNumbers = createNumberFinder(targets, ({ number }) => number);
	const findBareNumbers = createNumberFinder(targets, ({ number }) => number.replace(/^\D+/, ''));
	const byAmount = createAmountMatcher(targets);

	/** Without its prefix a number could be anything, so it counts only with the exact amount. */
	const byBareNumber = (entry: Entry) =>
		byNumber(namedTargets(findBareNumbers(entry.purpose), entry), entry).filter(({ reason }) =>
			SETTLING.includes(reason),
		);

	/** `knownParties` are those whose documents the booking's account has settled before. */
	return (entry: Entry, knownParties: string[] = []): Suggestion[] => {
		if (entry.amount === 0) return [];
		const named = namedTargets(findNumbers(entry.purpose), entry);
		const found = named.length > 0 ? byNumber(named, entry) : byBareNumber(entry);
		return found.some(({ reason }) => SETTLING.includes(reason))
			? found.slice(0, MAX_SUGGESTIONS)
			: byAmount(entry, knownParties, found);
	};
}
