import { type Day, endOfMonth } from '@/domain/days';
import { type Finding, findingIf } from '@/domain/findings';
import { sum } from '@/domain/money';

import { type DayOfWork, daysWithin, hundredthsOf, type Work } from './hours';
import type { PayrollRow } from './payrollFiles';

export interface Employee {
	id: string;
	name: string;
	role: string;
	personnelNo: number | null;
	wageType: number | null;
	isSalaried: boolean;
}

export interface Timesheet<Person, Entry> {
	member: Person;
	days: (DayOfWork & { entry: Entry })[];
	minutes: number;
}

export const daysOfMonth = (month: string): { from: Day; to: Day } => ({
	from: `${month}-01`,
	to: endOfMonth(`${month}-01`),
});

/** One for each person who worked in the month. */
export function timesheetsOf<Person extends Employee, Entry extends Work & { memberId: string }>(
	month: string,
	people: Person[],
	entries: Entry[],
): Timesheet<Person, Entry>[] {
	const { from, to } = daysOfMonth(month);
	return people.flatMap((member) => {
		const days = entries
			.filter(({ memberId }) => memberId === member.id)
			.flatMap((entry) => daysWithin(entry, from, to).map((day) => ({ ...day, entry })));
		return days.length > 0
			? { member, days, minutes: sum(days.map(({ minutes }) => minutes)) }
			: [];
	});
}

/** An owner draws no wage, unless they are employed and so have a personnel number. */
export const isPaidByHour = ({ role, personnelNo, isSalaried }: Employee): boolean =>
	!isSalaried && (role !== 'owner' || personnelNo !== null);

type Total = { member: Employee; minutes: number };

export const checkPersonnelNumbers = (sheets: Total[]): Finding[] =>
	sheets.flatMap(({ member }) =>
		findingIf(isPaidByHour(member) && !member.personnelNo, '', 'needsPersonnelNo', {
			name: member.name,
		}),
	);

export const payrollRowsOf = (sheets: Total[], usualWageType: number): PayrollRow[] =>
	sheets.flatMap(({ member, minutes }) =>
		isPaidByHour(member) && member.personnelNo
			? {
					personnelNo: member.personnelNo,
					wageType: member.wageType ?? usualWageType,
					hundredths: hundredthsOf(minutes),
				}
			: [],
	);
