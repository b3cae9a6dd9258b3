import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ConfirmHost } from '@/components/ConfirmHost';
import { NoticeHost } from '@/components/NoticeHost';
import { ThemeScope } from '@/components/ThemeScope';
import { SessionProvider } from '@/context/SessionContext';
import { useTheme } from '@/hooks/useTheme';
import { queryClient } from '@/utils/api/queryClient';
import { startApp } from '@/utils/startApp';

interface AppProvidersProps {
	children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps) {
	const { scheme } = useTheme();
	const [isReady, setIsReady] = useState(false);
	useEffect(() => void startApp().finally(() => setIsReady(true)), []);
	if (!isReady) return null;
	return (
		<QueryClientProvider client={queryClient}>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			<ThemeScope className='flex-1'>
				<View className='flex-1 bg-background'>
					<SessionProvider>{children}</SessionProvider>
				</View>
				<ConfirmHost />
				<NoticeHost />
			</ThemeScope>
		</QueryClientProvider>
	);
}
