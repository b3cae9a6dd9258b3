import { View } from 'react-native';

import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { isWithin } from '@/utils/salesEditor/fieldPlaces';

import { LineAmount } from './LineAmount';
import { LineFacts } from './LineFacts';
import { SKIPPED_OFF_SCREEN } from './skippedOffScreen';
import { useLine } from './useLine';
import { useLineName, usePosition } from './useLineName';

interface LineSummaryProps {
	rowKey: string;
}

/** A line at rest on a phone. A tap opens its inputs. */
export function LineSummary({ rowKey }: LineSummaryProps) {
	const { number, money } = useFormat();
	const { view, problems } = useEditor();
	const { kind, text, qty, unit, unitPrice } = useLine(rowKey);
	const [name, position] = [useLineName(rowKey), usePosition(rowKey)];
	const hasFault = useSlice(problems.list, (list) =>
		list.some(({ field }) => isWithin(field, `rows.${rowKey}`)),
	);
	const spell = (typed: string | null, format: (value: string) => string) =>
		Number.isNaN(Number(typed)) ? typed : format(typed ?? '0');
	const look = kind === 'section' ? 'mt-2 py-1' : 'bg-card py-3';
	return (
		<Touchable
			{...SKIPPED_OFF_SCREEN}
			aria-label={`${name}: ${text}`}
			onPress={() => view.goTo(`rows.${rowKey}.text`)}
			className={`min-h-12 justify-center gap-1 rounded-card border px-3 ${look} ${hasFault ? 'border-danger' : 'border-transparent'}`}>
			<View className='flex-row items-start gap-3'>
				<View className='flex-1'>
					<Text
						variant={kind === 'text' ? 'body' : kind === 'item' ? 'strong' : 'heading'}
						numberOfLines={3}>
						{text ? [position, text].filter(Boolean).join('  ') : name}
					</Text>
					{kind === 'item' && (
						<Text variant='caption' tone='muted'>
							{[spell(qty, number), unit, '×', spell(unitPrice, money)].filter(Boolean).join(' ')}
						</Text>
					)}
				</View>
				{kind !== 'text' && <LineAmount rowKey={rowKey} />}
			</View>
			<LineFacts rowKey={rowKey} />
		</Touchable>
	);
}
