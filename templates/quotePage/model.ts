import type { html } from 'hono/html';

import type { Instant } from '@/domain/days';
import type { Letter } from '@/domain/sales/letter';

import type { ClosedState, Problem } from './words';

export type Html = ReturnType<typeof html>;

/** What the customer's page shows. */
export interface QuotePage {
	/** `/q/<token>` */
	path: string;
	/** Lets this page's own style and script through its content security policy. */
	nonce: string;
	state: 'open' | ClosedState;
	/** The quote as it was sent. */
	letter: Letter;
	chosenLineIds: string[];
	/** The quote with the chosen lines. */
	order: Letter;
	answer: { name: string | null; at: Instant; mailedTo: string | null } | null;
	canWithdraw: boolean;
	hasMail: boolean;
	/** What was typed into a form that is shown again. */
	typed?: { name?: string; email?: string };
	problem?: Problem;
}
