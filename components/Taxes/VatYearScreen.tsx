import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { yearOf } from '@/domain/days';
import { useTaxDeadline, useVatYear } from '@/hooks/useTax';
import { useToday } from '@/hooks/useToday';

import { TaxSettingsButton } from './TaxSettingsButton';
import { VatPeriodListRow } from './VatPeriodListRow';
import { YearCard } from './YearCard';

export function VatYearScreen() {
	const { t } = useTranslation('tax');
	const thisYear = yearOf(useToday());
	const [chosen, setChosen] = useState<number>();
	// In January, the return that is due belongs to the year before.
	const duePeriod = useTaxDeadline().data?.next?.period;
	const year = chosen ?? Math.min(thisYear, duePeriod ? yearOf(duePeriod) : thisYear);
	const periods = useVatYear(year);
	return (
		<Screen
			title={t('vat.title')}
			width='narrow'
			backTo='/taxes'
			actions={<TaxSettingsButton year={year} />}>
			<YearCard year={year} onChange={setChosen} />
			<QueryView query={periods}>
				{({ items }) => (
					<View>
						{items.length === 0 && <EmptyState icon='calculator-outline' title={t('noEntries')} />}
						{items.map((row) => (
							<VatPeriodListRow key={row.period} row={row} />
						))}
					</View>
				)}
			</QueryView>
		</Screen>
	);
}
