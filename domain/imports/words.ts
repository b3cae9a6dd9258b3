import { countrySpecs } from 'ibantools';

import type { CustomerKind } from '@/domain/customers/schemas';
import { LETTER_LANGUAGES, type LetterLanguage } from '@/domain/languages';
import type { ZeroReason } from '@/domain/sales/taxCases';
import { type Cell, cellText } from '@/domain/sheets';

import { simplify } from './headings';

/** The words for each value of a choice. Exports write the first. */
function vocabulary<Value extends string>(words: Record<Value, string[]>) {
	const entries = Object.entries<string[]>(words);
	const values = new Map(
		entries.flatMap(([value, names]) => [value, ...names].map((name) => [simplify(name), value])),
	);
	return {
		/** An unknown word is passed on, for the schema to refuse. */
		read: (cell: Cell | undefined) =>
			cell === undefined ? undefined : (values.get(simplify(cellText(cell))) ?? cellText(cell)),
		write: (value: Value) => words[value][0],
	};
}

export const KIND_WORDS = vocabulary<CustomerKind>({
	b2b: [
		'Firma',
		'Unternehmen',
		'Geschäftskunde',
		'Firmenkunde',
		'Gewerbe',
		'gewerblich',
		'Business',
		'Company',
	],
	b2c: ['Privat', 'Privatkunde', 'Privatperson', 'Person', 'Verbraucher', 'Private', 'Consumer'],
	public: ['Behörde', 'öffentlich', 'öffentlicher Auftraggeber', 'Public body'],
});

export const LANGUAGE_WORDS = vocabulary<LetterLanguage>({
	de: ['Deutsch', 'German', 'de-DE'],
	en: ['Englisch', 'English', 'en-GB', 'en-US'],
});

export const ZERO_REASON_WORDS = vocabulary<ZeroReason>({
	photovoltaic: ['Photovoltaik', 'PV', 'Photovoltaics'],
	exempt: ['steuerfrei', 'Tax-exempt'],
});

export const YES_NO_WORDS = vocabulary({
	true: ['ja', 'yes', 'wahr', 'x', '1'],
	false: ['nein', 'no', 'falsch', '0'],
});

const SHORT_FORMS: Record<string, string[]> = {
	DE: ['D', 'DEU', 'GER', 'BRD', 'Bundesrepublik Deutschland'],
	AT: ['A', 'AUT'],
	CH: ['CHE'],
	FR: ['F', 'FRA'],
	IT: ['I', 'ITA'],
	BE: ['B', 'BEL'],
	LU: ['L', 'LUX'],
	NL: ['NLD', 'Holland'],
	GB: ['UK', 'GBR', 'Großbritannien', 'England'],
	US: ['USA'],
	GR: ['EL'],
	TR: ['Turkey'],
};

function countryWords() {
	const names = LETTER_LANGUAGES.map((locale) => new Intl.DisplayNames(locale, { type: 'region' }));
	const wordsOf = (code: string) => [
		...names.map((inLanguage) => inLanguage.of(code) ?? code),
		...(SHORT_FORMS[code] ?? []),
	];
	return vocabulary(
		Object.fromEntries(Object.keys(countrySpecs).map((code) => [code, wordsOf(code)])),
	);
}

let countries: ReturnType<typeof countryWords> | undefined;

/** "Österreich", "Austria" and "A" are `AT`. */
export const readCountry = (cell: Cell | undefined) => (countries ??= countryWords()).read(cell);
