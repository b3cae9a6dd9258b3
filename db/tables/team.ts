import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { json, recordColumns } from '@/db/columns';
import type { NoticeKind } from '@/domain/team/notices';
import type { PayrollProgram, PayrollRow } from '@/domain/team/payrollFiles';
import type { AssignmentStatus } from '@/domain/team/schemas';

import { members } from './accounts';
import { customers } from './customers';
import { files } from './files';

export const assignments = sqliteTable(
	'assignments',
	{
		...recordColumns(),
		title: text().notNull(),
		customerId: text().references(() => customers.id, { onDelete: 'set null' }),
		quoteId: text(),
		siteAddress: text(),
		lat: real(),
		lng: real(),
		start: text().notNull(),
		end: text().notNull(),
		memberIds: json<string[]>().notNull(),
		status: text().$type<AssignmentStatus>().notNull(),
		notes: text(),
		search: text().notNull(),
	},
	(table) => [
		index('assignments_list').on(table.businessId, table.start),
		index('assignments_customer').on(table.customerId),
	],
);

export const timeEntries = sqliteTable(
	'time_entries',
	{
		...recordColumns(),
		memberId: text()
			.notNull()
			.references(() => members.id),
		assignmentId: text().references(() => assignments.id),
		start: text().notNull(),
		end: text(),
		breakMin: integer().notNull(),
		notes: text(),
		/** The invoice line that last took these hours. They are billed for as long as it stands. */
		lineId: text(),
		jobId: text(),
	},
	(table) => [
		index('time_entries_list').on(table.businessId, table.start),
		index('time_entries_member').on(table.memberId, table.start),
		index('time_entries_assignment').on(table.assignmentId),
		uniqueIndex('time_entries_running')
			.on(table.memberId)
			.where(sql`"end" is null`),
	],
);

export const payrollSettings = sqliteTable('payroll_settings', {
	businessId: text().primaryKey(),
	program: text().$type<PayrollProgram>().notNull(),
	wageType: integer().notNull(),
});

export const payrollExports = sqliteTable(
	'payroll_exports',
	{
		...recordColumns(),
		month: text().notNull(),
		program: text().$type<PayrollProgram>().notNull(),
		fileKey: text()
			.notNull()
			.references(() => files.id),
		/** Above 1 the file holds differences to the one before. */
		serial: integer().notNull(),
		/** The whole month as the adviser has it once this file is imported. */
		totals: json<PayrollRow[]>().notNull(),
	},
	(table) => [index('payroll_exports_month').on(table.businessId, table.month)],
);

export const devices = sqliteTable(
	'devices',
	{
		...recordColumns(),
		memberId: text()
			.notNull()
			.references(() => members.id),
		token: text().notNull(),
		platform: text().$type<'android' | 'web'>(),
		muted: json<NoticeKind[]>().notNull(),
		/** The keys of the current notices that the device has shown or scheduled. */
		delivered: json<string[]>().notNull(),
	},
	(table) => [uniqueIndex('devices_token').on(table.memberId, table.token)],
);
