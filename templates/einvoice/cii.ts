import type { Letter } from '@/domain/sales/letter';
import { isCreditNote } from '@/domain/sales/letterFacts';
import { referencesOf } from '@/templates/letter/head';
import {
	consumerNotesOf,
	kindNoteOf,
	labourNoteOf,
	taxNotesOf,
} from '@/templates/letter/statements';
import { letterName, present } from '@/templates/letter/wording';

import { date, type Element, note, toXml } from './elements';
import { invoiceLines, lineItem } from './lines';
import { buyerParty, sellerParty, shipToParty } from './parties';
import { settlement } from './settlement';

const UNECE = 'urn:un:unece:uncefact:data:standard';
const EN_16931 = 'urn:cen.eu:en16931:2017';
const XRECHNUNG = `${EN_16931}#compliant#urn:xeinkauf.de:kosit:xrechnung_3.0`;
const PEPPOL_BILLING = 'urn:fdc:peppol.eu:2017:poacc:billing:01:1.0';

function context({ content }: Letter): Element {
	const isXRechnung = content.format === 'xrechnung';
	return {
		'ram:BusinessProcessSpecifiedDocumentContextParameter': isXRechnung && {
			'ram:ID': PEPPOL_BILLING,
		},
		'ram:GuidelineSpecifiedDocumentContextParameter': {
			'ram:ID': isXRechnung ? XRECHNUNG : EN_16931,
		},
	};
}

/** UNTDID 1001. A down payment is a 326 too, since XRechnung warns of 386 (BR-DE-17). */
function typeCode(letter: Letter): string {
	if (isCreditNote(letter)) return '381';
	return letter.kind === 'partInvoice' || letter.kind === 'downPayment' ? '326' : '380';
}

/** The XML prevails over the PDF, so it carries every statement and text of the letter. */
function notes(letter: Letter): Element[] {
	const { content } = letter;
	const prose = content.lines.flatMap(({ kind, text, description }) =>
		kind === 'text' || (kind === 'section' && description)
			? present(text, description).join('\n')
			: [],
	);
	return [
		letter.kind !== 'invoice' && letterName(letter),
		content.title,
		...referencesOf(letter),
		content.intro,
		...prose,
		...taxNotesOf(letter),
		kindNoteOf(letter),
		labourNoteOf(letter),
		content.notes,
		content.closing,
		...consumerNotesOf(letter),
		content.terms,
	].map(note);
}

function transaction(letter: Letter): Element {
	const { buyerReference, orderNumber, serviceDate, serviceEnd, issueDate } = letter.content;
	const lines = invoiceLines(letter);
	return {
		'ram:IncludedSupplyChainTradeLineItem': lines.map(lineItem),
		'ram:ApplicableHeaderTradeAgreement': {
			'ram:BuyerReference': buyerReference,
			'ram:SellerTradeParty': sellerParty(letter),
			'ram:BuyerTradeParty': buyerParty(letter),
			'ram:SellerOrderReferencedDocument': { 'ram:IssuerAssignedID': letter.quote?.number },
			'ram:BuyerOrderReferencedDocument': { 'ram:IssuerAssignedID': orderNumber },
		},
		'ram:ApplicableHeaderTradeDelivery': {
			'ram:ShipToTradeParty': shipToParty(letter),
			'ram:ActualDeliverySupplyChainEvent': {
				'ram:OccurrenceDateTime': date(serviceEnd ?? serviceDate ?? issueDate),
			},
		},
		'ram:ApplicableHeaderTradeSettlement': settlement(letter, lines),
	};
}

/** The letter as a Cross Industry Invoice: ZUGFeRD's EN 16931 profile, or XRechnung 3.0. */
export const writeCii = (letter: Letter): string =>
	toXml({
		'rsm:CrossIndustryInvoice': {
			'@xmlns:rsm': `${UNECE}:CrossIndustryInvoice:100`,
			'@xmlns:ram': `${UNECE}:ReusableAggregateBusinessInformationEntity:100`,
			'@xmlns:qdt': `${UNECE}:QualifiedDataType:100`,
			'@xmlns:udt': `${UNECE}:UnqualifiedDataType:100`,
			'rsm:ExchangedDocumentContext': context(letter),
			'rsm:ExchangedDocument': {
				'ram:ID': letter.number,
				'ram:TypeCode': typeCode(letter),
				'ram:IssueDateTime': date(letter.content.issueDate),
				'ram:IncludedNote': notes(letter),
			},
			'rsm:SupplyChainTradeTransaction': transaction(letter),
		},
	});
