import type { Language } from '@/domain/languages';

/** Props for a text whose language, and so its direction, need not be the app's. */
export const writtenIn = (lang: Language) => ({
	lang,
	dir: lang === 'ar' ? 'rtl' : 'ltr',
	selectable: true,
});
