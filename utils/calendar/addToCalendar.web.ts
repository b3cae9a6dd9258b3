import { downloadFile } from '@/utils/api/files';
import type { Assignment } from '@/utils/api/team';

/** A page cannot reach the calendar, so it hands over a file that any calendar opens. */
export const addToCalendar = ({ id }: Assignment): Promise<void> =>
	downloadFile(`/assignments/${id}/ics`);
