import type { Href } from 'expo-router';

import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/utils/theme/tokens';

interface IconButtonProps {
	icon: IconName;
	label: string;
	onPress?: () => unknown;
	href?: Href;
	tone?: Tone;
	isDisabled?: boolean;
}

export function IconButton({ icon, label, tone, isDisabled, ...target }: IconButtonProps) {
	return (
		<Touchable
			{...target}
			aria-label={label}
			disabled={isDisabled}
			className='h-12 w-12 items-center justify-center rounded-full'>
			<Icon name={icon} tone={tone} />
		</Touchable>
	);
}
