import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { Module } from './modules';

interface TabButtonProps {
	module: Module;
	isActive: boolean;
}

/** Runs from 0 to 1 as the tab becomes active, or jumps there if the user wants less motion. */
function useActivation(isActive: boolean) {
	const [progress] = useState(() => new Animated.Value(Number(isActive)));
	useEffect(() => {
		const toValue = Number(isActive);
		void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
			if (isReduced) progress.setValue(toValue);
			else Animated.spring(progress, { toValue, useNativeDriver: Platform.OS !== 'web' }).start();
		});
	}, [isActive, progress]);
	return progress;
}

export function TabButton({ module, isActive }: TabButtonProps) {
	const { t } = useTranslation();
	const progress = useActivation(isActive);
	const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 1.25] });
	const tone = isActive ? 'ink' : 'inactive';
	return (
		<Touchable
			href={module.href}
			aria-current={isActive ? 'page' : undefined}
			className='min-h-16 min-w-12 flex-auto items-center justify-center gap-1 px-0.5 pt-1'>
			<Animated.View style={{ transform: [{ scale }] }}>
				<Icon name={isActive ? module.icon : `${module.icon}-outline`} tone={tone} />
			</Animated.View>
			<View className='max-w-full'>
				<Text variant={isActive ? 'label' : 'caption'} tone={tone} numberOfLines={1}>
					{t(`modules.${module.name}`)}
				</Text>
				<Animated.View style={{ transform: [{ scaleX: progress }] }}>
					<View className='h-0.5 bg-ink' />
				</Animated.View>
			</View>
		</Touchable>
	);
}
