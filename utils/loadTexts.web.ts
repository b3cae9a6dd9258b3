import { get, set } from 'idb-keyval';

import type { Language } from '@/domain/languages';
import { LOADERS } from '@/utils/languageLoaders';

/** The service worker stores no language, so a copy of each one used stays for an offline start. */
export async function loadTexts(language: Language) {
	const key = `texts ${language}`;
	try {
		const texts = (await LOADERS[language]?.())?.default ?? {};
		set(key, texts).catch(console.warn);
		return texts;
	} catch (error) {
		return (await get(key)) ?? Promise.reject(error);
	}
}
