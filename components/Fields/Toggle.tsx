import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { FieldFrame, type FrameProps } from './FieldFrame';

interface ToggleProps extends FrameProps {
	value: boolean;
	onChange: (value: boolean) => void;
}

/** An on/off row, pressable along its whole width. */
export function Toggle({ label, value, onChange, ...frame }: ToggleProps) {
	return (
		<FieldFrame {...frame} label={label} isLabelHidden>
			<Touchable
				role='switch'
				aria-label={label}
				aria-checked={value}
				disabled={frame.isDisabled}
				onPress={() => onChange(!value)}
				className='min-h-12 flex-row items-center gap-3'>
				<Text variant='strong' className='flex-1'>
					{label}
				</Text>
				<View
					className={`h-8 w-[52px] justify-center rounded-full border-2 px-1 ${value ? 'items-end border-action bg-action' : 'items-start border-outline bg-surface'}`}>
					<View className={`h-5 w-5 rounded-full ${value ? 'bg-on-action' : 'bg-outline'}`} />
				</View>
			</Touchable>
		</FieldFrame>
	);
}
