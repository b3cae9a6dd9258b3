import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { NewSalesButtons } from '@/components/Customers/NewSalesButtons';
import { QueryView } from '@/components/QueryView';
import { useFormat } from '@/hooks/useFormat';
import { useHomeFigures } from '@/hooks/useHomeFigures';

import { FigureCard } from './FigureCard';
import { FirstCustomer } from './FirstCustomer';

export function SalesOverview() {
	const { t } = useTranslation(['account', 'customers', 'checks']);
	const { money } = useFormat();
	return (
		<QueryView query={useHomeFigures()}>
			{({
				openTotal,
				openCount,
				overdueTotal,
				overdueCount,
				quotes,
				hasCustomers,
				smallBusinessWarning: warning,
			}) => (
				<>
					<View className='flex-row flex-wrap gap-3'>
						<FigureCard
							href='/receivables'
							label={t('home.open')}
							value={money(openTotal)}
							note={t('home.invoices', { count: openCount })}
						/>
						<FigureCard
							href='/receivables'
							label={t('customers:overdue')}
							value={money(overdueTotal)}
							note={t('home.invoices', { count: overdueCount })}
							tone={overdueCount > 0 ? 'danger' : 'ink'}
						/>
						{quotes.openCount > 0 && (
							<FigureCard
								href='/sales?type=quote'
								label={t('home.openQuotes')}
								value={money(quotes.openNet)}
								note={t('home.quotes', { count: quotes.openCount })}
							/>
						)}
					</View>
					{warning && (
						<Banner
							tone={warning.level === 'ended' ? 'danger' : 'warning'}
							title={t('checks:fields.smallBusiness')}
							text={t(`home.limit.${warning.level}`, {
								limit: money(warning.limit),
								received: money(warning.received),
							})}
						/>
					)}
					{hasCustomers ? <NewSalesButtons /> : <FirstCustomer />}
				</>
			)}
		</QueryView>
	);
}
