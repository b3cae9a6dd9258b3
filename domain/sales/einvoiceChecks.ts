import { countrySpecs } from 'ibantools';

import { type Finding, findingIf } from '@/domain/findings';
import { isLeitwegId } from '@/domain/identifiers';

import { isCounted } from './figures';
import type { Letter } from './letter';
import { isEInvoice } from './letterFacts';
import type { SaleCase } from './taxCases';

type Check = (letter: Letter) => Finding[];

const required = (value: unknown, field: string) => findingIf(!value, field, 'required');

const hasCase = ({ figures, content }: Letter, ...cases: SaleCase[]) =>
	cases.some(
		(one) => one === content.taxMode || figures.due.rates.some(({ taxCase }) => taxCase === one),
	);

/** The Leitweg-ID by which an e-invoice reaches its buyer, if there is one. */
export const routingId = ({ buyer, content }: Letter): string | undefined =>
	[content.buyerReference, buyer.leitwegId].find((id): id is string => !!id && isLeitwegId(id));

/** BR-DE-15. Some towns have no Leitweg-ID, so only what is written like one must be one. */
const buyerReference: Check = ({ buyer, content }) => {
	const reference = content.buyerReference ?? '';
	const isMistyped = /^\d{2,12}-/.test(reference) && !isLeitwegId(reference);
	return [
		...required(reference, 'buyerReference'),
		...findingIf(buyer.kind === 'public' && isMistyped, 'buyerReference', 'leitwegId'),
	];
};

const serviceDate: Check = ({ content }) => required(content.serviceDate, 'serviceDate');

/** BR-DE-5 to 7, and both electronic addresses (PEPPOL-EN16931-R010, R020). */
const contacts: Check = (letter) => [
	...required(letter.seller.contactName, 'business.contactName'),
	...required(letter.seller.phone, 'business.phone'),
	...required(letter.seller.email, 'business.email'),
	...required(letter.buyer.email || routingId(letter), 'customer.email'),
];

/** BR-S-02, BR-AE-02, BR-IC-02, BR-G-02. */
const taxIds: Check = (letter) => {
	const { seller, buyer } = letter;
	const lacksBuyerId =
		(hasCase(letter, 'euGoods', 'euService') && !buyer.vatId) ||
		(hasCase(letter, 'reverseCharge') && !buyer.vatId && !buyer.registerNumber);
	const lacksSellerId = hasCase(letter, 'euGoods', 'export') && !seller.vatId;
	return [
		...findingIf(!seller.taxNumber && !seller.vatId, 'business.taxNumber', 'taxId'),
		...findingIf(lacksSellerId, 'business.vatId', 'required'),
		...findingIf(lacksBuyerId, 'customer.vatId', 'required'),
		// BR-CO-09 takes only a country's prefix, which an "EU" number of the one-stop shop lacks.
		...findingIf(buyer.vatId?.startsWith('EU'), 'customer.vatId', 'vatId'),
	];
};

/** BR-CL-14. */
const countries: Check = ({ seller, buyer, content }) =>
	Object.entries({
		'business.address': seller.address,
		'customer.address': buyer.address,
		siteAddress: content.siteAddress,
	}).flatMap(([field, address]) =>
		findingIf(address && !(address.country in countrySpecs), `${field}.country`, 'country'),
	);

/** BR-25, BR-29, and BR-O-11: a supply that is not taxable here stands alone. */
const contents: Check = (letter) => {
	const { lines, serviceDate: start, serviceEnd: end } = letter.content;
	const isMixed = hasCase(letter, 'nonEuService') && letter.figures.due.rates.length > 1;
	return [
		...lines.flatMap((line, index) =>
			findingIf(isCounted(line) && !line.text, `lines.${index}.text`, 'required'),
		),
		...findingIf(start && end && end < start, 'serviceEnd', 'date'),
		...findingIf(isMixed, 'format', 'oneOf', { values: 'pdf' }),
	];
};

const EN_16931 = [taxIds, countries, contents];
const XRECHNUNG = [buyerReference, serviceDate, contacts, ...EN_16931];

/** What the chosen format needs beyond a paper invoice. With no finding, its XML is valid. */
export function checkEInvoice(letter: Letter): Finding[] {
	if (!isEInvoice(letter)) return [];
	const checks = letter.content.format === 'xrechnung' ? XRECHNUNG : EN_16931;
	return checks.flatMap((check) => check(letter));
}
