import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/hooks/useTheme';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';

interface ReadingStateProps {
	document: DocumentDetail;
}

/** Says that the file is being read, or why it was not, with the button to try. */
export function ReadingState({ document: { id, status, failure } }: ReadingStateProps) {
	const { t } = useTranslation(['documents', 'common']);
	const { colors } = useTheme();
	const { run, isBusy } = useAction(() => documentApi.analyse.$post({ param: { id } }));
	const button = (label: string) => (
		<Button
			variant='outlined'
			icon='scan-outline'
			label={label}
			onPress={run}
			isBusy={isBusy}
			needsConnection
		/>
	);
	if (status === 'uploaded') return button(t('read'));
	if (status === 'analysing') {
		return (
			<Banner text={t('reading')}>
				<ActivityIndicator aria-hidden color={colors.action} />
			</Banner>
		);
	}
	if (!failure) return null;
	return (
		<Banner tone='danger' title={t('readingFailed')} text={t(`errors.${failure}`)}>
			{button(t('common:retry'))}
		</Banner>
	);
}
