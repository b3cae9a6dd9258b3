import { useTranslation } from 'react-i18next';

import { formatsFor } from '@/locales/format';

export const useFormat = () => formatsFor(useTranslation().i18n.language);
