import { usePathname } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '@/context/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';
import { SHADOWS } from '@/utils/theme/tokens';

import { isWithin, tabsFor } from './modules';
import { TabButton } from './TabButton';

function watchKeyboard(listener: () => void) {
	const watches = [
		Keyboard.addListener('keyboardDidShow', listener),
		Keyboard.addListener('keyboardDidHide', listener),
	];
	return () => watches.forEach((watch) => watch.remove());
}

export function TabBar() {
	const { role } = useSession();
	const pathname = usePathname();
	const { bottom } = useSafeAreaInsets();
	const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
	if (useIsWide() || isTyping) return null;
	return (
		<View className='bg-background px-2.5 pt-1' style={{ paddingBottom: bottom + 10 }}>
			<View
				role='navigation'
				style={SHADOWS.floating}
				className='w-full max-w-xl flex-row self-center rounded-[20px] bg-card p-1'>
				{tabsFor(role).map((module) => (
					<TabButton key={module.name} module={module} isActive={isWithin(pathname, module)} />
				))}
			</View>
		</View>
	);
}
