import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

import { useIsTaxed, useLine } from './useLine';

interface LineAmountProps {
	rowKey: string;
}

/** As in the letter, an amount that does not count stands in brackets. */
export function LineAmount({ rowKey }: LineAmountProps) {
	const { t } = useTranslation('editor');
	const { cents, percent } = useFormat();
	const amount = cents(useSlice(useEditor().reading, ({ amounts }) => amounts.get(rowKey) ?? 0));
	const { kind, optional, vatRate } = useLine(rowKey);
	const rate = useIsTaxed() && t('totals.vat', { rate: percent(vatRate) });
	const caption = kind === 'section' ? t('lines.subtotal') : rate;
	return (
		<View className='items-end'>
			<Text
				variant={optional ? 'body' : 'strong'}
				tone={optional ? 'muted' : 'ink'}
				className='tabular-nums'>
				{optional ? `(${amount})` : amount}
			</Text>
			{caption && (
				<Text variant='caption' tone='muted' numberOfLines={1}>
					{caption}
				</Text>
			)}
		</View>
	);
}
