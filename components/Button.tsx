import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';

const VARIANTS = {
	filled: { look: 'border-action bg-action px-4', tone: 'onAction' },
	outlined: { look: 'border-action px-4', tone: 'action' },
	danger: { look: 'border-danger px-4', tone: 'danger' },
	plain: { look: 'border-transparent px-2', tone: 'action' },
} as const;

export interface ButtonProps {
	label: string;
	onPress?: () => unknown;
	href?: Href;
	variant?: keyof typeof VARIANTS;
	icon?: IconName;
	isBusy?: boolean;
	isDisabled?: boolean;
	/** Disables it while offline, and says why. */
	needsConnection?: boolean;
	className?: string;
}

export function Button({
	label,
	variant = 'filled',
	icon,
	isBusy,
	isDisabled,
	needsConnection,
	className = '',
	...target
}: ButtonProps) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const isCutOff = !useIsOnline() && needsConnection;
	const { look, tone } = VARIANTS[variant];
	return (
		<View className={`max-w-full gap-1 ${className}`}>
			<Touchable
				{...target}
				aria-label={label}
				aria-busy={isBusy}
				disabled={isDisabled || isBusy || isCutOff}
				className={`min-h-12 flex-row items-center justify-center gap-2 rounded-lg border py-2 ${look}`}>
				{isBusy ? (
					<ActivityIndicator aria-hidden color={colors[tone]} />
				) : (
					icon && <Icon name={icon} size={20} tone={tone} />
				)}
				<Text variant='strong' tone={tone} className='shrink text-center'>
					{label}
				</Text>
			</Touchable>
			{isCutOff && (
				<Text variant='caption' tone='muted' className='text-center'>
					{t('needsConnection')}
				</Text>
			)}
		</View>
	);
}
