import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { rowsInOrder } from '@/utils/salesEditor/values';

import { useLine } from './useLine';

interface LineFactsProps {
	rowKey: string;
	className?: string;
}

/** What is set in a line's folded details. */
export function LineFacts({ rowKey, className = '' }: LineFactsProps) {
	const { t } = useTranslation('editor');
	const { percent } = useFormat();
	const { reading, values } = useEditor();
	const { description, discountPercent, labourPercent, optional, alternativeTo } = useLine(rowKey);
	const position = useSlice(reading, ({ positions }) => {
		const base =
			alternativeTo && rowsInOrder(values()).find(({ line }) => line.id === alternativeTo);
		return base ? positions.get(base.key) : undefined;
	});
	const facts = [
		Number(discountPercent) > 0 && t('lines.discount', { percent: percent(discountPercent ?? 0) }),
		Number(labourPercent) > 0 && t('lines.labour', { percent: percent(labourPercent ?? 0) }),
		description?.replace(/\s+/g, ' '),
	].filter(Boolean);
	if (!optional && facts.length === 0) return null;
	return (
		<View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${className}`}>
			{optional && (
				<Badge
					tone='action'
					label={position ? t('lines.alternativeTo', { position }) : t('lines.roles.option')}
				/>
			)}
			<Text variant='caption' tone='muted' numberOfLines={2} className='min-w-24 flex-1'>
				{facts.join(' · ')}
			</Text>
		</View>
	);
}
