/** A run of text on a page; `y` is its baseline, counted from the top. */
export interface PlacedText {
	text: string;
	x: number;
	y: number;
	width: number;
	height: number;
}

/** Nothing within a word, a blank between words, two between columns or runs that overlap. */
function gapBetween(before: PlacedText | undefined, run: PlacedText): string {
	if (!before) return '';
	const gap = (run.x - before.x - before.width) / (run.height || 1);
	if (gap > 1 || gap < -0.5) return '  ';
	return gap > 0.12 ? ' ' : '';
}

/** A PDF lists its text in any order; this gives it as the eye reads it, with paragraphs. */
export function toLines(runs: PlacedText[]): string {
	const lines: { y: number; height: number; runs: PlacedText[] }[] = [];
	for (const run of runs.toSorted((a, b) => a.y - b.y)) {
		const line = lines.at(-1);
		if (line && run.y - line.y < run.height / 2) line.runs.push(run);
		else lines.push({ y: run.y, height: run.height, runs: [run] });
	}
	return lines
		.map(({ y, height, runs: own }, index) => {
			const isParagraph = y - (lines[index - 1]?.y ?? y) > height * 1.9;
			const ordered = own.toSorted((a, b) => a.x - b.x);
			const text = ordered.map((run, at) => gapBetween(ordered[at - 1], run) + run.text).join('');
			return isParagraph ? `\n${text}` : text;
		})
		.join('\n');
}
