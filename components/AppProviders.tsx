import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ConfirmHost } from '@/components/ConfirmHost';
import { NoticeHost } from '@/components/NoticeHost';
import { ThemeScope } from '@/components/ThemeScope';
import { SessionProvider } from '@/context/SessionContext';
import { usePageChrome } from '@/hooks/usePageChrome';
import { useTheme } from '@/hooks/useTheme';
import { queryClient } from '@/utils/api/queryClient';
import { restoreApp, startApp } from '@/utils/startApp';

interface AppProvidersProps {
	children: ReactNode;
}

function useIsStarted() {
	const [isRestored, setIsRestored] = useState(false);
	useEffect(() => void restoreApp().then(() => setIsRestored(true)), []);
	useEffect(() => (isRestored ? startApp() : undefined), [isRestored]);
	return isRestored;
}

function useNavigationTheme() {
	const { scheme, colors } = useTheme();
	const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
	return useMemo(
		() => ({ ...base, colors: { ...base.colors, background: colors.background } }),
		[base, colors],
	);
}

export function AppProviders({ children }: AppProvidersProps) {
	const theme = useNavigationTheme();
	usePageChrome();
	if (!useIsStarted()) return null;
	return (
		<QueryClientProvider client={queryClient}>
			<ThemeProvider value={theme}>
				<StatusBar style={theme.dark ? 'light' : 'dark'} />
				<ThemeScope className='flex-1'>
					<View className='flex-1 bg-background'>
						<SessionProvider>{children}</SessionProvider>
					</View>
					<ConfirmHost />
					<NoticeHost />
				</ThemeScope>
			</ThemeProvider>
		</QueryClientProvider>
	);
}
