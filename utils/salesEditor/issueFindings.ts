import { regimeOn, type Regimes } from '@/domain/business/regimes';
import type { BusinessProfile } from '@/domain/business/schemas';
import type { Day } from '@/domain/days';
import { type Finding, findingIf } from '@/domain/findings';
import { checkEInvoice } from '@/domain/sales/einvoiceChecks';
import { checkLetter, checkTaxMode } from '@/domain/sales/issueChecks';
import type { Letter } from '@/domain/sales/letter';
import { taxDayOf } from '@/domain/sales/proposals';

import type { Editor } from './createEditor';

/** What the server would refuse, found before the user is asked to confirm or to write a mail. */
export function issueFindings(
	editor: Editor,
	seller: (BusinessProfile & { regimes: Regimes }) | undefined,
	today: Day,
): Finding[] {
	const { content, figures, findings } = editor.reading.get();
	const buyer = editor.customer.get();
	if (!content) return findings;
	if (!buyer || !seller) return findingIf(!content.customerId, 'customerId', 'required');
	// The server fills these in when it issues the document, so their absence is no fault.
	const buyerReference = content.buyerReference ?? buyer.leitwegId;
	const dated = { ...content, buyerReference, issueDate: content.issueDate ?? today };
	const named = { ...seller, contactName: seller.contactName ?? seller.name };
	const sides = { seller: named, buyer, number: null, quote: null, corrects: null };
	const letter: Letter = { ...sides, kind: editor.kind, content: dated, figures };
	const { smallBusiness } = regimeOn(seller.regimes, taxDayOf(content, today));
	return [
		...checkLetter(letter),
		...(editor.type === 'invoice' ? checkTaxMode(letter, smallBusiness) : []),
		// A credit note goes to the buyer as its invoice named them, which only the server knows.
		...(editor.type === 'invoice' ? checkEInvoice(letter) : []),
	];
}
