import { useState } from 'react';

import { addDays, addMonths, yearOf } from '@/domain/days';
import { useToday } from '@/hooks/useToday';

/** A calendar month, quarter or year, starting at today's, with the steps of a `PeriodCard`. */
export function usePeriod(months: 1 | 3 | 12) {
	const [day, setDay] = useState(useToday());
	const monthsIntoYear = Number(day.slice(5, 7)) - 1;
	const from = addMonths(`${yearOf(day)}-01-01`, monthsIntoYear - (monthsIntoYear % months));
	return {
		period: { from, to: addDays(addMonths(from, months), -1) },
		steps: {
			onPrevious: () => setDay(addMonths(from, -months)),
			onNext: () => setDay(addMonths(from, months)),
		},
	};
}
