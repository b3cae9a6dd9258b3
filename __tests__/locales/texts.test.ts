import { readdirSync } from 'node:fs';

import { LANGUAGES } from '@/domain/languages';
import english from '@/locales/en';
import { SERVER_LANGUAGES } from '@/server/i18n';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, path = []) =>
	Object.entries(texts).flatMap(([key, value]) =>
		typeof value === 'string'
			? [[[...path, key].join('.'), value]]
			: flatten(value, [...path, key]),
	);

const reference = new Map(flatten(english));

/** "One invoice" may spell its number out, so only the general form must show the count. */
function placeholdersOf(key, text) {
	const names = Array.from(text.matchAll(/{{(.*?)}}/g), ([, name]) => name);
	const mayOmitCount = /_(zero|one|two)$/.test(key);
	return [...new Set(names)].filter((name) => name !== 'count' || !mayOmitCount).sort();
}

function keysNeededIn(language) {
	const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
	const keys = [...reference.keys()].flatMap((key) =>
		PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
	);
	return new Set(keys);
}

const folders = readdirSync('locales').filter((name) => !name.includes('.'));

it('has a folder for each of the twelve languages, and the server speaks each', () => {
	expect(folders).toHaveLength(12);
	expect([...LANGUAGES].sort()).toEqual(folders);
	expect([...SERVER_LANGUAGES].sort()).toEqual(folders);
});

describe.each(folders)('%s', (language) => {
	const texts = new Map(flatten(jest.requireActual(`@/locales/${language}`).default));
	const needed = keysNeededIn(language);

	it('has every text, in every plural form of the language', () => {
		expect([...needed].filter((key) => !texts.get(key)?.trim())).toEqual([]);
	});

	it('has no text that English lacks', () => {
		expect([...texts.keys()].filter((key) => !needed.has(key))).toEqual([]);
	});

	it('keeps every placeholder', () => {
		const differing = [...texts].filter(([key, text]) => {
			const source = reference.get(key.replace(PLURAL, '_other')) ?? text;
			return String(placeholdersOf(key, text)) !== String(placeholdersOf(key, source));
		});
		expect(differing).toEqual([]);
	});
});

it('words each finding and each field in one namespace only', () => {
	const shared = [...reference.keys()].flatMap(
		(key) => /^\w+\.((errors|fields)\.\w+)$/.exec(key)?.[1] ?? [],
	);
	expect(shared.filter((key, index) => shared.indexOf(key) !== index)).toEqual([]);
});
