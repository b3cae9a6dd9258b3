import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SHADOWS } from '@/utils/theme/tokens';

interface CardProps {
	children?: ReactNode;
	title?: string;
	icon?: IconName;
	/** Less padding, for cards in a list. */
	isCompact?: boolean;
	/** A danger outline, as for an overdue invoice. */
	isAlert?: boolean;
	/** With `href` or `onPress` the whole card is one control, so it holds no other. */
	href?: Href;
	onPress?: () => unknown;
	className?: string;
}

export function Card({
	children,
	title,
	icon,
	isCompact,
	isAlert,
	href,
	onPress,
	className = '',
}: CardProps) {
	const Box = href || onPress ? Touchable : View;
	const look = `${isCompact ? 'gap-1 p-3' : 'gap-3 p-4'} ${isAlert ? 'border-danger' : 'border-transparent'}`;
	return (
		<Box
			{...(Box === Touchable && { href, onPress })}
			style={SHADOWS.card}
			className={`rounded-card border bg-card ${look} ${className}`}>
			{title && (
				<View className='flex-row items-center gap-2'>
					{icon && <Icon name={icon} size={20} />}
					<Text variant='heading' role='heading' className='flex-1'>
						{title}
					</Text>
				</View>
			)}
			{children}
		</Box>
	);
}
