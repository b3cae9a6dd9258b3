import type { Href } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface LinkCardProps {
	title: string;
	description?: string;
	icon: IconName;
	href?: Href;
	onPress?: () => unknown;
}

export function LinkCard({ title, description, icon, ...target }: LinkCardProps) {
	return (
		<Card {...target} className='grow flex-row items-center'>
			<View className='rounded-xl bg-tile p-3'>
				<Icon name={icon} size={28} tone='onTile' />
			</View>
			<View className='flex-1'>
				<Text variant='heading'>{title}</Text>
				{!!description && <Text tone='muted'>{description}</Text>}
			</View>
		</Card>
	);
}
