import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Disclosure } from '@/components/Disclosure';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { findingMessage } from '@/locales/describeFinding';
import type { ImportPreview } from '@/utils/api/imports';

/** More would push the column choices, which often mend them all, out of view. */
const FIRST_FAULTS = 5;

interface ImportFaultsProps {
	preview: ImportPreview;
}

export function ImportFaults({ preview: { columnFaults, faults } }: ImportFaultsProps) {
	const { t, i18n } = useTranslation(['imports', 'common']);
	if (columnFaults.length > 0) {
		const text = columnFaults.map((fault) => findingMessage(i18n, fault)).join('\n');
		return <Banner tone='warning' text={text} />;
	}
	if (faults.length === 0) return null;
	const rows = faults.map((fault) => (
		<ListRow
			key={`${fault.row} ${fault.field}`}
			title={[t('row', { row: fault.row }), fault.value].filter(Boolean).join(' · ')}
			subtitle={findingMessage(i18n, fault)}
		/>
	));
	return (
		<Section title={t('counts.faulty')}>
			<Banner tone='danger' text={t('mendFaults')} />
			<View>{rows.slice(0, FIRST_FAULTS)}</View>
			{rows.length > FIRST_FAULTS && (
				<Disclosure title={t('common:details')}>
					<View>{rows.slice(FIRST_FAULTS)}</View>
				</Disclosure>
			)}
		</Section>
	);
}
