import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/domain/languages';

/** Each import is a file of its own in the web build, so a browser fetches one language only. */
export const LOADERS: Partial<Record<Language, () => Promise<{ default: ResourceLanguage }>>> = {
	de: () => import('./de'),
	en: () => import('./en'),
};
