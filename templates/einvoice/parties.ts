import type { Address } from '@/domain/fields';
import { routingId } from '@/domain/sales/einvoiceChecks';
import type { Letter } from '@/domain/sales/letter';
import { registerLinesOf } from '@/templates/letter/head';

import { type Element, inScheme } from './elements';

const postalAddress = ({ street, postcode, city, country }: Address): Element => ({
	'ram:PostcodeCode': postcode,
	'ram:LineOne': street,
	'ram:CityName': city,
	// The standard's code list has a code of its own for Kosovo.
	'ram:CountryID': country === 'XK' ? '1A' : country,
});

/** BR-O-02: an invoice for what is not taxable here carries no VAT IDs. */
const vatIdOf = ({ content }: Letter, party: { vatId?: string | null }) =>
	content.taxMode === 'nonEuService' ? null : party.vatId;

export function sellerParty(letter: Letter): Element {
	const { seller } = letter;
	const vatId = vatIdOf(letter, seller);
	return {
		// BR-CO-26: a tax number identifies the seller only if it is repeated here.
		'ram:ID': !vatId && (seller.taxNumber || seller.vatId),
		'ram:Name': seller.name,
		'ram:Description': registerLinesOf(letter).join('; '),
		'ram:SpecifiedLegalOrganization': { 'ram:ID': seller.registerNumber },
		'ram:DefinedTradeContact': {
			'ram:PersonName': seller.contactName,
			'ram:TelephoneUniversalCommunication': { 'ram:CompleteNumber': seller.phone },
			'ram:EmailURIUniversalCommunication': { 'ram:URIID': seller.email },
		},
		'ram:PostalTradeAddress': postalAddress(seller.address),
		'ram:URIUniversalCommunication': { 'ram:URIID': inScheme('EM', seller.email) },
		'ram:SpecifiedTaxRegistration': [
			{ 'ram:ID': inScheme('VA', vatId) },
			{ 'ram:ID': inScheme('FC', seller.taxNumber) },
		],
	};
}

export function buyerParty(letter: Letter): Element {
	const { buyer } = letter;
	const leitwegId = routingId(letter);
	return {
		'ram:Name': buyer.name,
		'ram:SpecifiedLegalOrganization': { 'ram:ID': buyer.registerNumber },
		'ram:DefinedTradeContact': { 'ram:PersonName': buyer.contactName },
		'ram:PostalTradeAddress': postalAddress(buyer.address),
		'ram:URIUniversalCommunication': {
			'ram:URIID': leitwegId ? inScheme('0204', leitwegId) : inScheme('EM', buyer.email),
		},
		'ram:SpecifiedTaxRegistration': { 'ram:ID': inScheme('VA', vatIdOf(letter, buyer)) },
	};
}

/** The site. BR-IC-12 wants a destination for goods sent within the EU, so the buyer stands in. */
export function shipToParty({ content, buyer, figures }: Letter): Element | null {
	const isShipped = figures.due.rates.some(({ taxCase }) => taxCase === 'euGoods');
	const address =
		content.siteAddress ?? (isShipped || content.taxMode === 'euGoods' ? buyer.address : null);
	return address && { 'ram:PostalTradeAddress': postalAddress(address) };
}
