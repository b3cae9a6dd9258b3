import { vars } from 'nativewind';
import { useMemo } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { useDirection } from '@/hooks/useDirection';
import { useTheme } from '@/hooks/useTheme';
import { cssVariables } from '@/utils/theme/tokens';

/** Gives its children the colours and the reading direction. The app and each overlay have one. */
export function ThemeScope({ style, ...props }: ViewProps) {
	const { colors } = useTheme();
	const direction = useDirection();
	const variables = useMemo(() => vars(cssVariables(colors)), [colors]);
	if (Platform.OS === 'web')
		return <View {...{ dir: direction }} {...props} style={[variables, style]} />;
	return <View {...props} style={[variables, { direction }, style]} />;
}
