import type { FinTSClient } from 'lib-fints';

import type { BankQuestion } from '@/domain/bank/schemas';
import type { Conversation } from '@/server/bank/connector';

import { bankFailure, refusalBy } from './failure';

type Response = Omit<Awaited<ReturnType<FinTSClient['synchronize']>>, 'bankingInformation'>;

const DEFAULT_WAIT_SECONDS = 2;

function tanQuestion({ tanChallenge = '', tanPhoto }: Response): BankQuestion {
	const isPicture = tanPhoto && /^image\/(png|jpeg|gif)$/.test(tanPhoto.mimeType);
	const image = isPicture
		? `data:${tanPhoto.mimeType};base64,${Buffer.from(tanPhoto.image).toString('base64')}`
		: null;
	return { kind: 'tan', challenge: plainText(tanChallenge), image };
}

/** A challenge may carry these few tags for its layout. */
const plainText = (challenge: string) =>
	challenge.replace(/<(br|p|li)\s*\/?>/gi, '\n').replace(/<\/?(p|b|i|u|ul|ol|li)>/gi, '');

/** Asks for a TAN, or waits for the bank's app, until the order is through or refused. */
export async function* approve(
	{ config }: FinTSClient,
	first: Response,
	resume: (reference: string, tan?: string) => Promise<Response>,
): Conversation<boolean> {
	const waits = config.selectedTanMethod?.decoupled;
	let response = first;
	for (let round = 0; response.requiresTan; round += 1) {
		const reference = response.tanReference ?? '';
		if (!waits) {
			response = await resume(reference, yield tanQuestion(response));
			continue;
		}
		if (round >= (waits.maxStatusRequests || Infinity)) throw bankFailure('bankDialogEnded');
		const seconds =
			round === 0
				? waits.waitingSecondsBeforeFirstStatusRequest
				: waits.waitingSecondsBetweenStatusRequests;
		const challenge = plainText(first.tanChallenge ?? '');
		const mayPoll = waits.autoConfirmationAllowed || !waits.manualConfirmationAllowed;
		yield { kind: 'approval', challenge, waitSeconds: seconds || DEFAULT_WAIT_SECONDS, mayPoll };
		response = await resume(reference);
	}
	if (!response.success) throw refusalBy(response.bankAnswers);
	return first.requiresTan;
}
