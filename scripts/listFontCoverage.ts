// Run after changing templates/fonts: lists their characters, so that the server parses no font.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { create } from 'fontkit';

const FOLDER = 'templates/fonts';

const codePoints = readdirSync(FOLDER)
	.filter((name) => name.endsWith('.ttf') && !name.includes('Bold'))
	.map((name) => create(readFileSync(`${FOLDER}/${name}`)))
	.flatMap((font) =>
		'characterSet' in font
			? font.characterSet.filter((code) => font.hasGlyphForCodePoint(code))
			: [],
	);

const covered = new Set(codePoints);
const sorted = [...covered].sort((a, b) => a - b);
const lasts = sorted.filter((code) => !covered.has(code + 1));
const ranges = sorted
	.filter((code) => !covered.has(code - 1))
	.map((first, index) => `\\u{${first.toString(16)}}-\\u{${lasts[index]?.toString(16)}}`);

writeFileSync(`${FOLDER}/coverage.json`, `${JSON.stringify(`[${ranges.join('')}]`)}\n`);
