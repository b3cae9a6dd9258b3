import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useWaiting } from '@/hooks/useWaiting';

/** Drafts that so far exist only on this device. */
export function WaitingDrafts() {
	const { t } = useTranslation('sales');
	return useWaiting('salesDoc').map(({ id, label }) => (
		<ListRow
			key={id}
			icon='cloud-offline-outline'
			title={label}
			subtitle={t('list.waiting')}
			href={`/sales/${id}/edit`}
		/>
	));
}
