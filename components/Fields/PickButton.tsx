import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { FieldFrame, type FrameProps, inputLook } from './FieldFrame';

interface PickButtonProps extends FrameProps {
	text: string;
	onPress: () => void;
}

/** Looks like an input, and opens a list to choose from. */
export function PickButton({ text, onPress, ...frame }: PickButtonProps) {
	return (
		<FieldFrame {...frame}>
			<Touchable
				aria-label={`${frame.label}: ${text}`}
				disabled={frame.isDisabled}
				onPress={onPress}
				className={`flex-row items-center gap-2 py-2 ${inputLook(frame)}`}>
				<Text className='flex-1' style={{ fontSize: 16 }}>
					{text}
				</Text>
				<Icon name='chevron-down' size={16} />
			</Touchable>
		</FieldFrame>
	);
}
