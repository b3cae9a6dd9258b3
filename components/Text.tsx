import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useDirection } from '@/hooks/useDirection';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/utils/theme/tokens';

const VARIANTS = {
	title: 'text-2xl font-bold',
	total: 'text-xl font-bold tabular-nums',
	heading: 'text-lg font-bold',
	amount: 'text-lg font-bold tabular-nums',
	strong: 'text-sm font-bold',
	body: 'text-sm',
	label: 'text-xs font-bold',
	caption: 'text-xs',
};

export interface TextProps extends NativeTextProps {
	variant?: keyof typeof VARIANTS;
	tone?: Tone;
	/** For headings: `2` beneath the screen's title. */
	'aria-level'?: number;
}

export function Text({
	variant = 'body',
	tone = 'ink',
	className = '',
	style,
	...props
}: TextProps) {
	const { colors } = useTheme();
	const dir = useDirection();
	const level = props.role === 'heading' && { 'aria-level': 2 };
	return (
		<NativeText
			{...{ dir, ...level }}
			className={`font-sans ${VARIANTS[variant]} ${className}`}
			style={[{ color: colors[tone] }, style]}
			{...props}
		/>
	);
}
