import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Figure } from '@/components/Figure';
import { PagedList } from '@/components/PagedList';
import { CardDialogs } from '@/components/Sales/CardDialogs';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useReceivables } from '@/hooks/useSalesDocs';

import { ReceivableCard } from './ReceivableCard';

export function ReceivablesScreen() {
	const { t } = useTranslation(['sales', 'common']);
	const format = useFormat();
	const [search, setSearch] = useState('');
	const list = useReceivables(useDebounced(search));
	const totals = list.firstPage;
	return (
		<Screen title={t('common:modules.receivables')} isScrolling={false}>
			<SearchField value={search} onChange={setSearch} />
			<CardDialogs>
				<PagedList
					list={list}
					columns={useIsWide() ? 2 : 1}
					header={
						totals && (
							<Card>
								<View className='flex-row flex-wrap gap-x-10 gap-y-2'>
									<Figure label={t('status.open')} value={format.money(totals.openTotal)} />
									<Figure
										label={t('status.overdue')}
										value={format.money(totals.overdueTotal)}
										tone={totals.overdueCount > 0 ? 'danger' : 'ink'}
									/>
								</View>
							</Card>
						)
					}
					empty={
						<EmptyState
							icon='checkmark-circle-outline'
							title={t(search ? 'common:noMatches' : 'list.nothingOpen')}
						/>
					}
					renderItem={(doc) => <ReceivableCard key={doc.id} doc={doc} />}
				/>
			</CardDialogs>
		</Screen>
	);
}
