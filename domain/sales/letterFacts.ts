import { addDays, type Day } from '@/domain/days';
import type { Cents } from '@/domain/money';

import type { Letter } from './letter';

export const isOffer = ({ kind }: Pick<Letter, 'kind'>): boolean =>
	kind === 'quote' || kind === 'confirmation';

export const isCreditNote = ({ kind }: Pick<Letter, 'kind'>): boolean =>
	kind === 'cancellation' || kind === 'correction';

export const isInvoice = (letter: Pick<Letter, 'kind'>): boolean =>
	!isOffer(letter) && !isCreditNote(letter);

export const isEInvoice = (letter: Letter): boolean =>
	!isOffer(letter) && letter.content.format !== 'pdf';

export const asksForPayment = (letter: Letter): boolean =>
	isInvoice(letter) && letter.figures.due.gross > 0;

export const hasWithdrawalNotice = (letter: Letter): boolean =>
	isOffer(letter) && letter.buyer.kind === 'b2c' && letter.content.hasWithdrawalNotice;

/** What is to be transferred by the due date: the security is kept back until its release. */
export const amountToPay = ({ figures }: Letter): Cents => figures.due.gross - figures.retention;

/** What is to be transferred with Skonto, and until when. */
export function skontoOffer(letter: Letter): { until: Day; amount: Cents } | null {
	const { content, figures } = letter;
	if (!content.skonto || !figures.skonto) return null;
	return {
		until: addDays(content.issueDate, content.skonto.days),
		amount: amountToPay(letter) - figures.skonto.gross,
	};
}
