import { useState } from 'react';
import { Platform, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/utils/theme/tokens';

export interface ChartProps {
	/** What the chart shows, for screen readers. */
	label: string;
	/** One for each group of bars, such as the months. */
	categories: string[];
	series: { label: string; values: number[]; tone: Tone }[];
}

const HEIGHT = 280;
const LEFT_TO_RIGHT =
	Platform.OS === 'web' ? { dir: 'ltr' } : { style: { direction: 'ltr' as const } };

export function BarChartView({ label, categories, series }: ChartProps) {
	const { colors } = useTheme();
	const format = useFormat();
	const [width, setWidth] = useState(0);
	const data = categories.map((category, index): Record<string, unknown> => ({
		category,
		...Object.fromEntries(series.map((bars) => [bars.label, bars.values[index] ?? 0])),
	}));
	const theme = {
		background: colors.card,
		plotBackground: colors.card,
		grid: colors.divider,
		axis: colors.outline,
		text: colors.ink,
		mutedText: colors.muted,
	};
	return (
		<View
			{...LEFT_TO_RIGHT}
			className='min-h-[280px]'
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			{width > 0 && (
				<BarChart
					accessibilityLabel={label}
					data={data}
					xKey='category'
					width={width}
					height={HEIGHT}
					theme={theme}
					legend={series.length > 1}
					formatYLabel={format.number}
					series={series.map((bars) => ({
						yKey: bars.label,
						label: bars.label,
						color: colors[bars.tone],
					}))}
				/>
			)}
		</View>
	);
}
