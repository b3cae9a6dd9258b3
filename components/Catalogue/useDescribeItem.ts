import type { ItemFields } from '@/domain/catalogue/schemas';
import { useFormat } from '@/hooks/useFormat';

/** An item as a row of a list. */
export function useDescribeItem() {
	const format = useFormat();
	return ({ name, unit, vatRate, netPrice }: ItemFields) => ({
		title: name,
		subtitle: [unit, format.percent(vatRate)].filter(Boolean).join(' · '),
		value: format.money(netPrice),
	});
}
