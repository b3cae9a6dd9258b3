import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/Figure';
import { QueryView } from '@/components/QueryView';
import { CustomerDocs } from '@/components/SalesList/CustomerDocs';
import { Screen } from '@/components/Screen';
import { useCustomer } from '@/hooks/useCustomers';
import { useFormat } from '@/hooks/useFormat';

import { CustomerFacts } from './CustomerFacts';
import { CustomerMenu } from './CustomerMenu';
import { NewSalesButtons } from './NewSalesButtons';

interface CustomerScreenProps {
	id: string;
}

export function CustomerScreen({ id }: CustomerScreenProps) {
	const { t } = useTranslation(['customers', 'checks']);
	const format = useFormat();
	const money = (amount?: string) => (amount ? format.money(amount) : '–');
	const query = useCustomer(id);
	return (
		<Screen
			title={query.data?.name ?? t('checks:fields.customer')}
			backTo='/customers'
			actions={query.data && <CustomerMenu customer={query.data} />}>
			<QueryView query={query}>
				{(customer) => (
					<Columns
						isEven
						main={
							<>
								<Card>
									{customer.archived && <Badge label={t('archived')} />}
									<View className='flex-row flex-wrap gap-x-10 gap-y-2'>
										<Figure label={t('balance')} value={money(customer.balance)} />
										<Figure
											label={t('overdue')}
											value={money(customer.overdueTotal)}
											tone={Number(customer.overdueTotal) > 0 ? 'danger' : 'ink'}
										/>
									</View>
									<NewSalesButtons customerId={id} />
								</Card>
								<CustomerFacts customer={customer} />
							</>
						}
						side={<CustomerDocs customerId={id} />}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
