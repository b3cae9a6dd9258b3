import * as z from 'zod';

import { ROLES } from '@/domain/accounts/schemas';
import {
	day,
	id,
	instant,
	listQuery,
	optional,
	paragraph,
	patchOf,
	percent,
	positiveAmount,
	requiredText,
	singleLine,
	vatRate,
	withId,
	withVersion,
} from '@/domain/fields';
import { says } from '@/domain/findings';
import { ZERO_REASONS } from '@/domain/sales/taxCases';

import { PAYROLL_PROGRAMS } from './payrollFiles';

/** DATEV's numbers go by value: `0042` and `42` are the same person. */
const digits = (max: number, code: 'personnelNo' | 'wageType') =>
	z
		.union([z.string(), z.int()])
		.transform((value) => String(value).trim().replace(/^0+/, ''))
		.refine((value) => /^\d+$/.test(value) && value.length <= max, says(code));

const wageType = digits(4, 'wageType');

export const memberInput = z.object({
	name: requiredText(254),
	role: z.enum(ROLES),
	hourlyRate: optional(positiveAmount),
	personnelNo: optional(digits(5, 'personnelNo')),
	/** Replaces the business's wage type for this person, such as one with a mini-job. */
	wageType: optional(wageType),
	/** The hours of someone on a fixed salary stay out of the payroll file. */
	isSalaried: z.boolean(),
	active: z.boolean(),
});

export const memberPatch = patchOf(memberInput);

export const timeEntryInput = z.object({
	/** The caller, unless the owner names someone else. */
	memberId: id.optional(),
	assignmentId: optional(id),
	start: instant,
	/** Null while the clock is running. */
	end: optional(instant),
	breakMin: z.int().min(0).max(1440).default(0),
	notes: optional(singleLine(300)),
});
export type TimeEntryFields = z.infer<typeof timeEntryInput>;

export const ASSIGNMENT_STATUSES = ['planned', 'done', 'cancelled'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export const MAX_ASSIGNMENT_DAYS = 92;

export const assignmentInput = z.object({
	title: requiredText(200),
	customerId: optional(id),
	quoteId: optional(id),
	siteAddress: optional(singleLine(300)),
	lat: optional(z.number().min(-90).max(90)),
	lng: optional(z.number().min(-180).max(180)),
	start: instant,
	end: instant,
	memberIds: z.array(id).max(100).default([]),
	status: z.enum(ASSIGNMENT_STATUSES).default('planned'),
	notes: optional(paragraph(5000)),
});
export type AssignmentFields = z.infer<typeof assignmentInput>;

/** `from` and `to` are German days, both included. */
export const periodQuery = listQuery.extend({
	from: day.optional(),
	to: day.optional(),
	memberId: id.optional(),
});
export type PeriodQuery = z.infer<typeof periodQuery>;

export const monthQuery = z.object({
	month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, says('date')),
});

export const payrollSettingsInput = z.object({ program: z.enum(PAYROLL_PROGRAMS), wageType });

export const payrollExportInput = monthQuery.extend({
	...withId,
	/** Sends the whole month again, for when the adviser imported none of its earlier files. */
	isRestart: z.boolean().default(false),
});

export const billHoursInput = z.object({
	text: requiredText(200),
	unitPrice: positiveAmount,
	vatRate: vatRate.default(19),
	zeroReason: optional(z.enum(ZERO_REASONS)),
	labourPercent: optional(percent),
	/** Left out, all unbilled hours of the customer are taken. */
	assignmentIds: z.array(id).min(1).max(1000).optional(),
	...withVersion,
});
export type BillHoursInput = z.infer<typeof billHoursInput>;
