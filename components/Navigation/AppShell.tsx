import { Stack } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusStrips } from '@/components/Offline/StatusStrips';
import { useSession } from '@/context/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useOfflineStock } from '@/hooks/useOfflineStock';
import { useNotifications } from '@/hooks/useNotifications';

import { SideRail } from './SideRail';

/** Decides by the session which screens exist: signing in, the setup, or the office. */
export function AppShell() {
	const { member } = useSession();
	useNotifications();
	useOfflineStock();
	const isWide = useIsWide();
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View className='flex-1' style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
			<StatusStrips />
			<View className='flex-1 flex-row'>
				{isWide && member && <SideRail />}
				<View className='flex-1'>
					<Stack screenOptions={{ headerShown: false }}>
						<Stack.Protected guard={!!member}>
							<Stack.Screen name='(tabs)' />
							<Stack.Screen name='(stack)' />
						</Stack.Protected>
						<Stack.Protected guard={!member}>
							<Stack.Screen name='(auth)' />
						</Stack.Protected>
					</Stack>
				</View>
			</View>
		</View>
	);
}
