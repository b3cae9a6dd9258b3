import type { BusinessProfile } from '@/domain/business/schemas';
import type { DocumentKind } from '@/domain/documents/schemas';
import type { Day } from '@/domain/days';
import type { PurchaseMode } from '@/domain/expenses/schemas';
import type { Cents } from '@/domain/money';

/** Where the figures came from, the most trusted first. */
export type ReadingSource = 'eInvoice' | 'tillCode' | 'textLayer' | 'ocr';

export type LetterType =
	| 'invoice'
	| 'creditNote'
	| 'receipt'
	| 'reminder'
	| 'taxNotice'
	| 'feeNotice'
	| 'fine'
	| 'courtOrder'
	| 'enforcement'
	| 'audit'
	| 'termination'
	| 'decision'
	| 'letter';

/** What a letter asks for, or allows. */
export type Demand = 'pay' | 'refund' | 'submit' | 'appear' | 'object';

export interface Deadline {
	date: Day;
	/** The sentence that it came from, as printed. */
	text: string;
	purpose: Exclude<Demand, 'refund'> | 'discount' | 'other';
	/** Counted from a period such as "within one month"; the letter does not print this date. */
	isEstimate: boolean;
}

export interface RateShare {
	vatRate: number;
	gross: Cents;
	vat: Cents;
}

/** What is shown of an XML invoice, which has no page. Decimals are as the file has them. */
export interface InvoiceView {
	isCredit: boolean;
	number: string | null;
	date: Day | null;
	currency: string;
	seller: string | null;
	sellerAddress: string;
	buyer: string | null;
	buyerAddress: string;
	notes: string[];
	lines: { text: string; qty: string | null; unit: string | null; net: string | null }[];
	net: string | null;
	taxes: { rate: number; vat: string | null }[];
	gross: string | null;
	payable: string | null;
	terms: string | null;
	iban: string | null;
}

/** What a file says. A value that is not certain is null. A credit note's amounts are negative. */
export interface Reading {
	source: ReadingSource;
	kind: DocumentKind;
	letterType: LetterType;
	supplier: string | null;
	vatId: string | null;
	docDate: Day | null;
	number: string | null;
	currency: string;
	gross: Cents | null;
	vat: Cents | null;
	/** Empty unless they add up to `gross`. */
	shares: RateShare[];
	/** What is left to pay, where that is not `gross`. */
	payable: Cents | null;
	taxMode: PurchaseMode | null;
	paidVia: 'bank' | 'cash' | null;
	/** Till serial and transaction number: the same on every photo of one receipt. */
	tillId: string | null;
	demands: Demand[];
	deadlines: Deadline[];
	invoice: InvoiceView | null;
	/** False for a bare XML file. */
	hasPage: boolean;
	text: string;
}

/** What the reader knows besides the file. */
export interface ReadingContext {
	today: Day;
	/** The business itself, which is the recipient and never the supplier. */
	ownName: string;
	ownVatId: string | null;
	state: BusinessProfile['state'];
}
