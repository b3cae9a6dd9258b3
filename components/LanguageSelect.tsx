import { useTranslation } from 'react-i18next';

import { Select } from '@/components/Fields/Select';
import type { Language } from '@/domain/languages';
import { LANGUAGE_NAMES } from '@/locales/names';
import { chooseLanguage, OFFERED_LANGUAGES } from '@/utils/i18n';
import { notifyError } from '@/utils/notices';

const OPTIONS = OFFERED_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSelect() {
	const { t, i18n } = useTranslation('checks');
	const handleChange = (language: Language) => chooseLanguage(language).catch(notifyError);
	return (
		<Select
			label={t('fields.locale')}
			options={OPTIONS}
			value={i18n.language as Language}
			onChange={handleChange}
		/>
	);
}
