import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import type { Assignment } from '@/utils/api/team';
import { spanText } from '@/utils/teamTimes';

interface ClashWarningProps {
	clashes: Assignment['clashes'];
}

export function ClashWarning({ clashes }: ClashWarningProps) {
	const { t } = useTranslation('team');
	const format = useFormat();
	if (clashes.length === 0) return null;
	const lines = clashes.map(
		(clash) => `${clash.name}: ${clash.title} (${spanText(format, clash)})`,
	);
	return <Banner tone='warning' title={t('schedule.doubleBooked')} text={lines.join('\n')} />;
}
