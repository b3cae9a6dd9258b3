import coverage from './fonts/coverage.json';

const BEYOND_LATIN = /[^\n\x20-\x7e\xa0-\xff]/gu;
const IN_A_FONT = new RegExp(coverage, 'u');
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
// PDF/A forbids private-use characters, whichever font has a shape for them.
const FORBIDDEN = /[\p{Co}\p{Cc}\p{Cn}]/u;

const hasGlyph = (character: string) => IN_A_FONT.test(character) && !FORBIDDEN.test(character);

/** The first visible character that none of the fonts has. */
export const firstUnprintable = (text: string): string | undefined =>
	text.match(BEYOND_LATIN)?.find((character) => !hasGlyph(character) && !INVISIBLE.test(character));

// Arabic script needs its joiners. Any other invisible sign would merge into the glyph before it
// and spoil copying text out of the PDF.
const NEEDLESS = /(?!(?<=\p{Script=Arabic})[\u200c\u200d])\p{Default_Ignorable_Code_Point}/gu;

/** Typst refuses a whole PDF over one missing glyph, so such a character becomes a mark. */
export const toPrintable = (text: string): string =>
	text
		.replace(/[\t\r]/g, ' ')
		.replace(NEEDLESS, '')
		.replace(BEYOND_LATIN, (character) => (hasGlyph(character) ? character : '\ufffd'));
