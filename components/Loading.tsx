import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function Loading() {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return (
		<View className='p-8'>
			<ActivityIndicator aria-label={t('loading')} size='large' color={colors.muted} />
		</View>
	);
}
