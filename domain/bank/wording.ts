/** Lower case without accents, so that "Müller", "MUELLER" and "Muller" are one word. */
export const fold = (text: string): string =>
	text
		.toLowerCase()
		.normalize('NFD')
		.replace(/\p{M}/gu, '')
		.replaceAll('ß', 'ss')
		.replace(/([aou])e/g, '$1');

/** Only letters and digits: banks move blanks and drop punctuation as they please. */
export const essence = (text: string): string => fold(text.replace(/[^\p{L}\p{M}\d]/gu, ''));

const FILLERS = new Set(
	'herr herrn frau familie firma dr und co gmbh mbh ag kg ug gbr ohg eg ek ev haftungsbeschrankt'.split(
		' ',
	),
);

/** The words that tell one name from another. */
export const nameWords = (name: string): string[] =>
	fold(name)
		.split(/[^\p{L}\d]+/u)
		.filter((word) => !FILLERS.has(word) && !/^\D?$/.test(word));
