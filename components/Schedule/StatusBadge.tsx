import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { AssignmentStatus } from '@/domain/team/schemas';

const TONES = { planned: 'action', done: 'success', cancelled: 'muted' } as const;

interface StatusBadgeProps {
	status: AssignmentStatus;
}

export function StatusBadge({ status }: StatusBadgeProps) {
	const { t } = useTranslation('team');
	return <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />;
}
