import { type Day, monthOf } from '@/domain/days';
import type { AccountRole, Posting, TaxCase } from '@/domain/ledger/postings';
import type { Cents } from '@/domain/money';

import type { LedgerAccount, Target } from './accounts';
import { euVatId } from './masterData';
import { isPerson, type Move, movesOf, type RowStyle } from './moves';
import { voucherNumber } from './text';

/** A posting as the export reads it. Its effects are loaded only for "payments only". */
export interface Entry extends Posting {
	id: number;
	/** Of its document in the package. */
	guid: string | null;
	/** For the reversal of an exported posting: that export, and the original's booking date. */
	reversedIn: string | null;
	originalDate: Day | null;
}

export interface Row {
	entry: Entry;
	year: number;
	/** Positive debits `account`. */
	amount: Cents;
	account: LedgerAccount;
	contra: LedgerAccount;
	key: string;
	reverseChargeCode: number | null;
	voucherNo: string;
	vatId: string | undefined;
	/** Set where the row's VAT belongs to another month than its booking date. */
	taxPeriod: Day | null;
	dueDate: Day | null;
	isGeneralReversal: boolean;
}

/** How one entry is to be written. */
export interface Treatment extends RowStyle {
	year: number;
	target: (role: AccountRole, taxCase: TaxCase | null, partnerId: string | null) => Target;
	vatIdOf: (partnerId: string | null) => string | null | undefined;
}

function vatIdOf(entry: Entry, { taxCase }: Move, treatment: Treatment) {
	const isEuSale = taxCase === 'euService' || taxCase === 'euGoods';
	return euVatId(entry.vatId ?? (isEuSale ? treatment.vatIdOf(entry.partnerId) : null));
}

function rowOf(entry: Entry, move: Move, treatment: Treatment): Row {
	const account = treatment.target(move.account, move.taxCase, entry.partnerId);
	const contra = treatment.target(move.contra, move.taxCase, entry.partnerId);
	const taxed = contra.isNeutral ? account : contra;
	const hasTax = !taxed.isNeutral && move.taxCase !== null && move.taxCase !== 'noInput';
	const isShifted = hasTax && monthOf(entry.taxDate) !== monthOf(entry.bookingDate);
	return {
		entry,
		year: treatment.year,
		amount: move.amount,
		account,
		contra,
		key: taxed.key,
		reverseChargeCode: taxed.reverseChargeCode,
		voucherNo: voucherNumber(entry.reference),
		vatId: hasTax ? vatIdOf(entry, move, treatment) : undefined,
		taxPeriod: isShifted ? entry.taxDate : null,
		dueDate: isPerson(move.account) ? (entry.dueDate ?? null) : null,
		isGeneralReversal: entry.reversedIn !== null,
	};
}

export const rowsOf = (entry: Entry, treatment: Treatment): Row[] =>
	movesOf(entry, treatment).map((move) => rowOf(entry, move, treatment));

/** What makes postings one open item. */
export const itemKey = ({ partnerId, reference }: Pick<Posting, 'partnerId' | 'reference'>) =>
	`${partnerId} ${reference}`;
