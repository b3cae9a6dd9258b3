import type { DefaultValues } from 'react-hook-form';

import type { Day } from '@/domain/days';
import { type BookingFormValues, signedIf } from '@/domain/expenses/bookingForm';
import type { DocumentDetail } from '@/utils/api/documents';

type Start = DefaultValues<BookingFormValues>;

export const blankValues = (today: Day): Start => ({
	supplier: '',
	docDate: today,
	amounts: [{ vatRate: 19, gross: '' }],
	taxMode: 'standard',
	isCredit: false,
	paidVia: 'bank',
});

function amountsToReview({ proposal, gross, currency }: DocumentDetail, isCredit: boolean) {
	// A total without its rates leaves the rate to be chosen.
	const total = gross ? [{ vatRate: undefined, gross }] : [];
	const read = signedIf<{ vatRate?: 19 | 7 | 0; gross: string }>(
		isCredit,
		proposal?.amounts.length ? proposal.amounts : total,
	);
	if (read.length === 0) return [{ vatRate: 19 as const, gross: '' }];
	return currency === 'EUR' ? read : read.map(({ vatRate }) => ({ vatRate, gross: '' }));
}

function valuesToReview(document: DocumentDetail, isCredit: boolean): Start {
	const { proposal, supplier, docDate, number, kind } = document;
	return {
		...{ number, isCredit, vatId: proposal?.vatId, dueDate: proposal?.dueDate },
		supplier: supplier ?? '',
		docDate: docDate ?? '',
		category: proposal?.category ?? undefined,
		amounts: amountsToReview(document, isCredit),
		taxMode: proposal?.taxMode ?? 'standard',
		paidVia: proposal?.paidVia ?? (kind === 'receipt' ? 'bank' : 'open'),
	};
}

/** The booking as it stands, or else what was read. */
export function startValues(document: DocumentDetail): Start {
	const { booking, gross, payments } = document;
	const isCredit = Number(gross) < 0;
	if (!booking) return valuesToReview(document, isCredit);
	const paid = payments.find(({ isWithBooking }) => isWithBooking);
	return {
		...booking,
		isCredit,
		amounts: signedIf(isCredit, booking.amounts),
		paidVia: paid?.via ?? 'open',
		paidDate: paid?.date === booking.docDate ? null : paid?.date,
	};
}
