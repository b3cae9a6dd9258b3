import { berlinDay } from '@/domain/days';
import { statusOn } from '@/domain/sales/status';
import { withdrawalDeadline } from '@/domain/sales/withdrawalPeriod';
import { eventsOf } from '@/server/records/events';
import type { Scope } from '@/server/records/scope';
import { issuedLetter, type SalesDoc } from '@/server/sales/docs';
import { answerTo, isOrdered } from '@/server/sales/orders';
import { confirmationOf } from '@/server/sales/quoteAnswers';
import type { QuotePage } from '@/templates/quotePage/model';

/** A customer who has followed the link of a quote. */
export interface Visit {
	scope: Scope;
	quote: SalesDoc;
	path: string;
	nonce: string;
}

export function stateOf({ scope, quote }: Visit): QuotePage['state'] {
	if (isOrdered(quote)) return 'accepted';
	const status = statusOn(quote, scope.today);
	const closed = ['declined', 'withdrawn', 'expired', 'replaced'] as const;
	return closed.find((state) => state === status) ?? 'open';
}

/** The address that the latest `action` since `since` went to, if it was mailed. */
export function mailedTo({ scope, quote }: Visit, action: string, since = ''): string | null {
	const mails = eventsOf(scope, quote).filter(
		(event) => event.action === action && event.at >= since,
	);
	const to = mails.map(({ detail }) => detail.to).findLast(Boolean);
	return typeof to === 'string' ? to : null;
}

const RECEIPTS: Record<string, string> = { accepted: 'confirmationSent', withdrawn: 'receiptSent' };

/** The page as it stands, or with the lines that the customer has just ticked. */
export function pageOf(visit: Visit, ticked: string[] = []): QuotePage {
	const { scope, quote, path, nonce } = visit;
	const state = stateOf(visit);
	const letter = issuedLetter(scope, quote);
	const standing = answerTo(scope, quote);
	const answer = standing?.answer === state ? standing : undefined;
	const chosenLineIds = state === 'open' ? ticked : (answer?.chosenLineIds ?? []);
	const deadline = answer && withdrawalDeadline(letter, berlinDay(new Date(answer.createdAt)));
	return {
		path,
		nonce,
		state,
		letter,
		chosenLineIds,
		order: confirmationOf(scope, quote, chosenLineIds),
		answer: answer
			? {
					name: answer.name,
					at: answer.createdAt,
					mailedTo: mailedTo(visit, RECEIPTS[state] ?? '', answer.createdAt),
				}
			: null,
		canWithdraw: state === 'accepted' && !!deadline && scope.today <= deadline,
		hasMail: scope.mailer !== null,
	};
}
