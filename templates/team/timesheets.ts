import type { Day, Instant } from '@/domain/days';
import { sum } from '@/domain/money';
import { dayAt, timeAt } from '@/domain/team/berlinTime';
import { hoursAndMinutes, hundredthsOf } from '@/domain/team/hours';
import { germanHours } from '@/domain/team/payrollFiles';
import { type Employee, isPaidByHour, type Timesheet } from '@/domain/team/timesheet';
import { formatIn } from '@/templates/format';
import { typeset } from '@/templates/typeset';

type Sheet = Timesheet<Employee, { createdAt: Instant; notes: string | null }>;

interface Timesheets {
	business: string;
	month: string;
	today: Day;
	sheets: Sheet[];
}

const inGerman = (day: Day, options: Intl.DateTimeFormatOptions) =>
	new Date(day).toLocaleDateString('de-DE', { ...options, timeZone: 'UTC' });

/** § 17 MiLoG asks for start, end and length, recorded within seven days. */
const rowOf = ({ day, start, end, breakMin, minutes, entry }: Sheet['days'][number]) => [
	inGerman(day, { weekday: 'short', day: '2-digit', month: '2-digit' }),
	timeAt(start),
	dayAt(end) === day ? timeAt(end) : '24:00',
	hoursAndMinutes(breakMin),
	hoursAndMinutes(minutes),
	formatIn('de').day(dayAt(entry.createdAt)),
	entry.notes ?? '',
];

const pageOf = ({ member, days, minutes }: Sheet) => ({
	name: member.name,
	facts: [
		['Personalnummer', String(member.personnelNo ?? '–')],
		['Stunden (dezimal)', germanHours(hundredthsOf(minutes))],
		['In der Lohndatei', isPaidByHour(member) ? 'ja' : 'nein'],
	],
	rows: days.map(rowOf),
	total: [
		'Summe',
		'',
		'',
		hoursAndMinutes(sum(days.map((day) => day.breakMin))),
		hoursAndMinutes(minutes),
		'',
		'',
	],
});

/** German whatever the app's language, since the adviser and the customs inspector read it. */
export const renderTimesheets = ({ month, sheets, ...head }: Timesheets) =>
	typeset('team/timesheets.typ', {
		...head,
		period: inGerman(`${month}-01`, { month: 'long', year: 'numeric' }),
		pages: sheets.map(pageOf),
	});
