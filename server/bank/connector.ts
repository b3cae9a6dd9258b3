import type { BankQuestion } from '@/domain/bank/schemas';
import type { Statement } from '@/domain/bank/statement';
import type { Day } from '@/domain/days';

/** A talk with the bank: it yields each question for the person and resumes with the answer. */
export type Conversation<Result> = AsyncGenerator<BankQuestion, Result, string>;

/** What is kept of a login. The PIN is no part of it. */
export interface BankAccess {
	url: string;
	bankCode: string;
	userId: string;
	/** What the connector wants back next time, as JSON. */
	memory?: string;
}

export interface FetchRequest {
	access: BankAccess;
	pin: string;
	/** The bank's number of the account; without one the person chooses. */
	providerAccountId?: string;
	/** The first day wanted, which depends on what is known of the account. */
	from(iban: string): Day;
	to: Day;
}

export interface Fetched {
	access: BankAccess;
	providerAccountId: string;
	iban: string;
	bankName: string;
	statements: Statement[];
	/** The person confirmed with a TAN or in the bank's app. */
	wasApproved: boolean;
}

/** Fetches one account's bookings, either all of them or none. */
export interface BankConnector {
	fetch(request: FetchRequest): Conversation<Fetched>;
}
