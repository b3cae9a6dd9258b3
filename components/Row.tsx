import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Tone } from '@/utils/theme/tokens';

interface RowProps {
	label: string;
	value: string | null | undefined;
	tone?: Tone;
	isTotal?: boolean;
}

/** A label and its value; without a value, nothing. */
export function Row({ label, value, tone, isTotal }: RowProps) {
	if (!value) return null;
	return (
		<View className='flex-row flex-wrap items-baseline justify-between gap-x-4'>
			<Text
				variant={isTotal ? 'strong' : 'body'}
				tone={isTotal ? 'ink' : 'muted'}
				className='max-w-full'>
				{label}
			</Text>
			<Text
				variant={isTotal ? 'amount' : 'strong'}
				tone={tone}
				selectable
				className='ms-auto max-w-full tabular-nums'>
				{value}
			</Text>
		</View>
	);
}
