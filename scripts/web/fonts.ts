import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { filesIn } from './files';

type Range = [first: number, last: number];

const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = [
	{ weight: 400, style: '400Regular' },
	{ weight: 700, style: '700Bold' },
];

/** A browser fetches a script's file only when a page shows one of its letters. */
// prettier-ignore
const SCRIPTS: { name: string; source: string; ranges: Range[] }[] = [
	{ name: 'latin', source: 'noto-sans/%/NotoSans_%', ranges: [[0x20, 0x17f], [0x218, 0x21b], [0x2010, 0x203a], [0x20ac, 0x20ac], [0x2212, 0x2212]] },
	{ name: 'cyrillic', source: 'noto-sans/%/NotoSans_%', ranges: [[0x400, 0x45f], [0x490, 0x491], [0x2116, 0x2116]] },
	{ name: 'arabic', source: 'noto-sans-arabic/%/NotoSansArabic_%', ranges: [[0x60c, 0x670]] },
];

const lettersOf = ([first, last]: Range) =>
	String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

const unicodeRange = ([first, last]: Range) => `U+${first.toString(16)}-${last.toString(16)}`;

async function cut(source: string, letters: string, target: string) {
	writeFileSync(target, await subsetFont(readFileSync(source), letters, { targetFormat: 'woff2' }));
}

/** Every icon whose name the app's source quotes, with its outline twin. */
function usedIcons() {
	const glyphs: Record<string, number> = JSON.parse(
		readFileSync(`${ICONS}/glyphmaps/Ionicons.json`, 'utf8'),
	);
	const source = ['app', 'components', 'hooks', 'utils']
		.flatMap(filesIn)
		.map((file) => readFileSync(file, 'utf8'))
		.join();
	const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
	const used = Object.entries(glyphs).filter(
		([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
	);
	return String.fromCodePoint(...used.map(([, code]) => code));
}

/** Writes the fonts, cut down to what the app shows, and `fonts.css` into `folder`. */
export async function writeFonts(folder: string) {
	const faces = ['font-family:Icons;font-display:block;src:url(icons.woff2)'];
	await cut(`${ICONS}/Fonts/Ionicons.ttf`, usedIcons(), `${folder}/icons.woff2`);
	for (const { name, source, ranges } of SCRIPTS) {
		for (const { weight, style } of WEIGHTS) {
			const file = `${name}-${weight}.woff2`;
			await cut(
				`node_modules/@expo-google-fonts/${source.replaceAll('%', style)}.ttf`,
				ranges.map(lettersOf).join(''),
				`${folder}/${file}`,
			);
			faces.push(
				`font-family:NotoSans;font-weight:${weight};font-display:swap;src:url(${file});unicode-range:${ranges.map(unicodeRange).join()}`,
			);
		}
	}
	writeFileSync(`${folder}/fonts.css`, faces.map((face) => `@font-face{${face}}`).join('\n'));
}
