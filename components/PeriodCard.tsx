import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure, type FigureProps } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

interface PeriodCardProps {
	title: string;
	/** Leave one out to disable its chevron. */
	onPrevious?: () => void;
	onNext?: () => void;
	figures?: FigureProps[];
	children?: ReactNode;
}

export function PeriodCard({ title, onPrevious, onNext, figures = [], children }: PeriodCardProps) {
	const { t } = useTranslation();
	return (
		<Card isCompact>
			<View className='flex-row items-center'>
				<IconButton
					icon='chevron-back'
					label={t('earlier')}
					onPress={onPrevious}
					isDisabled={!onPrevious}
				/>
				<Text variant='heading' role='heading' aria-live='polite' className='flex-1 text-center'>
					{title}
				</Text>
				<IconButton
					icon='chevron-forward'
					label={t('later')}
					onPress={onNext}
					isDisabled={!onNext}
				/>
			</View>
			{figures.length > 0 && (
				<View className='flex-row flex-wrap justify-around gap-x-6 gap-y-2 px-2 pb-1'>
					{figures.map((figure) => (
						<Figure key={figure.label} {...figure} />
					))}
				</View>
			)}
			{children}
		</Card>
	);
}
