import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTaxNames } from '@/hooks/useTaxNames';
import type { VatPeriodRow } from '@/utils/api/tax';

const TONES: Record<VatPeriodRow['state'], BadgeTone> = {
	running: 'action',
	open: 'warning',
	notOwed: 'muted',
	submitted: 'success',
	changed: 'danger',
	rejected: 'danger',
	unknown: 'danger',
};

interface VatPeriodListRowProps {
	row: VatPeriodRow;
}

export function VatPeriodListRow({
	row: { period, state, dueDate, amount },
}: VatPeriodListRowProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { periodName } = useTaxNames();
	const hasDeadline = !['notOwed', 'submitted', 'changed'].includes(state);
	return (
		<ListRow
			href={`/taxes/vat/${period}`}
			title={periodName(period)}
			subtitle={hasDeadline ? t('deadline.due', { date: format.day(dueDate) }) : null}
			value={format.money(amount)}
			valueTone={Number(amount) < 0 ? 'success' : 'ink'}>
			<Badge label={t(`states.${state}`)} tone={TONES[state]} />
		</ListRow>
	);
}
