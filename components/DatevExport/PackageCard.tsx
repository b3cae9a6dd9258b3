import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import type { Range } from '@/hooks/useExports';
import type { DatevExport, ExportCheck } from '@/utils/api/datev';

import { ExportProgress } from './ExportProgress';

interface PackageCardProps {
	check: ExportCheck;
	range: Range;
	isRunning: boolean;
	progress: DatevExport['progress'];
	onCreate: () => void;
}

export function PackageCard({ check, range, isRunning, progress, onCreate }: PackageCardProps) {
	const { t } = useTranslation(['datev', 'common']);
	const { count, obstacles } = check;
	if (count === 0) {
		return (
			<Card>
				<Text>{t('export.nothing')}</Text>
			</Card>
		);
	}
	return (
		<Card>
			<Figure label={t('export.pending')} value={t('export.bookings', { count })} />
			{progress && <ExportProgress progress={progress} />}
			<Button
				label={t('export.create')}
				icon='cube-outline'
				onPress={onCreate}
				isBusy={isRunning}
				isDisabled={obstacles.length > 0}
				needsConnection
			/>
			<Button
				label={t('common:preview')}
				icon='eye-outline'
				variant='outlined'
				href={{ pathname: '/taxes/export/preview', params: { ...range } }}
			/>
		</Card>
	);
}
