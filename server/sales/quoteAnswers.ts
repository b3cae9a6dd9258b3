import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { quoteAnswers, salesDocs } from '@/db/tables/sales';
import { applyChoices, checkChoices } from '@/domain/sales/choices';
import { calculate } from '@/domain/sales/figures';
import type { Letter } from '@/domain/sales/letter';
import type { AnswerInput } from '@/domain/sales/schemas';
import { statusOn, UNANSWERED } from '@/domain/sales/status';
import { storeFile } from '@/server/files/files';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { checkVersion, insertRecord, updateRecord } from '@/server/records/records';
import { businessScope, type Scope } from '@/server/records/scope';
import type { Services } from '@/server/services';

import { getDoc, isDraft, issuedLetter, referenceTo, type SalesDoc } from './docs';
import { issueQuote } from './finalise';
import { answerTo, contractFor, invoicesFor, isOrdered, refreshOrder } from './orders';
import { renderFiles } from './render';

type Answer = typeof quoteAnswers.$inferSelect;

/** The quote behind a customer's link. Its scope has no member, which marks the customer as acting. */
export function quoteByLink(services: Services, token: string) {
	const quote = services.db.select().from(salesDocs).where(eq(salesDocs.linkToken, token)).get();
	return quote && { quote, scope: businessScope(services, quote.businessId) };
}

function endAnswer(scope: Scope, quote: SalesDoc): void {
	const standing = answerTo(scope, quote);
	if (standing) updateRecord(scope, quoteAnswers, standing, { undoneAt: scope.now });
}

function storeAnswer(
	scope: Scope,
	quote: SalesDoc,
	answer: Answer['answer'],
	{ name, chosenLineIds = [], confirmationKey }: AnswerInput & { confirmationKey?: string },
): SalesDoc {
	return atomically(scope, () => {
		const { memberId } = scope;
		endAnswer(scope, quote);
		insertRecord(scope, quoteAnswers, {
			quoteId: quote.id,
			answer,
			name,
			memberId,
			chosenLineIds,
			confirmationKey,
		});
		logEvent(scope, quote.id, answer, { name, chosenLineIds });
		refreshOrder(scope, updateRecord(scope, salesDocs, quote, { status: answer }));
		return getDoc(scope, quote.id);
	});
}

/** A late yes is a new offer (§ 150 BGB): the business may take it, the customer's page may not. */
function checkAnswerable(scope: Scope, quote: SalesDoc, version?: number): void {
	const isCustomer = scope.memberId === null;
	if (quote.status === 'replaced') refuse('status', 'quoteReplaced', { status: 409 });
	if (isCustomer ? !UNANSWERED.includes(quote.status) : isOrdered(quote)) {
		refuse('status', 'alreadyAnswered', { status: 409 });
	}
	if (isCustomer && statusOn(quote, scope.today) === 'expired')
		refuse('status', 'quoteExpired', { status: 409 });
	checkVersion(quote, version);
}

export function confirmationOf(scope: Scope, quote: SalesDoc, chosenLineIds: string[]): Letter {
	const letter = issuedLetter(scope, quote);
	refuseIfAny(checkChoices(letter.content.lines, chosenLineIds));
	const lines = applyChoices(letter.content.lines, chosenLineIds);
	// The quote's opening and closing ask for an order, which has now been given.
	const content = {
		...letter.content,
		lines,
		issueDate: scope.today,
		validUntil: null,
		intro: null,
		closing: null,
	};
	return {
		...letter,
		kind: 'confirmation',
		content,
		figures: calculate(content),
		quote: referenceTo(quote),
	};
}

const isSameChoice = (a: string[], b: string[]) => String([...a].sort()) === String([...b].sort());

/** Accepting a draft issues it first, since an acceptance must name what was offered. */
export async function acceptQuote(scope: Scope, id: string, input: AnswerInput): Promise<SalesDoc> {
	const { chosenLineIds = [] } = input;
	const found = getDoc(scope, id, 'quote');
	const isRepeat = (quote: SalesDoc) =>
		isOrdered(quote) && isSameChoice(answerTo(scope, quote)?.chosenLineIds ?? [], chosenLineIds);
	if (isRepeat(found)) return found;
	checkAnswerable(scope, found, input.version);
	const quote = isDraft(found) ? await issueQuote(scope, id, found.version) : found;
	const { pdf } = await renderFiles(scope, confirmationOf(scope, quote, chosenLineIds));
	return atomically(scope, () => {
		const current = getDoc(scope, id);
		if (isRepeat(current)) return current;
		checkAnswerable(scope, current);
		return storeAnswer(scope, current, 'accepted', {
			...input,
			confirmationKey: storeFile(scope, pdf).id,
		});
	});
}

export function declineQuote(scope: Scope, id: string, { name, version }: AnswerInput): SalesDoc {
	const quote = getDoc(scope, id, 'quote');
	if (quote.status === 'declined') return quote;
	if (isDraft(quote)) refuse('status', 'notIssued', { status: 409 });
	checkAnswerable(scope, quote, version);
	return storeAnswer(scope, quote, 'declined', { name });
}

/** A consumer may withdraw whatever has been billed (§ 355 BGB); those invoices then need cancelling. */
export function withdrawOrder(scope: Scope, id: string, { name }: AnswerInput): SalesDoc {
	const quote = getDoc(scope, id, 'quote');
	if (quote.status === 'withdrawn') return quote;
	if (!isOrdered(quote)) refuse('status', 'notAccepted', { status: 409 });
	return storeAnswer(scope, quote, 'withdrawn', { name });
}

/** Takes an answer back, as long as nothing has been billed on it. */
export function reopenQuote(scope: Scope, id: string, version?: number): SalesDoc {
	return atomically(scope, () => {
		const quote = getDoc(scope, id, 'quote');
		if (!answerTo(scope, quote)) return quote;
		if (quote.status === 'replaced') refuse('status', 'quoteReplaced', { status: 409 });
		checkVersion(quote, version);
		if (invoicesFor(scope, quote).length > 0 || contractFor(scope, quote)) {
			refuse('status', 'alreadyBilled', { status: 409 });
		}
		endAnswer(scope, quote);
		logEvent(scope, id, 'reopened');
		return updateRecord(scope, salesDocs, quote, { status: quote.sentAt ? 'sent' : 'finalised' });
	});
}
