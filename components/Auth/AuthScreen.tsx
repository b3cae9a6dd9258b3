import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { LanguageSelect } from '@/components/LanguageSelect';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';

import { ServerAddress } from './ServerAddress';

const PROMISES = [
	{ key: 'sales', icon: 'document-text-outline' },
	{ key: 'books', icon: 'calculator-outline' },
	{ key: 'team', icon: 'calendar-outline' },
] as const;

interface AuthScreenProps {
	title: string;
	children: ReactNode;
}

export function AuthScreen({ title, children }: AuthScreenProps) {
	const { t } = useTranslation(['account', 'common']);
	const isWide = useIsWide();
	return (
		<View className='flex-1 flex-row bg-background'>
			{isWide && (
				<View className='m-3 flex-1 items-center justify-center rounded-[20px] bg-card p-12'>
					<View className='max-w-md gap-6'>
						<Text variant='title' style={{ fontSize: 36, lineHeight: 44 }}>
							{t('tagline')}
						</Text>
						{PROMISES.map(({ key, icon }) => (
							<View key={key} className='flex-row items-center gap-4'>
								<View className='rounded-xl bg-tile p-3'>
									<Icon name={icon} tone='onTile' />
								</View>
								<Text className='flex-1'>{t(`promises.${key}`)}</Text>
							</View>
						))}
					</View>
				</View>
			)}
			<View className='flex-1'>
				<Screen title={t('common:appName')} hasBack={false} width='form'>
					{isWide ? <View className='h-20' /> : <Text tone='muted'>{t('tagline')}</Text>}
					<Text variant='total' role='heading'>
						{title}
					</Text>
					<ServerAddress>{children}</ServerAddress>
					<LanguageSelect />
				</Screen>
			</View>
		</View>
	);
}
