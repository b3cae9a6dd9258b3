import { isWeekend } from 'date-fns/isWeekend';
import { getHolidays, type Region } from 'feiertagejs';

import type { BusinessProfile } from './business/schemas';
import { addDays, type Day, toDate, yearOf } from './days';

type State = BusinessProfile['state'];

function isHoliday(day: Day, state: State): boolean {
	const region = (state?.slice(3) ?? 'BUND') as Region;
	return getHolidays(yearOf(day), region).some(
		// Assumption Day holds in only part of Bavaria, and a deadline must never be shown too late.
		({ date, name }) =>
			date.toISOString().startsWith(day) && !(region === 'BY' && name === 'MARIAHIMMELFAHRT'),
	);
}

/**
 * The day itself, or the next working day if it is a Saturday, Sunday or public holiday
 * (§ 108 (3) AO, § 193 BGB). With no state, only the holidays of all Germany count.
 */
export function onWorkingDay(day: Day, state?: State): Day {
	const isOff = isWeekend(toDate(day)) || isHoliday(day, state);
	return isOff ? onWorkingDay(addDays(day, 1), state) : day;
}
