import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { DatevExport } from '@/utils/api/datev';

import { ExportRow } from './ExportRow';

interface ExportLogProps {
	log: PagedQuery<DatevExport>;
	adviserEmail?: string | null;
}

export function ExportLog({ log, adviserEmail }: ExportLogProps) {
	const { t } = useTranslation(['datev', 'common']);
	const isUnknown = log.items.length === 0 && (log.isPending || log.error);
	return (
		<Section title={t('log.title')}>
			<QueryView query={{ ...log, data: isUnknown ? undefined : log.items }}>
				{(items) => (
					<View>
						{items.length === 0 && <Text tone='muted'>{t('log.empty')}</Text>}
						{items.map((item) => (
							<ExportRow key={item.id} item={item} adviserEmail={adviserEmail} />
						))}
					</View>
				)}
			</QueryView>
			{log.hasMore && <Button label={t('common:earlier')} variant='plain' onPress={log.loadMore} />}
		</Section>
	);
}
