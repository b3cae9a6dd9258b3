import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ChoiceProps } from '@/types/options';

/** Switches between two or three views of a screen. */
export function Switcher<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
	return (
		<View
			role='tablist'
			aria-label={label}
			className='w-full max-w-md flex-row self-center rounded-lg border border-divider'>
			{options.map((option) => (
				<Touchable
					key={option.label}
					role='tab'
					aria-selected={option.value === value}
					onPress={() => onChange(option.value)}
					className={`min-h-12 flex-1 justify-center rounded-lg px-2 ${option.value === value ? 'bg-highlight' : 'bg-transparent'}`}>
					<Text
						variant='strong'
						tone={option.value === value ? 'onHighlight' : 'ink'}
						className='text-center'>
						{option.label}
					</Text>
				</Touchable>
			))}
		</View>
	);
}
