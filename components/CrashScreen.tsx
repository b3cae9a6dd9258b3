import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ThemeScope } from '@/components/ThemeScope';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
	const { t } = useTranslation();
	// A browser remembers that a screen's file failed to load until the page is loaded again.
	const handleRetry = Platform.OS === 'web' ? () => location.reload() : retry;
	return (
		<ThemeScope className='flex-1'>
			<View className='flex-1 justify-center bg-background'>
				<EmptyState icon='warning-outline' title={t('crashed')} hint={error.message}>
					<Button label={t('retry')} onPress={handleRetry} />
				</EmptyState>
			</View>
		</ThemeScope>
	);
}
