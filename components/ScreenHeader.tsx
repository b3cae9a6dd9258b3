import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ThemeButton } from '@/components/ThemeButton';
import { useIsWide } from '@/hooks/useIsWide';

interface ScreenHeaderProps {
	title: string;
	hasBack: boolean;
	backTo: Href;
	actions?: ReactNode;
}

export function ScreenHeader({ title, hasBack, backTo, actions }: ScreenHeaderProps) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	const isCramped = !isWide && (hasBack || title.length > (actions ? 16 : 22));
	const handleBack = () => (router.canGoBack() ? router.back() : router.replace(backTo));
	return (
		<View
			className={`min-h-14 flex-row items-center gap-1 pe-1 ${hasBack ? 'ps-1' : 'ps-4'} ${isWide ? 'pb-2 pt-4' : ''}`}>
			{hasBack && <IconButton icon='chevron-back' label={t('back')} onPress={handleBack} />}
			<Text
				variant={isCramped ? 'heading' : 'title'}
				role='heading'
				aria-level={1}
				numberOfLines={2}
				className='flex-1'>
				{title}
			</Text>
			{actions}
			<ThemeButton />
		</View>
	);
}
