import type { Day } from '@/domain/days';
import { type Cents, negate } from '@/domain/money';
import type { SaleCase } from '@/domain/sales/taxCases';

import type { CostRole, PurchaseCase } from './purchases';

export type TaxCase = SaleCase | PurchaseCase;

/** Where money comes from or goes to. `offset` moves it between two invoices. */
export type MoneyRole = 'bank' | 'cash' | 'privateDeposit' | 'taxWithheld' | 'offset';

/** What an account is for. Its number follows from chart and tax case when it is exported. */
export type AccountRole =
	| MoneyRole
	| CostRole
	| 'debtor'
	| 'creditor'
	| 'revenue'
	| 'skontoGranted'
	| 'badDebt'
	| 'downPaymentRequested'
	| 'downPaymentReceived'
	| 'transit'
	| 'privateWithdrawal'
	| 'vatPrepayment';

export type PostingKind =
	| 'invoice'
	| 'credit'
	| 'payment'
	| 'refund'
	| 'skonto'
	| 'writeOff'
	| 'taxWithheld'
	| 'offset'
	| 'downPaymentRequest'
	| 'downPaymentReceipt'
	| 'downPaymentRelease'
	| 'downPaymentClosing'
	| 'expense'
	| 'expensePayment'
	| 'movement';

/**
 * What a posting means for the returns. The VAT return sums effects by `taxDate`, the profit
 * statement by `cashDate`. Positive amounts are income for `revenue` and `privateDeposit`, and
 * money spent for every other role. Where the buyer owes the VAT, `vat` is that VAT and no money.
 */
export interface Effect {
	role: AccountRole;
	taxCase: TaxCase | null;
	net: Cents;
	vat: Cents;
	taxDate: Day | null;
	cashDate: Day | null;
}

/**
 * One row of the journal, gross as DATEV takes it. A posting that moves money for a debtor or
 * creditor has the money role as `account`, and effects with a `cashDate` that add up to it.
 */
export interface Posting {
	kind: PostingKind;
	bookingDate: Day;
	/** The day whose VAT period the row belongs to; the booking date unless the law says otherwise. */
	taxDate: Day;
	/** Positive debits `account` and credits `contra`; negative does the opposite. */
	amount: Cents;
	account: AccountRole;
	contra: AccountRole;
	taxCase: TaxCase | null;
	/** The customer or supplier. */
	partnerId: string | null;
	/** The open-item key: an invoice and all that settles it carry the same one. */
	reference: string;
	/** German, for the tax adviser. */
	text: string;
	/** The sales document, or else the uploaded document, that the row leads to. */
	salesDocId: string | null;
	documentId: string | null;
	dueDate?: Day | null;
	serviceDate?: Day | null;
	/** The partner's VAT ID, on EU supplies and services. */
	vatId?: string | null;
	effects: Effect[];
}

/** The posting that undoes `posting`: on its own dates if it was a mistake, else on `day`. */
export function opposite<Row extends Posting>(posting: Row, day?: Day): Row {
	return {
		...posting,
		amount: negate(posting.amount),
		bookingDate: day ?? posting.bookingDate,
		taxDate: day ?? posting.taxDate,
		effects: posting.effects.map((effect) => ({
			...effect,
			net: negate(effect.net),
			vat: negate(effect.vat),
			taxDate: effect.taxDate && (day ?? effect.taxDate),
			cashDate: effect.cashDate && (day ?? effect.cashDate),
		})),
	};
}
