import type { BusinessProfile } from '@/domain/business/schemas';
import type { CustomerFields } from '@/domain/customers/schemas';
import type { Day } from '@/domain/days';

import type { Content } from './content';
import type { Figures } from './figures';

/** What a document is called on paper, which also decides its e-invoice type code. */
export type LetterKind =
	| 'quote'
	| 'confirmation'
	| 'invoice'
	| 'partInvoice'
	| 'downPayment'
	| 'finalInvoice'
	| 'cancellation'
	| 'correction';

export interface DocReference {
	number: string;
	issueDate: Day;
}

/**
 * A document with everything it prints, frozen when it is issued. PDF, ZUGFeRD, XRechnung and the
 * customer's page all show one of these. A credit note's figures are positive.
 */
export interface Letter {
	kind: LetterKind;
	/** Null in the preview of a draft. A quote's revision is part of it: `AN2027-4.2`. */
	number: string | null;
	seller: BusinessProfile;
	/** Its `language` is the letter's. */
	buyer: Omit<CustomerFields, 'notes' | 'archived'>;
	/** The dates that apply to the kind are filled in. */
	content: Content & { issueDate: Day };
	figures: Figures;
	/** The quote that was accepted or is billed. */
	quote: DocReference | null;
	/** The invoice that is corrected, cancelled or replaced. */
	corrects: DocReference | null;
}
