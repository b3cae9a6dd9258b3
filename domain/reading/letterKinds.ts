import type { DocumentKind } from '@/domain/documents/schemas';
import type { PurchaseMode } from '@/domain/expenses/schemas';
import { EU_COUNTRIES } from '@/domain/identifiers';

import { plain } from './printed';
import type { Demand, LetterType } from './reading';

/** The gravest first: a reminder also names the invoice that it is about. */
const TITLES: [LetterType, RegExp][] = [
	[
		'enforcement',
		/vollstreckungs(bescheid|ankuendigung)|pfaendung|ankuendigung der \w*vollstreckung/,
	],
	['courtOrder', /mahnbescheid/],
	['reminder', /mahnung\b|zahlungserinnerung|payment reminder/],
	['fine', /bussgeldbescheid|verwarnung|ordnungswidrigkeit/],
	['audit', /pruefungsanordnung|(betriebs|aussen|sonder)pruefung/],
	['taxNotice', /steuer\w*bescheid|vorauszahlungsbescheid|bescheid (fuer \d+ )?ueber .*steuer/],
	['feeNotice', /(gebuehren|beitrags|kosten)bescheid/],
	['termination', /kuendigung\b/],
	['decision', /bescheid\b/],
	['creditNote', /^\W*(gutschrift|storno-?rechnung|rechnungskorrektur|credit note)\b/],
	['receipt', /kassen(bon|beleg|zettel)|kundenbeleg|^\W*quittung/],
	['invoice', /^\W*\w*(rechnung\b|rechnungs-?(nr|nummer))|invoice/],
];

/** A title is short and is no sentence; a word in the running text is only a threat or a mention. */
const isTitle = (line: string) => line.length < 90 && /^[\p{Lu}\d]/u.test(line) && !isProse(line);
const isProse = (line: string) =>
	/[.,]$/.test(line) || /\b(wir|sie|wird|werden|ist|kann|bitte|bei|gegen)\b/.test(plain(line));

export function findLetterType(lines: string[], isPaid: boolean): LetterType {
	const salutation = lines.findIndex((line) => /^(sehr geehrte|guten tag|dear )/i.test(line));
	const head = lines.slice(0, salutation < 0 ? 40 : salutation);
	const titles = head.filter(isTitle).map(plain);
	const type = TITLES.find(([, title]) => titles.some((line) => title.test(line)))?.[0];
	if (isPaid && salutation < 0 && type !== 'invoice' && type !== 'creditNote') return 'receipt';
	if (type) return type;
	if (lines.some((line) => /^rechtsbehelfsbelehrung/i.test(line))) return 'decision';
	const isTillPrint = salutation < 0 && lines.some((line) => /summe|zu zahlen|total/i.test(line));
	return isTillPrint ? 'receipt' : 'letter';
}

export function kindOf(type: LetterType): DocumentKind {
	if (type === 'invoice' || type === 'creditNote') return 'incoming_invoice';
	return type === 'receipt' ? 'receipt' : 'letter';
}

export const DEMAND_WORDS: Record<Demand, RegExp> = {
	object: /einspruch|widerspruch|\bklage\b|beschwerde|rechtsbehelf/,
	refund: /wird (ihnen )?erstattet|erstattungsbetrag|guthaben (von|in hoehe|wird)|erstatten wir/,
	pay: /\b(be|zu )?zahlen\b|zahlbar|zahlung|ueberweis|faellig|begleich|entricht|\bdue\b|\bpay/,
	submit:
		/reichen sie|einzureichen|vorzulegen|legen sie|(ueber|zu)?senden sie|(ueber|zurueck)zu?senden|abzugeben|geben sie|stellungnahme|teilen sie|mitzuteilen|uebermitteln|aeussern|antwort/,
	appear: /\btermin\b|erscheinen|ladung\b|pruefung (beginnt|findet)/,
};

const SELF_ASSESSED = /reverse.charge|steuerschuldnerschaft des leistungsempf|§ ?13 ?b/;

/** The rule under which the buyer owes the VAT follows from the seller's country. */
export function selfAssessedMode(sellerCountry: string | null | undefined): PurchaseMode | null {
	if (!sellerCountry) return null;
	if (sellerCountry === 'DE') return 'reverseCharge';
	// Greek VAT IDs begin with EL.
	return [...EU_COUNTRIES, 'EL'].includes(sellerCountry) ? 'euService' : 'nonEuService';
}

export const saysBuyerOwesVat = (text: string): boolean => SELF_ASSESSED.test(plain(text));

export const saysSmallBusiness = (text: string): boolean =>
	/kleinunternehmer|§ ?19 (abs\. ?1 )?ustg/.test(plain(text));
