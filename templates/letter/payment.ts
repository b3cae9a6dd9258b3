import type { Letter } from '@/domain/sales/letter';
import {
	amountToPay,
	asksForPayment,
	isCreditNote,
	isOffer,
	skontoOffer,
} from '@/domain/sales/letterFacts';
import { groupIban } from '@/templates/format';

import { type Fact, fact } from './head';
import { present, wordingOf } from './wording';

function demandOf(letter: Letter): string[] {
	const { words, format } = wordingOf(letter);
	const { money, day, percent } = format;
	const { dueDate, skonto } = letter.content;
	const amount = money(amountToPay(letter));
	const offer = skontoOffer(letter);
	const discount = money(letter.figures.skonto?.gross ?? 0);
	return present(
		dueDate ? words.payment.by(amount, day(dueDate)) : words.payment.now(amount),
		offer &&
			skonto &&
			words.payment.skonto(
				day(offer.until),
				percent(skonto.percent),
				discount,
				money(offer.amount),
			),
	);
}

/** How and when to pay, in sentences that hold none of the user's text. */
export function paymentTermsOf(letter: Letter): string[] {
	const { words, format } = wordingOf(letter);
	const { content, figures } = letter;
	const { skonto, retention } = content;
	const kept =
		retention &&
		figures.retention > 0 &&
		words.payment.retention(
			format.percent(retention.percent),
			format.money(figures.retention),
			format.day(retention.releaseDate),
		);
	if (isOffer(letter)) {
		const percent = figures.skonto && skonto && format.percent(skonto.percent);
		return present(percent && skonto && words.payment.skontoOffer(percent, skonto.days), kept);
	}
	if (asksForPayment(letter)) return present(...demandOf(letter), kept);
	const { gross } = figures.due;
	if (gross === 0) return [words.payment.nothing];
	const amount = format.money(Math.abs(gross));
	return [(isCreditNote(letter) && gross < 0 ? words.payment.now : words.payment.refund)(amount)];
}

export const accountHolderOf = ({ seller }: Letter): string => seller.accountHolder || seller.name;

export function bankDetailsOf(letter: Letter): Fact[] {
	const { payment } = wordingOf(letter).words;
	return [
		...fact(payment.holder, accountHolderOf(letter)),
		...fact('IBAN', groupIban(letter.seller.iban)),
		...fact('BIC', letter.seller.bic),
		...fact(payment.purpose, letter.number),
	];
}
