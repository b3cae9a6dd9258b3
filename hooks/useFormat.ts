import { useTranslation } from 'react-i18next';

import { formatsFor } from '@/utils/format';

export const useFormat = () => formatsFor(useTranslation().i18n.language);
