import { addDays, addMonths, type Day } from '@/domain/days';
import { onWorkingDay } from '@/domain/workingDays';

import type { Letter } from './letter';

/**
 * The last day on which a consumer may withdraw: 14 days after the order, and twelve months more
 * if the quote had no notice (§ 356 BGB). Null for a business.
 */
export function withdrawalDeadline({ buyer, seller, content }: Letter, orderDay: Day): Day | null {
	if (buyer.kind !== 'b2c') return null;
	const end = addDays(orderDay, 14);
	return onWorkingDay(content.hasWithdrawalNotice ? end : addMonths(end, 12), seller.state);
}
