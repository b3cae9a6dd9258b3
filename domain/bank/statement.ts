import type { Day } from '@/domain/days';
import type { Cents } from '@/domain/money';

/** One booked line of a statement. Money in is positive. */
export interface Entry {
	bookingDate: Day;
	amount: Cents;
	counterparty: string;
	counterpartyIban: string | null;
	purpose: string;
}

/** What a file says about one account. */
export interface Statement {
	/** An IBAN where there is one, or null if the file names no account. */
	account: string | null;
	/** The layout it was read from. Within one layout a bank always words a booking alike. */
	layout: string;
	entries: Entry[];
	pendingCount: number;
	/** False if the bank's own balances contradict the entries. */
	isBalanced: boolean;
}
