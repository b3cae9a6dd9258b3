import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { positionNumbers } from '@/domain/sales/positions';
import { useFormat } from '@/hooks/useFormat';
import type { SalesDoc } from '@/utils/api/sales';

type PricedLine = SalesDoc['lines'][number];

interface LineRowsProps {
	lines: PricedLine[];
	/** The options that the customer took. */
	chosenIds?: string[];
}

export function LineRows({ lines, chosenIds = [] }: LineRowsProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	const positions = positionNumbers(lines);

	function detailsOf(line: PricedLine) {
		if (line.kind !== 'item') return '';
		const quantity = [format.number(line.qty), line.unit].filter(Boolean).join(' ');
		return [
			`${quantity} × ${format.money(line.unitPrice)}`,
			Number(line.discountPercent) > 0 && format.percent(-Number(line.discountPercent)),
			line.optional && t(line.alternativeTo ? 'line.alternative' : 'line.option'),
			chosenIds.includes(line.id) && t('line.chosen'),
		]
			.filter(Boolean)
			.join(' · ');
	}

	return lines.map((line, index) => {
		const variant = line.kind === 'section' ? 'strong' : 'body';
		const amount = format.money(line.amount);
		const details = detailsOf(line);
		return (
			<View
				key={line.id}
				className={`flex-row gap-2 ${line.kind === 'section' ? 'border-b border-outline pb-1' : ''}`}>
				<Text variant={variant} tone='muted' className='min-w-6 tabular-nums'>
					{positions[index]}
				</Text>
				<View className='flex-1'>
					<Text variant={variant}>{line.text}</Text>
					{!!details && (
						<Text variant='caption' tone='muted'>
							{details}
						</Text>
					)}
				</View>
				{line.kind !== 'text' && (
					<Text variant={variant} className='tabular-nums'>
						{line.kind === 'item' && line.optional ? `(${amount})` : amount}
					</Text>
				)}
			</View>
		);
	});
}
