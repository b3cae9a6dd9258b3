import { type Finding, findingIf } from '@/domain/findings';

import { isItem, type ItemLine, type Line } from './content';

const chosenOptions = (lines: Line[], chosenIds: readonly string[]): ItemLine[] => {
	const chosen = new Set(chosenIds);
	return lines.filter(isItem).filter((line) => line.optional && chosen.has(line.id));
};

export function checkChoices(lines: Line[], chosenIds: readonly string[]): Finding[] {
	const known = new Set(lines.map(({ id }) => id));
	const groups = chosenOptions(lines, chosenIds).map((line) => line.alternativeTo ?? line.id);
	return [
		...findingIf(
			chosenIds.some((id) => !known.has(id)),
			'chosenLineIds',
			'notFound',
		),
		...findingIf(new Set(groups).size < groups.length, 'chosenLineIds', 'oneAlternative'),
	];
}

export const withoutEmptySections = (lines: Line[]): Line[] =>
	lines.filter(
		({ kind }, index) => kind !== 'section' || (lines[index + 1]?.kind ?? 'section') !== 'section',
	);

/** What was ordered: chosen lines count, the lines they replace and the unchosen ones are gone. */
export function applyChoices(lines: Line[], chosenIds: readonly string[]): Line[] {
	const chosen = new Set(chosenOptions(lines, chosenIds));
	const replaced = new Set([...chosen].map((line) => line.alternativeTo));
	const ordered = lines.flatMap((line): Line[] => {
		if (!isItem(line)) return [line];
		if (replaced.has(line.id)) return [];
		if (!line.optional) return [line];
		return chosen.has(line) ? [{ ...line, optional: false, alternativeTo: null }] : [];
	});
	return withoutEmptySections(ordered);
}
