import { email, requiredText } from '@/domain/fields';
import { checkChoices } from '@/domain/sales/choices';
import { Refusal } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { issuedLetter } from '@/server/sales/docs';
import { answerTo } from '@/server/sales/orders';
import { acceptQuote, declineQuote, withdrawOrder } from '@/server/sales/quoteAnswers';
import { mailLetter, sendConfirmation } from '@/server/sales/sending';
import type { QuotePage } from '@/templates/quotePage/model';
import { withdrawalReceipt } from '@/templates/quotePage/withdrawal';

import { mailedTo, pageOf, stateOf, type Visit } from './visit';

/** The page to show again, or null when the form is done with. */
type Outcome = Promise<QuotePage | null>;

const personName = requiredText(120);

/** For steps whose refusal the next page tells anyway: a quote closed meanwhile, a mail not sent. */
async function unlessRefused(step: () => unknown): Promise<void> {
	try {
		await step();
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
	}
}

/** The form names lines by their index. */
function tickedPage(visit: Visit, form: URLSearchParams): QuotePage {
	const { lines } = issuedLetter(visit.scope, visit.quote).content;
	const ticked = new Set(
		[...form].flatMap(([key, index]) => (key.startsWith('line') ? index : [])),
	);
	const ids = lines.flatMap((line, index) =>
		ticked.has(String(index)) && 'optional' in line && line.optional ? line.id : [],
	);
	return checkChoices(lines, ids).length > 0
		? { ...pageOf(visit), problem: 'choice' }
		: pageOf(visit, ids);
}

async function accept(visit: Visit, name: string, chosenLineIds: string[]): Promise<void> {
	const { scope } = visit;
	const quote = await acceptQuote(scope, visit.quote.id, { name, chosenLineIds });
	// Of two taps at once, only the one that was stored sends the confirmation.
	if (answerTo(scope, quote)?.createdAt !== scope.now) return;
	await sendConfirmation(scope, quote.id, { via: 'email', to: mailedTo(visit, 'sent') });
}

/** Accepts, declines or, with neither button pressed, recalculates. */
export async function answerQuote(visit: Visit, form: URLSearchParams): Outcome {
	if (stateOf(visit) !== 'open') return null;
	const page = { ...tickedPage(visit, form), typed: { name: form.get('name') ?? '' } };
	const answer = form.get('answer');
	if (page.problem || (answer !== 'accept' && answer !== 'decline')) return page;
	const name = personName.safeParse(page.typed.name).data;
	if (!name) return { ...page, problem: 'name' };
	// Nobody orders at a total that they have not seen.
	if (answer === 'accept' && form.get('shown') !== String(page.order.figures.due.gross)) {
		return { ...page, problem: 'total' };
	}
	await unlessRefused(() =>
		answer === 'accept'
			? accept(visit, name, page.chosenLineIds)
			: declineQuote(visit.scope, visit.quote.id, { name }),
	);
	return null;
}

/** The business gets a copy, so that it stops the work. */
async function mailReceipt(visit: Visit, to: string): Promise<void> {
	const { scope, quote } = visit;
	const page = pageOf(visit);
	const send = (address: string) =>
		mailLetter(scope, page.letter, { to: address, ...withdrawalReceipt(page) }, []);
	await unlessRefused(async () => {
		await send(to);
		logEvent(scope, quote.id, 'receiptSent', { to });
	});
	const { email: office } = page.letter.seller;
	if (office) await unlessRefused(() => send(office));
}

export async function withdraw(visit: Visit, form: URLSearchParams): Outcome {
	const typed = { name: form.get('name') ?? '', email: form.get('email') ?? '' };
	const page = { ...pageOf(visit), typed };
	if (!page.canWithdraw) return null;
	const name = personName.safeParse(typed.name).data;
	const to = email.safeParse(typed.email).data;
	if (!name) return { ...page, problem: 'name' };
	if (!to && page.hasMail) return { ...page, problem: 'email' };
	const quote = withdrawOrder(visit.scope, visit.quote.id, { name });
	if (to) await mailReceipt({ ...visit, quote }, to);
	return null;
}
