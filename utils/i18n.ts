import '@/utils/pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, LANGUAGES } from '@/domain/languages';
import { LOADERS } from '@/utils/languageLoaders';
import { loadTexts } from '@/utils/loadTexts';
import { preferences, setPreferences } from '@/utils/preferences';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
	resources: {},
	lng: 'de',
	fallbackLng: false,
	defaultNS: 'common',
	initAsync: false,
	interpolation: { escapeValue: false },
	react: { useSuspense: false },
});

export const OFFERED_LANGUAGES = LANGUAGES.filter((language) => language in LOADERS);

const offered = (code: string | null | undefined) =>
	OFFERED_LANGUAGES.find((language) => language === code);

export const currentLanguage = (): Language => offered(i18n.language) ?? 'de';

async function showLanguage(language: Language) {
	const texts = await loadTexts(language);
	for (const [namespace, bundle] of Object.entries(texts)) {
		i18n.addResourceBundle(language, namespace, bundle);
	}
	await i18n.changeLanguage(language);
}

/** The language chosen on this device, else the first of the device's own that we speak. */
export function restoreLanguage() {
	const wanted = [preferences.get().language, ...getLocales().map((locale) => locale.languageCode)];
	return showLanguage(wanted.map(offered).find(Boolean) ?? 'de');
}

export async function chooseLanguage(language: Language) {
	await showLanguage(language);
	await setPreferences({ language });
}
