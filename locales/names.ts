import type { Language } from '@/domain/languages';

/** Each language as its own speakers call it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
	de: 'Deutsch',
	en: 'English',
	tr: 'Türkçe',
	pl: 'Polski',
	ro: 'Română',
	hr: 'Hrvatski',
	it: 'Italiano',
	es: 'Español',
	fr: 'Français',
	ru: 'Русский',
	uk: 'Українська',
	ar: 'العربية',
};
