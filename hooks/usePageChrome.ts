import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** Tells the system around the app which theme and language it shows. */
export function usePageChrome() {
	const { colors } = useTheme();
	useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
}
