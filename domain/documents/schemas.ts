import * as z from 'zod';

import { day, listQuery, optional, singleLine } from '@/domain/fields';
import { LANGUAGES } from '@/domain/languages';

export const DOCUMENT_KINDS = ['receipt', 'incoming_invoice', 'letter', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** `filed` is for what has been looked at and is no expense, such as a letter. */
export const DOCUMENT_STATUSES = [
	'uploaded',
	'analysing',
	'review',
	'booked',
	'failed',
	'filed',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** Someone still has to look at these. */
export const AWAITING_STATUSES = ['uploaded', 'analysing', 'review', 'failed'] as const;

/** Why a file could not be read. Each is also the code of its message. */
export type ReadingFault =
	| 'fileEncrypted'
	| 'fileDamaged'
	| 'fileUnknown'
	| 'fileTooManyPixels'
	| 'fileTooManyPages'
	| 'fileNoText'
	| 'readingTooSlow'
	| 'readingStopped';

const kind = z.enum(DOCUMENT_KINDS);
const fileKey = optional(singleLine(200));

/** Without a kind, reading decides it. Without a file, the document is an expense typed by hand. */
export const documentInput = z.object({ kind: kind.optional(), fileKey });

export const documentPatch = z.object({
	kind: kind.optional(),
	fileKey,
	supplier: optional(singleLine(160)),
	docDate: optional(day),
});

export const documentsQuery = listQuery.extend({
	kind: kind.optional(),
	status: z.enum([...DOCUMENT_STATUSES, 'awaiting', 'unpaid']).optional(),
	from: day.optional(),
	to: day.optional(),
});
export type DocumentsQuery = z.infer<typeof documentsQuery>;

export const languageChoice = z.object({ language: z.enum(LANGUAGES) });

export const period = z.object({ from: day, to: day });
export type Period = z.infer<typeof period>;

export const recordsQuery = listQuery.extend(period.shape);
export type RecordsQuery = z.infer<typeof recordsQuery>;
