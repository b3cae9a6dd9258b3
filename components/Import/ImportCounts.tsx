import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/Figure';
import { useFormat } from '@/hooks/useFormat';
import type { ImportPreview } from '@/utils/api/imports';

interface ImportCountsProps {
	counts: ImportPreview['counts'];
}

export function ImportCounts({ counts }: ImportCountsProps) {
	const { t } = useTranslation('imports');
	const format = useFormat();
	return (
		<View className='flex-row flex-wrap gap-x-8 gap-y-2'>
			{(['added', 'duplicates', 'faulty'] as const).map((key) => (
				<Figure
					key={key}
					label={t(`counts.${key}`)}
					value={format.number(String(counts[key]))}
					tone={key === 'faulty' && counts.faulty > 0 ? 'danger' : 'ink'}
				/>
			))}
		</View>
	);
}
