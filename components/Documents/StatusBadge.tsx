import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/Badge';
import type { DocumentStatus } from '@/domain/documents/schemas';
import type { ListedDocument } from '@/utils/api/documents';

const TONES: Record<DocumentStatus | 'unpaid', BadgeTone> = {
	uploaded: 'muted',
	analysing: 'action',
	review: 'warning',
	booked: 'success',
	unpaid: 'action',
	failed: 'danger',
	filed: 'muted',
};

interface StatusBadgeProps {
	document: Pick<ListedDocument, 'status' | 'openTotal'>;
}

export function StatusBadge({ document }: StatusBadgeProps) {
	const { t } = useTranslation('documents');
	const status = Number(document.openTotal) ? 'unpaid' : document.status;
	return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
