import type { Language } from '@/domain/languages';
import { LOADERS } from '@/locales/loaders';

export const loadTexts = async (language: Language) => (await LOADERS[language]?.())?.default ?? {};
