import { addDays, type Day } from '@/domain/days';
import type { Cents } from '@/domain/money';

// prettier-ignore
export const STATUSES = [
	'draft', 'finalised', 'sent',
	// Quotes. A newer revision leaves one `replaced`.
	'accepted', 'declined', 'withdrawn', 'expired', 'converted', 'replaced',
	// Invoices. A final invoice leaves a down payment that was not paid in full `closed`.
	'partiallyPaid', 'paid', 'overdue', 'cancelled', 'closed',
] as const;
export type Status = (typeof STATUSES)[number];

/** The other two follow from the day, so they are never stored. */
export type StoredStatus = Exclude<Status, 'expired' | 'overdue'>;

/** A quote in one of these waits for its answer. */
export const UNANSWERED: StoredStatus[] = ['finalised', 'sent'];

export const expiringUntil = (today: Day): Day => addDays(today, 7);

interface Dated {
	status: StoredStatus;
	dueDate: Day | null;
	validUntil: Day | null;
	openTotal: Cents;
	retentionTotal: Cents;
	retentionRelease: Day | null;
}

/** What is open after the due date, less a security that is not yet released. */
export function overdueAmount(doc: Dated, today: Day): Cents {
	if (!doc.dueDate || doc.dueDate >= today) return 0;
	const isHeld = doc.retentionRelease !== null && doc.retentionRelease >= today;
	return Math.max(0, doc.openTotal - (isHeld ? doc.retentionTotal : 0));
}

const endsBefore = ({ status, validUntil }: Dated, day: Day) =>
	UNANSWERED.includes(status) && validUntil !== null && validUntil < day;

export function statusOn(doc: Dated, today: Day): Status {
	if (endsBefore(doc, today)) return 'expired';
	return overdueAmount(doc, today) > 0 ? 'overdue' : doc.status;
}

export const isExpiringSoon = (doc: Dated, today: Day): boolean =>
	!endsBefore(doc, today) && endsBefore(doc, expiringUntil(today));
