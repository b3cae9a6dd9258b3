import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useSalesOverview } from '@/hooks/useSalesDocs';

interface SalesFiguresProps {
	type: 'quote' | 'billing';
	onShowExpiring: () => void;
}

/** Above the quotes what may still be won, above the invoices what is still unpaid. */
export function SalesFigures({ type, onShowExpiring }: SalesFiguresProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	const { data } = useSalesOverview(type);
	if (!data?.quarters.length) return null;
	const { quotes, receivables } = data;
	if (type === 'billing') {
		const { openCount, openTotal, overdueCount, overdueTotal } = receivables;
		if (openCount === 0) return null;
		const isLate = overdueCount > 0;
		return (
			<Touchable href='/receivables'>
				<Banner
					tone={isLate ? 'danger' : 'info'}
					title={t('list.unpaid', { count: openCount })}
					text={
						isLate
							? t('list.ofWhichOverdue', { amount: format.money(overdueTotal) })
							: t('list.noneOverdue')
					}
					value={format.money(openTotal)}
				/>
			</Touchable>
		);
	}
	return (
		<>
			<Card isCompact>
				<View className='flex-row flex-wrap justify-between gap-x-6 gap-y-2'>
					<Figure label={t('list.openValue')} value={format.money(quotes.openNet)} />
					{quotes.wonPercent !== null && (
						<Figure
							label={t('list.won')}
							value={format.percent(quotes.wonPercent)}
							tone='success'
						/>
					)}
				</View>
			</Card>
			{quotes.expiringCount > 0 && (
				<Touchable onPress={onShowExpiring} className='min-h-12'>
					<Banner tone='warning' text={t('list.expiring', { count: quotes.expiringCount })} />
				</Touchable>
			)}
		</>
	);
}
