import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { findingMessage } from '@/locales/describeFinding';
import type { ImportPreview } from '@/utils/api/imports';

interface ImportFaultsProps {
	preview: ImportPreview;
}

export function ImportFaults({ preview: { columnFaults, faults } }: ImportFaultsProps) {
	const { t, i18n } = useTranslation('imports');
	if (columnFaults.length > 0) {
		const text = columnFaults.map((fault) => findingMessage(i18n, fault)).join('\n');
		return <Banner tone='warning' text={text} />;
	}
	if (faults.length === 0) return null;
	return (
		<Section title={t('counts.faulty')}>
			<Banner tone='danger' text={t('mendFaults')} />
			<View>
				{faults.map((fault) => (
					<ListRow
						key={`${fault.row} ${fault.field}`}
						title={[t('row', { row: fault.row }), fault.value].filter(Boolean).join(' · ')}
						subtitle={findingMessage(i18n, fault)}
					/>
				))}
			</View>
		</Section>
	);
}
