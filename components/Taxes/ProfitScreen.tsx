import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { yearOf } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';
import { useTaxPeriod } from '@/hooks/useTax';
import { useToday } from '@/hooks/useToday';

import { ChangesBanner } from './ChangesBanner';
import { FilingCard } from './FilingCard';
import { ProfitChart } from './ProfitChart';
import { ProfitLines } from './ProfitLines';
import { TaxSettingsButton } from './TaxSettingsButton';
import { YearCard } from './YearCard';

export function ProfitScreen() {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const [year, setYear] = useState(yearOf(useToday()));
	const query = useTaxPeriod(String(year));
	const { kz159, kz199, kz219 } = query.data?.figures ?? {};
	const money = (amount?: string) => (amount ? format.money(amount) : '–');
	return (
		<Screen title={t('profit.title')} backTo='/taxes' actions={<TaxSettingsButton year={year} />}>
			<YearCard
				year={year}
				onChange={setYear}
				figures={[
					{ label: t('sections.income'), value: money(kz159), tone: 'success' },
					{ label: t('sections.costs'), value: money(kz199), tone: 'danger' },
					{ label: t('kz.kz219'), value: money(kz219) },
				]}
			/>
			<QueryView query={query}>
				{(view) => (
					<>
						<ChangesBanner view={view} />
						<Columns
							main={
								<>
									<ProfitChart months={view.months} />
									<ProfitLines view={view} />
								</>
							}
							side={<FilingCard view={view} />}
						/>
					</>
				)}
			</QueryView>
		</Screen>
	);
}
