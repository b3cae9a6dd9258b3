import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useDocumentsOverview } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

/** For Home: how many documents await review, and the next deadlines that they name. */
export function DocumentsCard() {
	const { t } = useTranslation(['documents', 'common']);
	const format = useFormat();
	const today = useToday();
	const { awaitingCount: count = 0, deadlines = [] } = useDocumentsOverview().data ?? {};
	if (count === 0 && deadlines.length === 0) return null;
	return (
		<Card title={t('common:modules.documents')} icon='folder-open-outline'>
			<View>
				{count > 0 && (
					<ListRow
						icon='scan-outline'
						title={t('awaiting', { count })}
						href='/documents?status=awaiting'
					/>
				)}
				{deadlines.map(({ documentId, name, date, purpose, isEstimate }) => (
					<ListRow
						key={documentId + date + purpose}
						href={`/documents/${documentId}`}
						icon={date < today ? 'warning-outline' : 'alarm-outline'}
						tone={date < today ? 'danger' : 'ink'}
						title={t(`deadlines.${purpose}`, { date: format.day(date) })}
						subtitle={[name, isEstimate && t('estimated')].filter(Boolean).join(' · ')}
					/>
				))}
			</View>
		</Card>
	);
}
