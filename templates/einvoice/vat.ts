import { sum, toDecimal } from '@/domain/money';
import type { RateAmounts } from '@/domain/sales/blocks';
import { rateOfSale, type SaleCase } from '@/domain/sales/taxCases';
import { present, type Wording } from '@/templates/letter/wording';

import type { Element } from './elements';

/** The VAT category (UNTDID 5305) and exemption reason code of each way of taxing a sale. */
const CATEGORIES: Record<SaleCase, { code: string; reasonCode?: string }> = {
	vat19: { code: 'S' },
	vat7: { code: 'S' },
	photovoltaic: { code: 'Z' },
	exempt: { code: 'E' },
	smallBusiness: { code: 'E' },
	reverseCharge: { code: 'AE', reasonCode: 'VATEX-EU-AE' },
	euService: { code: 'AE', reasonCode: 'VATEX-EU-AE' },
	euGoods: { code: 'K', reasonCode: 'VATEX-EU-IC' },
	export: { code: 'G', reasonCode: 'VATEX-EU-G' },
	nonEuService: { code: 'O', reasonCode: 'VATEX-EU-O' },
};

/** The tax of a line or discount. What is not taxable here has no rate (BR-O-05). */
export const taxOf = (taxCase: SaleCase): Element => ({
	'ram:TypeCode': 'VAT',
	'ram:CategoryCode': CATEGORIES[taxCase].code,
	'ram:RateApplicablePercent': taxCase !== 'nonEuService' && String(rateOfSale(taxCase)),
});

const groupOf = ({ taxCase, vatRate }: RateAmounts) => `${CATEGORIES[taxCase].code}${vatRate}`;

/** One breakdown per category and rate, with the VAT as stored. */
export function breakdowns(rates: RateAmounts[], { words }: Wording): Element[] {
	return rates.flatMap((rate) => {
		const group = rates.filter((other) => groupOf(other) === groupOf(rate));
		if (group[0] !== rate) return [];
		const { code, reasonCode } = CATEGORIES[rate.taxCase];
		const reasons = present(...group.map(({ taxCase }) => words.taxNotes[taxCase]));
		return {
			'ram:CalculatedAmount': toDecimal(sum(group.map(({ vat }) => vat))),
			'ram:TypeCode': 'VAT',
			// BR-Z-10: a zero rate is no exemption, so its note goes into the document's notes alone.
			'ram:ExemptionReason': code !== 'Z' && reasons.join('; '),
			'ram:BasisAmount': toDecimal(sum(group.map(({ net }) => net))),
			'ram:CategoryCode': code,
			'ram:ExemptionReasonCode': reasonCode,
			'ram:RateApplicablePercent': String(rate.vatRate),
		};
	});
}
