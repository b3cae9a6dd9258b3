import { addDays as addDaysTo } from 'date-fns/addDays';
import { addMonths as addMonthsTo } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. Days compare as strings and know no time zone. */
export type Day = string;

/** A moment as an ISO 8601 string in UTC. */
export type Instant = string;

export const TIME_ZONE = 'Europe/Berlin';

const BERLIN_DAY = new Intl.DateTimeFormat('sv-SE', { timeZone: TIME_ZONE, dateStyle: 'short' });

/** The day in Germany at that moment, wherever the machine stands. */
export const berlinDay = (moment: Date): Day => BERLIN_DAY.format(moment);

/** Local midnight of the day, for date pickers and date-fns. */
export const toDate = (day: Day): Date => parseISO(day);

export const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const addDays = (day: Day, days: number): Day => toDay(addDaysTo(toDate(day), days));

export const addMonths = (day: Day, months: number): Day => toDay(addMonthsTo(toDate(day), months));

export const daysBetween = (from: Day, to: Day): number =>
	differenceInCalendarDays(toDate(to), toDate(from));

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** `YYYY-MM` */
export const monthOf = (day: Day): string => day.slice(0, 7);

export const startOfMonth = (day: Day): Day => `${monthOf(day)}-01`;

export const endOfMonth = (day: Day): Day => addDays(addMonths(startOfMonth(day), 1), -1);

export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);

export const later = (a: Day, b: Day): Day => (a > b ? a : b);
