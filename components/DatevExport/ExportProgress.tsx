import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { DatevExport } from '@/utils/api/datev';

interface ExportProgressProps {
	progress: NonNullable<DatevExport['progress']>;
}

export function ExportProgress({ progress: { step, percent } }: ExportProgressProps) {
	const { t } = useTranslation('datev');
	const format = useFormat();
	const label = t(`export.steps.${step}`);
	return (
		<View role='progressbar' aria-label={label} aria-valuenow={percent} className='gap-1'>
			<Row label={label} value={format.percent(percent)} />
			<View className='h-2 flex-row overflow-hidden rounded-full bg-background'>
				<View className='bg-action' style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
