import * as z from 'zod';

import type { Day, Instant } from '@/domain/days';
import { requiredText } from '@/domain/fields';

export const NOTICE_KINDS = ['assignment', 'quote', 'overdue', 'deadline', 'consent'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** The app words it in its own language, from `kind`, `subject` and `day`. */
export interface Notice {
	/** Stays the same for as long as the notice says the same. */
	key: string;
	kind: NoticeKind;
	/** When to show it; this may lie ahead. */
	at: Instant;
	subject: string;
	day: Day;
	/** The screen that it opens. */
	link: string;
}

export const deviceToken = z.object({ token: requiredText(500) });

export const deviceInput = deviceToken.extend({
	platform: z.enum(['android', 'web']).optional(),
	muted: z.array(z.enum(NOTICE_KINDS)).max(NOTICE_KINDS.length).optional(),
});
