import ical, { ICalEventStatus } from 'ical-generator';

import { dayAt } from '@/domain/team/berlinTime';
import type { Download } from '@/server/http/download';
import type { Scope } from '@/server/records/scope';

import type { AssignmentView } from './assignments';

/** With the same id and a higher sequence, a calendar updates the event that it already has. */
export function calendarFile({ now }: Scope, assignment: AssignmentView): Download {
	const calendar = ical({ prodId: { company: 'Freelancer Office', product: 'Schedule' } });
	calendar.createEvent({
		id: assignment.id,
		sequence: assignment.version - 1,
		stamp: new Date(now),
		start: new Date(assignment.start),
		end: new Date(assignment.end),
		summary: assignment.title,
		location: assignment.siteAddress,
		description: [assignment.customerName, assignment.notes].filter(Boolean).join('\n') || null,
		status: ICalEventStatus[assignment.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'],
	});
	return {
		name: `${dayAt(assignment.start)}.ics`,
		contentType: 'text/calendar; charset=utf-8',
		bytes: Buffer.from(`${calendar.toString()}\r\n`),
	};
}
