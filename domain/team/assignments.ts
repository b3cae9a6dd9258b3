import { type Finding, findingIf } from '@/domain/findings';

import { minutesOf } from './berlinTime';
import { type AssignmentFields, MAX_ASSIGNMENT_DAYS } from './schemas';

export function checkAssignment(
	fields: Pick<AssignmentFields, 'start' | 'end' | 'lat' | 'lng'>,
): Finding[] {
	const [hasLat, hasLng] = [fields.lat, fields.lng].map((value) => typeof value === 'number');
	const isTooLong = minutesOf(fields) > MAX_ASSIGNMENT_DAYS * 24 * 60;
	return [
		...findingIf(fields.end <= fields.start, 'end', 'endNotAfterStart'),
		...findingIf(isTooLong, 'end', 'assignmentTooLong', { max: MAX_ASSIGNMENT_DAYS }),
		...findingIf(hasLat !== hasLng, hasLat ? 'lng' : 'lat', 'required'),
	];
}

type Booking = Pick<AssignmentFields, 'title' | 'start' | 'end' | 'memberIds' | 'status'> & {
	id?: string;
};

/** The other assignments that need one of the same people at the same time. */
export function clashesOf(
	booking: Omit<Booking, 'title'>,
	others: Booking[],
	names: Map<string, string>,
) {
	if (booking.status === 'cancelled') return [];
	return others
		.filter((other) => other.start < booking.end && other.end > booking.start)
		.filter((other) => other.id !== booking.id && other.status !== 'cancelled')
		.flatMap(({ title, start, end, memberIds }) =>
			memberIds
				.filter((memberId) => booking.memberIds.includes(memberId))
				.map((memberId) => ({ memberId, name: names.get(memberId) ?? '', title, start, end })),
		);
}
