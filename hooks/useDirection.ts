import { useTranslation } from 'react-i18next';

export const useDirection = () => (useTranslation().i18n.language === 'ar' ? 'rtl' : 'ltr');
