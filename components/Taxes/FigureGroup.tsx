import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Kz } from '@/domain/tax/figures';
import type { TaxPeriod } from '@/utils/api/tax';

import { FigureRow } from './FigureRow';

interface FigureGroupProps<Key extends Kz> {
	view: TaxPeriod;
	title: string;
	lines: readonly Key[];
	captionOf: (kz: Key) => string;
}

export function FigureGroup<Key extends Kz>({
	view,
	title,
	lines,
	captionOf,
}: FigureGroupProps<Key>) {
	if (lines.length === 0) return null;
	return (
		<View>
			<Text variant='label' tone='muted' role='heading' aria-level={3}>
				{title}
			</Text>
			{lines.map((kz) => (
				<FigureRow
					key={kz}
					period={view.period}
					kz={kz}
					amount={view.figures[kz]}
					caption={captionOf(kz)}
				/>
			))}
		</View>
	);
}
