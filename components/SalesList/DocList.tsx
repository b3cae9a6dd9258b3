import { type ReactElement, type ReactNode, useState } from 'react';

import { PagedList } from '@/components/PagedList';
import { CardDialogs } from '@/components/Sales/CardDialogs';
import { SalesCard } from '@/components/Sales/SalesCard';
import { addMonths, type Day, endOfMonth } from '@/domain/days';
import type { DocListQuery } from '@/domain/sales/schemas';
import { useSalesDocs, useSalesOverview } from '@/hooks/useSalesDocs';
import type { DocSummary } from '@/utils/api/sales';

import { GroupHead, type Quarter } from './GroupHead';

type Entry = DocSummary | { id: Day; quarter: Quarter };

interface DocListProps {
	filter: Pick<DocListQuery, 'type' | 'status' | 'q'>;
	header: ReactNode;
	empty: ReactElement;
}

/** Grouped by quarter with one group open; a search or a filter looks through all of them. */
export function DocList({ filter, header, empty }: DocListProps) {
	const overview = useSalesOverview(filter.type);
	const quarters = filter.q || filter.status ? [] : (overview.data?.quarters ?? []);
	const [chosen, setChosen] = useState<Day | null>();
	const from = chosen === undefined ? quarters[0]?.from : chosen;
	const range = from && quarters.length > 0 ? { from, to: endOfMonth(addMonths(from, 2)) } : null;
	const list = useSalesDocs({ ...filter, ...range }, !overview.isLoading);
	const isFolded = quarters.length > 0 && !range;

	// The previous answer stays on screen while the next one loads, and may be of another group.
	const docs = list.items.filter(({ date }) => !range || (date >= range.from && date <= range.to));
	const grouped = quarters
		.filter((quarter) => !range || !list.hasMore || quarter.from >= range.from)
		.flatMap((quarter): Entry[] => [
			{ id: quarter.from, quarter },
			...(quarter.from === from ? docs : []),
		]);

	return (
		<CardDialogs>
			<PagedList<Entry>
				list={{
					...list,
					items: quarters.length > 0 ? grouped : docs,
					...(isFolded && { hasMore: false, loadMore: () => {} }),
				}}
				header={header}
				empty={empty}
				getItemType={(entry) => ('quarter' in entry ? 'head' : 'doc')}
				renderItem={(entry) =>
					'quarter' in entry ? (
						<GroupHead
							quarter={entry.quarter}
							isOpen={entry.id === from}
							onPress={() => setChosen(entry.id === from ? null : entry.id)}
						/>
					) : (
						<SalesCard key={entry.id} doc={entry} />
					)
				}
			/>
		</CardDialogs>
	);
}
