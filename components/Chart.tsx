import { lazy, Suspense } from 'react';

import type { ChartProps } from '@/components/Charts/BarChartView';
import { Loading } from '@/components/Loading';

const BarChartView = lazy(async () => ({
	default: (await import('@/components/Charts/BarChartView')).BarChartView,
}));

/** A bar chart for a card. Its library is fetched only when one is shown. */
export function Chart(props: ChartProps) {
	return (
		<Suspense fallback={<Loading />}>
			<BarChartView {...props} />
		</Suspense>
	);
}
