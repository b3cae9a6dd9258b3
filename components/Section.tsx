import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface SectionProps {
	title: string;
	action?: ReactNode;
	children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
	return (
		<View className='gap-3'>
			<View className='flex-row items-center gap-2'>
				<Text variant='heading' role='heading' className='flex-1'>
					{title}
				</Text>
				{action}
			</View>
			{children}
		</View>
	);
}
