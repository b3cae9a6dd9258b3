import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/utils/theme/tokens';

export interface ListRowProps {
	title: string;
	subtitle?: string | null;
	icon?: IconName;
	/** The colour of title and icon. */
	tone?: Tone;
	value?: string;
	valueTone?: Tone;
	/** Beneath the subtitle, such as a badge. */
	children?: ReactNode;
	/** A control of its own at the end of the row. */
	trailing?: ReactNode;
	href?: Href;
	onPress?: () => unknown;
	isDisabled?: boolean;
}

export function ListRow({
	title,
	subtitle,
	icon,
	tone,
	value,
	valueTone,
	children,
	trailing,
	href,
	onPress,
	isDisabled,
}: ListRowProps) {
	const isPressable = Boolean(href ?? onPress);
	const Box = isPressable ? Touchable : View;
	return (
		<View className='flex-row items-center border-b border-divider'>
			<Box
				{...(isPressable && { href, onPress, disabled: isDisabled })}
				className='min-h-14 flex-1 flex-row items-center gap-3 py-2'>
				{icon && <Icon name={icon} tone={tone} />}
				<View className='flex-1 items-start gap-0.5'>
					<Text variant='strong' tone={tone} className='max-w-full'>
						{title}
					</Text>
					{!!subtitle && (
						<Text variant='caption' tone='muted' className='max-w-full'>
							{subtitle}
						</Text>
					)}
					{children}
				</View>
				{!!value && (
					<Text variant='strong' tone={valueTone} className='max-w-[50%] tabular-nums'>
						{value}
					</Text>
				)}
				{isPressable && !trailing && <Icon name='chevron-forward' size={16} tone='muted' />}
			</Box>
			{trailing}
		</View>
	);
}
