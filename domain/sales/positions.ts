import type { Line } from './content';

/** Position numbers: 1, 2, 3, or inside sections 1, 1.1, 1.2, 2. A text line has none. */
export function positionNumbers(lines: readonly Pick<Line, 'kind'>[]): string[] {
	let top = 0;
	let inner: number | null = null;
	return lines.map(({ kind }) => {
		if (kind === 'text') return '';
		if (kind === 'section') inner = 0;
		else if (inner !== null) return `${top}.${++inner}`;
		return String(++top);
	});
}
