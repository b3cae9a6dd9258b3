import { eq, sql } from 'drizzle-orm';

import { members } from '@/db/tables/accounts';
import { payrollExports, payrollSettings } from '@/db/tables/team';
import { findingIf } from '@/domain/findings';
import { fromScaled } from '@/domain/money';
import { dayAt, spanOfDays } from '@/domain/team/berlinTime';
import { hundredthsOf } from '@/domain/team/hours';
import { rowsToSend } from '@/domain/team/payrollFiles';
import {
	checkPersonnelNumbers,
	daysOfMonth,
	isPaidByHour,
	payrollRowsOf,
	timesheetsOf,
} from '@/domain/team/timesheet';
import { findAdviser } from '@/server/datev/adviser';
import { type Scope, visible } from '@/server/records/scope';
import { entriesWithin, runningEntries } from '@/server/team/time/entries';

export const findSettings = (scope: Scope) =>
	scope.db.select().from(payrollSettings).where(visible(scope, payrollSettings)).get();

export function settingsView(scope: Scope) {
	const settings = findSettings(scope);
	return settings ? { program: settings.program, wageType: String(settings.wageType) } : null;
}

const peopleOf = (scope: Scope) =>
	scope.db.select().from(members).where(visible(scope, members)).orderBy(members.name).all();

export function sheetsOf(scope: Scope, month: string) {
	const { from, to } = daysOfMonth(month);
	return timesheetsOf(month, peopleOf(scope), entriesWithin(scope, spanOfDays(from, to)));
}

/** A clock that still runs from that month or earlier holds hours that the file would lack. */
function checkClocks(scope: Scope, month: string) {
	const running = runningEntries(scope).filter(
		({ start }) => dayAt(start) <= daysOfMonth(month).to,
	);
	return peopleOf(scope).flatMap((member) => {
		const isRunning =
			isPaidByHour(member) && running.some(({ memberId }) => memberId === member.id);
		return findingIf(isRunning, '', 'clockRunning', { name: member.name });
	});
}

/** The month as it stands, its earlier files (newest first), and what blocks the next one. */
export function payrollMonth(scope: Scope, month: string) {
	const [sheets, settings, adviser] = [
		sheetsOf(scope, month),
		findSettings(scope),
		findAdviser(scope),
	];
	const exports = scope.db
		.select()
		.from(payrollExports)
		.where(visible(scope, payrollExports, eq(payrollExports.month, month)))
		.orderBy(sql`rowid desc`)
		.all();
	const findings = [
		...findingIf(!adviser, 'consultantNo', 'needsAdviser'),
		...findingIf(!settings, 'wageType', 'required'),
		...checkPersonnelNumbers(sheets),
		...checkClocks(scope, month),
	];
	const totals = settings ? payrollRowsOf(sheets, settings.wageType) : [];
	return { sheets, settings, adviser: adviser?.settings, exports, findings, totals };
}

export const exportView = ({ totals, ...record }: typeof payrollExports.$inferSelect) => record;

export function monthView(scope: Scope, month: string) {
	const { sheets, exports, findings, totals } = payrollMonth(scope, month);
	return {
		month,
		settings: settingsView(scope),
		findings,
		people: sheets.map(({ member, minutes }) => ({
			id: member.id,
			name: member.name,
			personnelNo: member.personnelNo && String(member.personnelNo),
			isPaidByHour: isPaidByHour(member),
			hours: fromScaled(hundredthsOf(minutes), 2),
		})),
		hasNews: rowsToSend(totals, exports[0]?.totals ?? []).length > 0,
		exports: exports.map(exportView),
	};
}

export type PayrollMonth = ReturnType<typeof monthView>;
