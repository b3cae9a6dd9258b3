import { useLocalSearchParams } from 'expo-router';

import type { Day } from '@/domain/days';
import { day } from '@/domain/fields';

import { useToday } from './useToday';

/** The `day` in the screen's address, or else today. */
export function useDayParam(): Day {
	const today = useToday();
	return day.safeParse(useLocalSearchParams().day).data ?? today;
}
