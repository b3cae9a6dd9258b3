import type { Target } from './claims';
import { groupBy } from './groupBy';
import type { Entry } from './statement';
import { nameWords } from './wording';

/** An account from which a party's document was settled before. */
export interface KnownAccount {
	iban: string;
	partyKey: string;
}

/** Tells which parties a booking may come from: by a known account, or else by the whole name. */
export function createPartyFinder(targets: readonly Target[], accounts: readonly KnownAccount[]) {
	const names = new Map(targets.map(({ partyKey, party }) => [partyKey, party]));
	const parties = Array.from(names, ([key, name]) => ({ key, words: nameWords(name) }));
	const uses = groupBy(
		parties.flatMap(({ words }) => words),
		(word) => word,
	);
	const rarity = (word: string) => uses.get(word)?.length ?? 0;
	const byRarestWord = groupBy(
		parties,
		({ words }) => [...words].sort((a, b) => rarity(a) - rarity(b))[0],
	);
	const byIban = groupBy(accounts, ({ iban }) => iban);

	return ({ counterparty, counterpartyIban }: Entry): string[] => {
		const written = nameWords(counterparty);
		const named = written
			.flatMap((word) => byRarestWord.get(word) ?? [])
			.filter(({ words }) => words.every((word) => written.includes(word)))
			.sort((a, b) => b.words.length - a.words.length);
		const known = byIban.get(counterpartyIban ?? '') ?? [];
		return [...new Set([...known.map(({ partyKey }) => partyKey), ...named.map(({ key }) => key)])];
	};
}
