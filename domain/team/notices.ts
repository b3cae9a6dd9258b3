import * as z from 'zod';

import type { Role } from '@/domain/accounts/schemas';
import type { Day, Instant } from '@/domain/days';
import { requiredText } from '@/domain/fields';

export const NOTICE_KINDS = ['assignment', 'quote', 'overdue', 'deadline', 'consent'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const KINDS_BY_ROLE: Record<Role, readonly NoticeKind[]> = {
	owner: NOTICE_KINDS,
	office: ['assignment', 'quote', 'overdue', 'deadline'],
	field: ['assignment', 'deadline'],
};

/** The app words it in its own language, from `topic`, `subject` and `day`. */
export interface Notice {
	/** Stays the same for as long as the notice says the same. */
	key: string;
	topic: NoticeKind | 'cancelled' | 'tax';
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
