import { randomUUID } from 'node:crypto';

import { preparedOnce } from '@/db/connection';
import type { BankQuestion } from '@/domain/bank/schemas';
import { Refusal, refuse } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import type { Conversation, Fetched } from './connector';
import { saveFetched } from './fetchAccount';
import type { ImportResult } from './storeStatements';

/** Banks end a dialog about this soon, and the PIN inside it should not outlive it. */
const LIFETIME_MS = 5 * 60_000;

interface Waiting {
	businessId: string;
	conversation: Conversation<Fetched>;
	question: BankQuestion;
	askedAt: number;
	expiry: NodeJS.Timeout;
}

export type DialogStep =
	| { id: string; question: BankQuestion; result: null }
	| { id: string; question: null; result: ImportResult };

/** A dialog that waits for an answer holds the PIN, so it lives in memory only. */
const waitingDialogs = preparedOnce(() => new Map<string, Waiting>());

/** The library's errors may quote a message with the PIN in it, so they are not logged. */
function hideError(error: unknown): never {
	throw error instanceof Refusal ? error : refuse('', 'bankUnreadable');
}

async function advance(
	scope: Scope,
	id: string,
	conversation: Conversation<Fetched>,
	answer = '',
): Promise<DialogStep> {
	const { done, value } = await conversation.next(answer).catch(hideError);
	if (done) return { id, question: null, result: saveFetched(scope, value) };
	const dialogs = waitingDialogs(scope.db);
	const expiry = setTimeout(() => dialogs.delete(id), LIFETIME_MS).unref();
	const askedAt = scope.clock().getTime();
	dialogs.set(id, { businessId: scope.businessId, conversation, question: value, askedAt, expiry });
	return { id, question: value, result: null };
}

export const startDialog = (scope: Scope, conversation: Conversation<Fetched>) =>
	advance(scope, randomUUID(), conversation);

function waitingFor(scope: Scope, id: string): Waiting {
	const waiting = waitingDialogs(scope.db).get(id);
	return waiting?.businessId === scope.businessId
		? waiting
		: refuse('', 'bankDialogEnded', { status: 404 });
}

export function endDialog(scope: Scope, id: string): void {
	clearTimeout(waitingFor(scope, id).expiry);
	waitingDialogs(scope.db).delete(id);
}

function checkAnswer(question: BankQuestion, answer: string): void {
	if (question.kind === 'approval') return;
	if (!answer) refuse('answer', 'required');
	if ('options' in question && !question.options.some(({ value }) => value === answer)) {
		refuse('answer', 'invalid');
	}
}

export async function answerDialog(scope: Scope, id: string, answer: string): Promise<DialogStep> {
	const { question, conversation, askedAt } = waitingFor(scope, id);
	checkAnswer(question, answer);
	// A bank counts status requests, and says how long to wait between them.
	if (
		question.kind === 'approval' &&
		Date.parse(scope.now) < askedAt + question.waitSeconds * 1000
	) {
		return { id, question, result: null };
	}
	// Taken out first, so that a double tap cannot send a TAN twice.
	endDialog(scope, id);
	return advance(scope, id, conversation, answer);
}
