import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { PeriodCard } from '@/components/PeriodCard';
import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import { yearOf } from '@/domain/days';
import { negate, toCents } from '@/domain/money';
import { useTaxRecords } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { usePeriod } from '@/hooks/usePeriod';

const SPANS = [
	{ value: 1, name: 'month' },
	{ value: 3, name: 'quarter' },
	{ value: 12, name: 'year' },
] as const;

export function TaxRecordsScreen() {
	const { t } = useTranslation(['documents', 'common']);
	const format = useFormat();
	const [months, setMonths] = useState<1 | 3 | 12>(1);
	const { period, steps } = usePeriod(months);
	const list = useTaxRecords(period);
	const totals = list.firstPage?.totals;
	const title = t('common:taxes.records.title');
	const names = {
		1: format.month(period.from),
		3: `${format.day(period.from, { month: 'long' })} – ${format.month(period.to)}`,
		12: String(yearOf(period.from)),
	};
	const figures = totals && [
		{ label: t('records.sales'), value: format.money(totals.sales), tone: 'success' as const },
		{ label: t('records.expenses'), value: format.money(totals.expenses), tone: 'danger' as const },
	];
	const spans = SPANS.map(({ value, name }) => ({ value, label: t(`records.${name}`) }));
	const renderRow = ({ id, side, name, date, number, gross, vat }: (typeof list.items)[number]) => {
		const cents = side === 'sale' ? toCents(gross) : negate(toCents(gross));
		const facts = [format.day(date), number, t('records.vat', { vat: format.money(vat) })];
		return (
			<ListRow
				href={side === 'sale' ? `/sales/${id}` : `/documents/${id}`}
				icon={side === 'sale' ? 'document-text-outline' : 'receipt-outline'}
				title={name}
				subtitle={facts.filter(Boolean).join(' · ')}
				value={format.cents(cents)}
				valueTone={cents < 0 ? 'danger' : 'success'}
			/>
		);
	};
	return (
		<Screen title={title} width='narrow' backTo='/taxes' isScrolling={false}>
			<Switcher label={title} options={spans} value={months} onChange={setMonths} />
			<PagedList
				list={list}
				isRuled
				header={<PeriodCard title={names[months]} figures={figures} {...steps} />}
				empty={
					<EmptyState icon='archive-outline' title={t('records.none')} hint={t('records.hint')} />
				}
				renderItem={renderRow}
			/>
		</Screen>
	);
}
