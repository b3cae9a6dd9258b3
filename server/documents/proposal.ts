import type { RateAmount } from '@/domain/expenses/schemas';
import { toDecimal } from '@/domain/money';
import type { Reading } from '@/domain/reading/reading';
import { supplierNamed } from '@/server/expenses/suppliers';
import type { Scope } from '@/server/records/scope';

import type { Document } from './documents';

/** Foreign VAT is no input VAT in Germany, so any other rate is part of the cost. */
const amountsOf = ({ shares }: Reading): RateAmount[] =>
	shares
		.filter(({ gross }) => gross !== 0)
		.map(({ vatRate, gross }) => ({
			vatRate: vatRate === 19 || vatRate === 7 ? vatRate : 0,
			gross: toDecimal(gross),
		}));

/** What was read, as a start for the booking. Amounts are in the document's currency. */
export function proposalOf(scope: Scope, document: Document, reading: Reading) {
	const supplier = document.supplier ? supplierNamed(scope, document.supplier) : undefined;
	const due = reading.deadlines.findLast(
		({ purpose, isEstimate }) => purpose === 'pay' && !isEstimate,
	);
	return {
		source: reading.source,
		category: supplier?.lastCategory ?? null,
		amounts: amountsOf(reading),
		taxMode: reading.taxMode ?? 'standard',
		vatId: reading.vatId,
		dueDate: due?.date ?? null,
		paidVia: reading.paidVia,
	};
}
