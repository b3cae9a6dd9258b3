// Run after changing templates/fonts: lists their characters, so that the server parses no font.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { create } from 'fontkit';

const FOLDER = 'templates/fonts';

function charactersOf(name: string): number[] {
	const font = create(readFileSync(`${FOLDER}/${name}`));
	if (!('characterSet' in font)) throw new Error(`${name} is a collection of fonts`);
	return font.characterSet.filter((code) => font.hasGlyphForCodePoint(code));
}

// Any text may be set in bold, so a character counts only if a family has it in both weights.
const codePoints = readdirSync(FOLDER)
	.filter((name) => name.endsWith('-Regular.ttf'))
	.flatMap((name) => {
		const bold = new Set(charactersOf(name.replace('Regular', 'Bold')));
		return charactersOf(name).filter((code) => bold.has(code));
	});

const covered = new Set(codePoints);
const sorted = [...covered].sort((a, b) => a - b);
const lasts = sorted.filter((code) => !covered.has(code + 1));
const ranges = sorted
	.filter((code) => !covered.has(code - 1))
	.map((first, index) => `\\u{${first.toString(16)}}-\\u{${lasts[index]?.toString(16)}}`);

writeFileSync(`${FOLDER}/coverage.json`, `${JSON.stringify(`[${ranges.join('')}]`)}\n`);
