import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/Badge';
import type { DocSummary } from '@/utils/api/sales';

function shownStatus({ status, isExpiringSoon, openTotal }: DocSummary) {
	if (Number(openTotal) < 0) return 'refundDue';
	return isExpiringSoon ? 'expiringSoon' : status;
}

const TONES: Partial<Record<ReturnType<typeof shownStatus>, BadgeTone>> = {
	finalised: 'warning',
	sent: 'action',
	accepted: 'success',
	partiallyPaid: 'action',
	paid: 'success',
	overdue: 'danger',
	withdrawn: 'danger',
	expiringSoon: 'warning',
	refundDue: 'warning',
};

interface StatusBadgeProps {
	doc: DocSummary;
}

export function StatusBadge({ doc }: StatusBadgeProps) {
	const { t } = useTranslation('sales');
	const status = shownStatus(doc);
	return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}
