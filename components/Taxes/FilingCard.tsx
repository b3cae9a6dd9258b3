import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import type { TaxPeriod } from '@/utils/api/tax';

import { FiledReturn } from './FiledReturn';
import { OpenReturn } from './OpenReturn';
import { UnknownOutcome } from './UnknownOutcome';

interface FilingCardProps {
	view: TaxPeriod;
}

/** Where the period's return stands, what to do next, and what was filed before. */
export function FilingCard({ view }: FilingCardProps) {
	const { t } = useTranslation('tax');
	const open = view.returns.find(({ status }) => status !== 'submitted');
	const filed = view.returns.filter(({ status }) => status === 'submitted');
	return (
		<>
			{(open ?? filed.length === 0) && (
				<Card title={t(open?.correctsId ? 'filing.correction' : 'filing.title')}>
					{open?.transmission === 'sending' && <Banner text={t('filing.sending')} />}
					{open?.transmission === 'unknown' && <UnknownOutcome view={view} record={open} />}
					{!open?.transmission && <OpenReturn view={view} record={open} />}
				</Card>
			)}
			{filed.map((record) => (
				<FiledReturn key={record.id} record={record} />
			))}
		</>
	);
}
