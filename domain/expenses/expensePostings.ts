import { type Day, later } from '@/domain/days';
import type { Effect, MoneyRole, Posting } from '@/domain/ledger/postings';
import { type Cents, fractionOf, negate, split, sum } from '@/domain/money';

import { type CostRow, costRows, isSelfAssessed, totalOf } from './costRows';
import type { Booking, PaidVia } from './schemas';

export interface ExpensePayment {
	date: Day;
	/** Negative where the supplier refunds a credit note. */
	amount: Cents;
	via: PaidVia;
}

export interface Expense {
	documentId: string;
	booking: Booking;
	/** The supplier's number, or else one of our own. */
	reference: string;
	supplierId: string;
	/** Under § 19 UStG on the day of the supplier's invoice. */
	isSmallBusiness: boolean;
	/** Paid in full on the spot, so that no creditor is needed. */
	isDirect: boolean;
	/** In the order in which they were recorded. */
	payments: ExpensePayment[];
}

const MONEY: Record<PaidVia, MoneyRole> = { bank: 'bank', cash: 'cash', private: 'privateDeposit' };

const MEAL_TEXTS: Partial<Record<CostRow['role'], string>> = {
	entertainment: 'Bewirtung 70 %',
	entertainmentNotDeductible: 'Bewirtung 30 %',
};

/** Input VAT needs the invoice in hand (§ 15 UStG); VAT that the buyer owes does not wait for it. */
const taxDateOf = ({ docDate, receivedDate, taxMode }: Booking): Day =>
	isSelfAssessed(taxMode) ? docDate : later(docDate, receivedDate ?? docDate);

const sourceOf = ({ documentId, reference, supplierId, isDirect }: Expense) => ({
	documentId,
	reference,
	salesDocId: null,
	partnerId: isDirect ? null : supplierId,
});

function costPosting(expense: Expense, { billed, ...effect }: CostRow): Posting {
	const { booking } = expense;
	const paid = expense.isDirect ? expense.payments[0] : undefined;
	const taxDate = taxDateOf(booking);
	const prefix = MEAL_TEXTS[effect.role] ?? (totalOf(booking.amounts) < 0 ? 'Gutschrift' : null);
	const isFromEu = booking.taxMode === 'euGoods' || booking.taxMode === 'euService';
	return {
		...sourceOf(expense),
		kind: 'expense',
		bookingDate: booking.docDate,
		taxDate,
		amount: negate(billed),
		account: paid ? MONEY[paid.via] : 'creditor',
		contra: effect.role,
		taxCase: effect.taxCase,
		text: [prefix, booking.supplier, booking.description].filter(Boolean).join(', '),
		dueDate: (!paid && booking.dueDate) || null,
		vatId: (isFromEu && booking.vatId) || null,
		effects: [{ ...effect, taxDate, cashDate: paid?.date ?? null }],
	};
}

/** Shares a payment over what is still open of each row, so the last one clears every cent. */
function settle(open: CostRow[], { amount, date }: ExpensePayment) {
	const shares = split(
		amount,
		open.map(({ billed }) => billed),
	);
	return open.map((row, index) => {
		const share = shares[index] ?? 0;
		const net = row.billed === 0 ? share : fractionOf(row.net, share, row.billed);
		const { role, taxCase } = row;
		const effect: Effect = { role, taxCase, net, vat: share - net, taxDate: null, cashDate: date };
		return { effect, rest: { ...row, billed: row.billed - share, net: row.net - net } };
	});
}

function paymentPostings(expense: Expense, rows: CostRow[]): Posting[] {
	let open = rows;
	return expense.payments.map((payment) => {
		const settled = settle(open, payment);
		open = settled.map(({ rest }) => rest);
		return {
			...sourceOf(expense),
			kind: 'expensePayment',
			bookingDate: payment.date,
			taxDate: payment.date,
			amount: negate(payment.amount),
			account: MONEY[payment.via],
			contra: 'creditor',
			taxCase: null,
			text: `${payment.amount < 0 ? 'Erstattung' : 'Zahlung'} ${expense.booking.supplier}`,
			effects: settled.map(({ effect }) => effect).filter(({ net, vat }) => net || vat),
		};
	});
}

export const paidTotalOf = (payments: readonly ExpensePayment[]): Cents =>
	sum(payments.map(({ amount }) => amount));

/** All that the journal must hold for an expense, and for each of its payments in their order. */
export function expensePostings(expense: Expense): { costs: Posting[]; payments: Posting[] } {
	const rows = costRows(expense.booking, expense.isSmallBusiness);
	const costs = rows.map((row) => costPosting(expense, row));
	return { costs, payments: expense.isDirect ? [] : paymentPostings(expense, rows) };
}
