import { useFormat } from '@/hooks/useFormat';
import type { Item } from '@/utils/api/items';

/** An item as a row of a list. */
export function useDescribeItem() {
	const format = useFormat();
	return ({ name, unit, vatRate, netPrice }: Item) => ({
		title: name,
		subtitle: [unit, format.percent(vatRate)].filter(Boolean).join(' · '),
		value: format.money(netPrice),
	});
}
