import { fromScaled, sum, toDecimal, toScaled } from '@/domain/money';
import { rateAmounts } from '@/domain/sales/blocks';
import type { Letter } from '@/domain/sales/letter';
import { asksForPayment } from '@/domain/sales/letterFacts';
import { accountHolderOf, paymentTermsOf } from '@/templates/letter/payment';
import { present, wordingOf } from '@/templates/letter/wording';

import { allowance, date, type Element } from './elements';
import type { InvoiceLine } from './lines';
import { breakdowns, taxOf } from './vat';

/** 58 is a SEPA transfer; 1 leaves open how a refund is paid. */
function paymentMeans(letter: Letter): Element {
	if (!asksForPayment(letter)) return { 'ram:TypeCode': '1' };
	return {
		'ram:TypeCode': '58',
		'ram:PayeePartyCreditorFinancialAccount': {
			'ram:IBANID': letter.seller.iban,
			'ram:AccountName': accountHolderOf(letter),
		},
		'ram:PayeeSpecifiedCreditorFinancialInstitution': { 'ram:BICID': letter.seller.bic },
	};
}

/** BR-DE-18 fixes the Skonto line to the letter, its closing line break included. */
function paymentTerms(letter: Letter): Element {
	const { skonto, dueDate } = letter.content;
	const isDue = asksForPayment(letter);
	const percent = skonto && fromScaled(toScaled(skonto.percent, 2), 2);
	const skontoLine =
		isDue && skonto && letter.figures.skonto && `#SKONTO#TAGE=${skonto.days}#PROZENT=${percent}#\n`;
	return {
		'ram:Description': present(...paymentTermsOf(letter), skontoLine).join('\n'),
		'ram:DueDateDateTime': isDue && date(dueDate),
	};
}

function summation({ figures }: Letter, lines: InvoiceLine[]): Element {
	const { discounts, due } = figures;
	return {
		'ram:LineTotalAmount': toDecimal(sum(lines.map(({ net }) => net))),
		'ram:AllowanceTotalAmount':
			discounts.length > 0 && toDecimal(sum(discounts.map(({ net }) => net))),
		'ram:TaxBasisTotalAmount': toDecimal(due.net),
		'ram:TaxTotalAmount': { '@currencyID': 'EUR', '#text': toDecimal(due.vat) },
		'ram:GrandTotalAmount': toDecimal(due.gross),
		'ram:DuePayableAmount': toDecimal(due.gross),
	};
}

export function settlement(letter: Letter, lines: InvoiceLine[]): Element {
	const wording = wordingOf(letter);
	const { due, discounts, deductions } = letter.figures;
	const { serviceDate, serviceEnd } = letter.content;
	const rates = due.rates.length ? due.rates : lines.map((line) => rateAmounts(line.taxCase, 0, 0));
	// D16B has room for one earlier invoice; the lines name the others.
	const earlier = letter.corrects ?? deductions[0];
	return {
		'ram:PaymentReference': asksForPayment(letter) && letter.number,
		'ram:InvoiceCurrencyCode': 'EUR',
		'ram:SpecifiedTradeSettlementPaymentMeans': paymentMeans(letter),
		'ram:ApplicableTradeTax': breakdowns(rates, wording),
		'ram:BillingSpecifiedPeriod': serviceEnd && {
			'ram:StartDateTime': date(serviceDate),
			'ram:EndDateTime': date(serviceEnd),
		},
		'ram:SpecifiedTradeAllowanceCharge': discounts.map(({ taxCase, net }) =>
			allowance(toDecimal(net), wording.words.totals.discount, taxOf(taxCase)),
		),
		'ram:SpecifiedTradePaymentTerms': paymentTerms(letter),
		'ram:SpecifiedTradeSettlementHeaderMonetarySummation': summation(letter, lines),
		'ram:InvoiceReferencedDocument': earlier && {
			'ram:IssuerAssignedID': earlier.number,
			'ram:FormattedIssueDateTime': date(earlier.issueDate, 'qdt'),
		},
	};
}
