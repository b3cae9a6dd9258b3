import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Tone } from '@/utils/theme/tokens';

export interface FigureProps {
	label: string;
	value: string;
	tone?: Tone;
}

export function Figure({ label, value, tone }: FigureProps) {
	return (
		<View className='max-w-full'>
			<Text variant='label' tone='muted'>
				{label}
			</Text>
			<Text variant='total' tone={tone}>
				{value}
			</Text>
		</View>
	);
}
