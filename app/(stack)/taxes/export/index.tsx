import { useTranslation } from 'react-i18next';

import { WithAdviser } from '@/components/Adviser/WithAdviser';
import { ExportScreen } from '@/components/DatevExport/ExportScreen';

export default function ExportRoute() {
	const { t } = useTranslation('datev');
	return (
		<WithAdviser title={t('export.title')}>
			{(adviser) => <ExportScreen adviser={adviser} />}
		</WithAdviser>
	);
}
