import type { Language } from '@/domain/languages';
import { LOADERS } from '@/utils/languageLoaders';

export const loadTexts = async (language: Language) => (await LOADERS[language]?.())?.default ?? {};
