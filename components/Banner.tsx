import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const TONES = {
	info: { look: 'border-action bg-card', ink: 'action', icon: 'information-circle-outline' },
	success: { look: 'border-success bg-card', ink: 'success', icon: 'checkmark-circle-outline' },
	warning: { look: 'border-warning bg-card', ink: 'warning', icon: 'alert-circle-outline' },
	danger: { look: 'border-danger bg-danger-wash', ink: 'danger', icon: 'warning-outline' },
} as const;

interface BannerProps {
	text: string;
	title?: string;
	tone?: keyof typeof TONES;
	/** A figure at the end of the line. */
	value?: string;
	/** Beneath the text, such as a button. */
	children?: ReactNode;
}

export function Banner({ text, title, tone = 'info', value, children }: BannerProps) {
	const { look, ink, icon } = TONES[tone];
	return (
		<View
			role={tone === 'danger' ? 'alert' : 'status'}
			className={`gap-2 rounded-md border p-3 ${look}`}>
			<View className='flex-row gap-2'>
				<Icon name={icon} size={20} tone={ink} />
				<View className='flex-1'>
					{!!title && (
						<Text variant='strong' tone={ink}>
							{title}
						</Text>
					)}
					<Text tone={ink}>{text}</Text>
				</View>
				{!!value && (
					<Text variant='strong' tone={ink} className='tabular-nums'>
						{value}
					</Text>
				)}
			</View>
			{children}
		</View>
	);
}
