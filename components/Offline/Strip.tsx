import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const FILLS = { warning: 'bg-warning', danger: 'bg-danger', action: 'bg-action' };

interface StripProps {
	text: string;
	icon: IconName;
	tone: keyof typeof FILLS;
	onPress?: () => unknown;
}

export function Strip({ text, icon, tone, onPress }: StripProps) {
	const Box = onPress ? Touchable : View;
	return (
		<Box
			{...(onPress && { onPress })}
			className={`flex-row items-center justify-center gap-2 px-4 py-1 ${onPress ? 'min-h-12' : ''} ${FILLS[tone]}`}>
			<Icon name={icon} size={16} tone='onAction' />
			<Text variant='label' tone='onAction' className='shrink'>
				{text}
			</Text>
			{onPress && <Icon name='chevron-forward' size={16} tone='onAction' />}
		</Box>
	);
}
