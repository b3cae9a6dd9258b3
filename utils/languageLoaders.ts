import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/domain/languages';

/** Each folder of `locales/` is a file of its own in the web build, fetched when it is chosen. */
const folders = require.context('../locales', true, /^\.\/[a-z]{2}\/index\.ts$/, 'lazy');

export const LOADERS: Partial<Record<Language, () => Promise<{ default: ResourceLanguage }>>> =
	Object.fromEntries(folders.keys().map((path) => [path.split('/')[1], () => folders(path)]));
