import type { Message, Segment } from 'lib-fints';

import type { Statement } from '@/domain/bank/statement';
import { addDays, type Day, daysBetween } from '@/domain/days';
import type { Conversation } from '@/server/bank/connector';
import { readCamt } from '@/server/bank/statements/camt';
import { readMt940 } from '@/server/bank/statements/mt940';

import { approve } from './approval';
import type { BankClient } from './client';
import { bankFailure, FIRST_ERROR, refusalBy } from './failure';

const MORE_PAGES = 3040;

type Booked = Segment & { bookedTransactions?: string | string[] };

const bookedIn = (messages: Message[], segmentId: string): string[] =>
	messages
		.flatMap((message) => message.findAllSegments<Booked>(segmentId))
		.flatMap(({ bookedTransactions }) => bookedTransactions ?? [])
		.filter((text) => text.trim());

/**
 * The library answers "no bookings" for a statement that it cannot parse. So its result is not used:
 * the bank's own text goes through the readers for files, which refuse what they cannot read.
 */
function readBooked(messages: Message[]): Statement[] {
	const camt = bookedIn(messages, 'HICAZ').map((raw) =>
		/^[^>]*ISO-8859/i.test(raw) ? raw : Buffer.from(raw, 'latin1').toString('utf8'),
	);
	const mt940 = bookedIn(messages, 'HIKAZ').join('');
	try {
		return [...camt.flatMap(readCamt), ...(mt940 ? readMt940(mt940) : [])];
	} catch {
		throw bankFailure('bankUnreadable');
	}
}

/** Each page but the last announces another; the library drops those that follow a TAN. */
function isComplete(messages: Message[]): boolean {
	const lastPage = messages.findLast(
		(message) =>
			message.hasReturnCode(MORE_PAGES) ||
			message.findSegment('HICAZ') ||
			message.findSegment('HIKAZ'),
	);
	return !lastPage?.hasReturnCode(MORE_PAGES);
}

export interface Bookings {
	statements: Statement[];
	wasApproved: boolean;
}

/** All bookings of the days from `from` to `to`, in shorter ranges if pages went missing. */
export async function* fetchBookings(
	client: BankClient,
	accountNumber: string,
	from: Day,
	to: Day,
): Conversation<Bookings> {
	const { fints, received } = client;
	// The library writes a date as its UTC day, which is how `Date` reads a bare day.
	const first = await fints.getAccountStatements(accountNumber, new Date(from), new Date(to));
	const wasApproved = yield* approve(fints, first, (reference, tan) =>
		fints.getAccountStatementsWithTan(reference, tan),
	);
	if (isComplete(received)) return { statements: readBooked(received), wasApproved };

	const refusal = received.find((message) => message.getHighestReturnCode() >= FIRST_ERROR);
	if (refusal) throw refusalBy(refusal.getBankAnswers());
	if (from === to) throw bankFailure('bankUnreadable');
	const middle = addDays(from, Math.floor(daysBetween(from, to) / 2));
	const early = yield* fetchBookings(client, accountNumber, from, middle);
	const late = yield* fetchBookings(client, accountNumber, addDays(middle, 1), to);
	return { statements: [...early.statements, ...late.statements], wasApproved };
}
