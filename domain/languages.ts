// prettier-ignore
export const LANGUAGES = [
	'de', 'en', 'tr', 'pl', 'ro', 'hr', 'it', 'es', 'fr', 'ru', 'uk', 'ar',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Documents to customers are written in one of these, whatever language the app is in. */
export const LETTER_LANGUAGES = ['de', 'en'] as const;
export type LetterLanguage = (typeof LETTER_LANGUAGES)[number];
