import * as z from 'zod';

import { day, optional } from '@/domain/fields';
import type { Finding } from '@/domain/findings';

import { checkAssignment } from './assignments';
import type { Span } from './berlinTime';
import { checkWork } from './hours';
import { assignmentInput, timeEntryInput } from './schemas';
import { clockTime, momentOf, shiftOf } from './typedTimes';

// Forms ask for German days and clock times, where the API takes instants.

function report(context: z.RefinementCtx, findings: Finding[]): void {
	for (const { field, code, params } of findings) {
		context.addIssue({ code: 'custom', path: [field], message: code, params });
	}
}

export const breakInput = z.object({ breakMin: optional(timeEntryInput.shape.breakMin) });

/** Only a clock that is already running may be saved without an end. */
export const timeEntryForm = (stored?: { start: string; end: string | null }) =>
	timeEntryInput
		.extend({ ...breakInput.shape, date: day, start: clockTime, end: optional(clockTime) })
		.transform(({ date, start, end, ...fields }, context) => {
			const shift = shiftOf({ day: date, start, end: end ?? start }, stored);
			const entry = {
				...fields,
				...shift,
				end: end ? shift.end : null,
				breakMin: fields.breakMin ?? 0,
			};
			const mayRun = stored && !stored.end;
			report(context, end || mayRun ? checkWork(entry) : [{ field: 'end', code: 'required' }]);
			return entry;
		});

const typedPeriod = z.object({ date: day, start: clockTime, endDate: day, end: clockTime });

const spanOf = (typed: z.infer<typeof typedPeriod>, stored?: Span): Span => ({
	start: momentOf(typed.date, typed.start, stored?.start),
	end: momentOf(typed.endDate, typed.end, stored?.end),
});

/** The span that a half-filled form names, once it names a valid one. */
export function typedSpan(values: unknown): Span | undefined {
	const typed = typedPeriod.safeParse(values).data;
	const span = typed && spanOf(typed);
	return span && checkAssignment(span).length === 0 ? span : undefined;
}

export const assignmentForm = (stored: Span) =>
	assignmentInput
		.extend({ ...typedPeriod.shape, addToCalendar: z.boolean() })
		.transform(({ date, endDate, ...fields }, context) => {
			const assignment = { ...fields, ...spanOf({ ...fields, date, endDate }, stored) };
			report(context, checkAssignment(assignment));
			return assignment;
		});

export type AssignmentForm = ReturnType<typeof assignmentForm>;
