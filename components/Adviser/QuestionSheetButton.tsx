import { useTranslation } from 'react-i18next';

import { DownloadButton } from '@/components/DownloadButton';

export function QuestionSheetButton() {
	const { t } = useTranslation('datev');
	return <DownloadButton path='/adviser/questions' label={t('adviser.questions')} />;
}
