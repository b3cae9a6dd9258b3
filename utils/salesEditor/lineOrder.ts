import { newId } from '@/utils/newId';

import { type EditorValues, type LineValues, rowsInOrder } from './values';

type Lines = Pick<EditorValues, 'order' | 'rows'>;

/** A section with its lines; any other line by itself. */
export function blockOf({ order, rows }: Lines, key: string): string[] {
	if (rows[key]?.kind !== 'section') return [key];
	const rest = order.slice(order.indexOf(key) + 1);
	const end = rest.findIndex((other) => rows[other]?.kind === 'section');
	return [key, ...(end < 0 ? rest : rest.slice(0, end))];
}

/** Puts `keys` before `next`, or at the end without one. */
export function placeBefore(order: string[], keys: string[], next: string | undefined): string[] {
	const others = order.filter((key) => !keys.includes(key));
	const found = next ? others.indexOf(next) : -1;
	const index = found < 0 ? others.length : found;
	return [...others.slice(0, index), ...keys, ...others.slice(index)];
}

export const keyAfter = (order: string[], key: string | undefined): string | undefined =>
	key ? order[order.indexOf(key) + 1] : undefined;

/** Copies get ids of their own, and alternatives among them follow their copied line. */
export function copiesOf(lines: LineValues[]): LineValues[] {
	const ids = new Map(lines.map(({ id }) => [id, newId()]));
	return lines.map((line) => ({
		...line,
		id: ids.get(line.id) ?? newId(),
		sourceLineId: null,
		alternativeTo: line.alternativeTo && (ids.get(line.alternativeTo) ?? line.alternativeTo),
	}));
}

/** The lines that `key` can be an alternative to. */
export const basesFor = (lines: Lines, key: string) =>
	rowsInOrder(lines).filter(
		(row) => row.key !== key && row.line.kind === 'item' && !row.line.alternativeTo,
	);

export const alternativesOf = (lines: Lines, key: string) =>
	rowsInOrder(lines).filter(({ line }) => line.alternativeTo === lines.rows[key]?.id);
