import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Day, yearOf } from '@/domain/days';

export interface Quarter {
	from: Day;
	count: number;
	unpaid: number;
}

interface GroupHeadProps {
	quarter: Quarter;
	isOpen: boolean;
	onPress: () => void;
}

export function GroupHead({ quarter: { from, count, unpaid }, isOpen, onPress }: GroupHeadProps) {
	const { t } = useTranslation('sales');
	const quarter = Math.ceil(Number(from.slice(5, 7)) / 3);
	return (
		<Touchable
			aria-expanded={isOpen}
			onPress={onPress}
			className='min-h-12 flex-row items-center gap-3 rounded-md bg-card px-3 py-2'>
			<Text variant='total' tone='warning'>
				{yearOf(from)}
			</Text>
			<View className='flex-1'>
				<Text variant='strong'>{t('list.quarter', { quarter })}</Text>
				<Text variant='caption' tone='muted'>
					{t('list.count', { count })}
				</Text>
			</View>
			{unpaid > 0 && <Badge tone='danger' label={t('list.unpaid', { count: unpaid })} />}
			<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
		</Touchable>
	);
}
