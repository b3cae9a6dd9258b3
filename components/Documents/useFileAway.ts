import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';

export function useFileAway({ id, version }: DocumentDetail) {
	const { t } = useTranslation('documents');
	return useAction(() => documentApi.file.$post({ param: { id }, json: { version } }), {
		success: t('filed'),
	});
}
