import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface EmptyStateProps {
	icon: IconName;
	title: string;
	hint?: string;
	/** The button for the next step. */
	children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
	return (
		<View className='w-full max-w-md items-center gap-3 self-center px-4 py-10'>
			<Icon name={icon} size={64} tone='muted' />
			<Text variant='heading' className='text-center'>
				{title}
			</Text>
			{!!hint && (
				<Text tone='muted' className='text-center'>
					{hint}
				</Text>
			)}
			{children}
		</View>
	);
}
