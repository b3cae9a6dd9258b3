import { isLeitwegId } from '@/domain/identifiers';
import type { Letter } from '@/domain/sales/letter';
import { asksForPayment, isOffer } from '@/domain/sales/letterFacts';
import { groupIban } from '@/templates/format';

import { present, wordingOf } from './wording';

export type Fact = [label: string, value: string];

export const fact = (label: string, value: string | false | null | undefined): Fact[] =>
	value ? [[label, value]] : [];

function serviceFact(letter: Letter): Fact[] {
	const { words, format } = wordingOf(letter);
	const { serviceDate, serviceEnd } = letter.content;
	const days = [...new Set(present(serviceDate, serviceEnd))].map(format.day);
	const done = days.length > 1 ? words.info.servicePeriod : words.info.serviceDate;
	const isAhead = isOffer(letter) || letter.kind === 'downPayment';
	return fact(isAhead ? words.info.plannedService : done, days.join(' – '));
}

/** The information block beside the address. */
export function infoOf(letter: Letter): Fact[] {
	const { words, format } = wordingOf(letter);
	const { info } = words;
	const { content, buyer, seller } = letter;
	const { validUntil, dueDate, buyerReference } = content;
	const isRouted = isLeitwegId(buyerReference ?? '');
	return [
		...fact(info.number, letter.number ?? words.draft),
		...fact(info.issueDate, format.day(content.issueDate)),
		...serviceFact(letter),
		...fact(info.validUntil, letter.kind === 'quote' && validUntil && format.day(validUntil)),
		...fact(info.dueDate, asksForPayment(letter) && dueDate && format.day(dueDate)),
		...fact(isRouted ? info.leitwegId : info.buyerReference, buyerReference),
		...fact(info.orderNumber, content.orderNumber),
		...fact(info.buyerVatId, buyer.vatId),
		...fact(info.contact, seller.contactName !== seller.name && seller.contactName),
	];
}

export const recipientOf = (letter: Letter): string[] =>
	present(
		letter.buyer.name,
		letter.buyer.contactName,
		...wordingOf(letter).format.addressLines(letter.buyer.address, letter.seller.address.country),
	);

/** The documents that this one builds on, and where the work is done. */
export function referencesOf(letter: Letter): string[] {
	const { words, format, cite } = wordingOf(letter);
	const { kind, quote, corrects, content } = letter;
	const credits = kind === 'cancellation' ? words.cancels : kind === 'correction' && words.corrects;
	const site = content.siteAddress && format.addressLines(content.siteAddress).join(', ');
	return present(
		corrects && (credits || words.replaces)(cite(corrects)),
		quote && words.basedOn(cite(quote)),
		site && `${words.info.site}: ${site}`,
	);
}

/** What § 35a GmbHG and § 37a HGB ask of a registered business. */
export function registerLinesOf(letter: Letter): string[] {
	const { footer } = wordingOf(letter).words;
	const { name, legalForm, address, registerCourt, registerNumber, directors } = letter.seller;
	const seat = `${footer.seat} ${address.city}`;
	return present(
		registerNumber && present(!name.includes(legalForm) && legalForm, seat).join(', '),
		present(registerCourt, registerNumber).join(', '),
		directors && `${footer.directors} ${directors}`,
	);
}

/** The columns at the foot of each page. */
export function footerOf(letter: Letter): string[][] {
	const { words, format } = wordingOf(letter);
	const { seller, buyer } = letter;
	const labelled = (label: string, value?: string | null) => value && `${label} ${value}`;
	return [
		[seller.name, ...format.addressLines(seller.address, buyer.address.country)],
		present(labelled(words.footer.phone, seller.phone), seller.email, seller.website),
		present(
			labelled('IBAN', groupIban(seller.iban)),
			labelled('BIC', seller.bic),
			labelled(words.footer.taxNumber, seller.taxNumber),
			labelled(words.footer.vatId, seller.vatId),
		),
		registerLinesOf(letter),
	].filter((column) => column.length > 0);
}
