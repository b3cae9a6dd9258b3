import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { OpenForCard } from '@/components/Sales/CardDialogs';
import { SalesCard } from '@/components/Sales/SalesCard';
import { Text } from '@/components/Text';
import type { DocSummary } from '@/utils/api/sales';

interface ReceivableCardProps {
	doc: DocSummary;
}

export function ReceivableCard({ doc }: ReceivableCardProps) {
	const { t } = useTranslation('sales');
	const open = use(OpenForCard);
	const steps = doc.status === 'overdue' ? (['remind', 'pay'] as const) : (['pay'] as const);
	const level = ([1, 2, 3] as const)[doc.reminderLevel - 1];
	return (
		<SalesCard doc={doc} showsOpen>
			{level && (
				<Text variant='caption' tone='muted'>
					{t('reminder.last', { level: t(`reminder.level${level}`) })}
				</Text>
			)}
			<View className='flex-row flex-wrap gap-2 pt-2'>
				{steps.map((one) => (
					<Button
						key={one}
						variant='outlined'
						label={t(`steps.${one}`)}
						needsConnection
						onPress={() => open({ doc, what: one })}
						className='grow'
					/>
				))}
			</View>
		</SalesCard>
	);
}
