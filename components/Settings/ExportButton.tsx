import { useTranslation } from 'react-i18next';

import { DownloadButton } from '@/components/DownloadButton';

export function ExportButton() {
	const { t } = useTranslation('settings');
	return <DownloadButton path='/data-export' label={t('data.export')} />;
}
