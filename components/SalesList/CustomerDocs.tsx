import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { CardDialogs } from '@/components/Sales/CardDialogs';
import { SalesCard } from '@/components/Sales/SalesCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSalesDocs } from '@/hooks/useSalesDocs';

interface CustomerDocsProps {
	customerId: string;
}

export function CustomerDocs({ customerId }: CustomerDocsProps) {
	const { t } = useTranslation('sales');
	const list = useSalesDocs({ customerId });
	return (
		<Section title={t('list.ofCustomer')}>
			<QueryView query={{ ...list, data: list.firstPage && list.items }}>
				{(docs) => (
					<CardDialogs>
						{docs.length === 0 && <Text tone='muted'>{t('list.noneOfCustomer')}</Text>}
						{docs.map((doc) => (
							<SalesCard key={doc.id} doc={doc} />
						))}
						{list.hasMore && (
							<Button variant='plain' label={t('list.older')} onPress={list.loadMore} />
						)}
					</CardDialogs>
				)}
			</QueryView>
		</Section>
	);
}
