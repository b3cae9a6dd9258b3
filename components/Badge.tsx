import { View } from 'react-native';

import { Text } from '@/components/Text';

const FILLS = {
	muted: 'bg-muted',
	action: 'bg-action',
	success: 'bg-success',
	warning: 'bg-warning',
	danger: 'bg-danger',
};

export type BadgeTone = keyof typeof FILLS;

interface BadgeProps {
	label: string;
	tone?: BadgeTone;
}

export function Badge({ label, tone = 'muted' }: BadgeProps) {
	return (
		<View className='max-w-full flex-row'>
			<View className={`shrink rounded-full px-2 py-0.5 ${FILLS[tone]}`}>
				<Text variant='label' tone='onAction'>
					{label}
				</Text>
			</View>
		</View>
	);
}
