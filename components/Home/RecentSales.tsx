import { useTranslation } from 'react-i18next';

import { CardDialogs } from '@/components/Sales/CardDialogs';
import { SalesCard } from '@/components/Sales/SalesCard';
import { Section } from '@/components/Section';
import { useSalesDocs } from '@/hooks/useSalesDocs';

const SHOWN = 5;

export function RecentSales() {
	const { t } = useTranslation('account');
	const { items } = useSalesDocs({});
	if (items.length === 0) return null;
	return (
		<Section title={t('home.recent')}>
			<CardDialogs>
				{items.slice(0, SHOWN).map((doc) => (
					<SalesCard key={doc.id} doc={doc} />
				))}
			</CardDialogs>
		</Section>
	);
}
