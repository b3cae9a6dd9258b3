import type { Target } from './claims';
import { groupBy } from './groupBy';
import { nameWords } from './wording';

/** Tells which parties a name on a statement may be: those of whose name it has every word. */
export function createPartyFinder(targets: readonly Target[]) {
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

	return (counterparty: string): string[] => {
		const written = nameWords(counterparty);
		return written
			.flatMap((word) => byRarestWord.get(word) ?? [])
			.filter(({ words }) => words.every((word) => written.includes(word)))
			.sort((a, b) => b.words.length - a.words.length)
			.map(({ key }) => key);
	};
}
