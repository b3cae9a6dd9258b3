import anyAscii from 'any-ascii';

import type { DocReference, Letter } from '@/domain/sales/letter';
import { type Format, formatIn } from '@/templates/format';

import { de, type Words } from './words/de';
import { en } from './words/en';

export interface Wording {
	words: Words;
	format: Format;
	/** "RE2027-4 vom 06.01.2027" */
	cite: (reference: DocReference) => string;
}

/** A letter speaks its buyer's language. */
export function wordingOf({ buyer }: Pick<Letter, 'buyer'>): Wording {
	const words = { de, en }[buyer.language];
	const format = formatIn(buyer.language);
	const cite = ({ number, issueDate }: DocReference) => words.dated(number, format.day(issueDate));
	return { words, format, cite };
}

/** "Rechnung" */
export function letterName(letter: Letter): string {
	const isEstimate = letter.kind === 'quote' && letter.content.isEstimate;
	return wordingOf(letter).words.titles[isEstimate ? 'estimate' : letter.kind];
}

/** "Rechnung RE2027-4", or "Rechnung (Entwurf)". */
export const letterTitle = (letter: Letter): string =>
	`${letterName(letter)} ${letter.number ?? `(${wordingOf(letter).words.draft})`}`;

/** "Rechnung_RE2027-4.pdf": plain ASCII, safe in a header, an archive and any file system. */
export function letterFileName(letter: Letter, extension: string): string {
	const name = anyAscii(letterTitle(letter).replaceAll('ä', 'ae'))
		.replace(/[()]/g, '')
		.replaceAll(' ', '_');
	return `${name.replace(/[^\w.-]/g, '-')}.${extension}`;
}

/** Drops what a condition or an empty field left out. */
export const present = <T>(...values: (T | false | '' | null | undefined)[]): T[] =>
	values.filter((value): value is T => Boolean(value));
