import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoCalendarEvent, getCalendars, requestCalendarPermissions } from 'expo-calendar';

import { TIME_ZONE } from '@/domain/days';
import type { Assignment } from '@/utils/api/team';
import { explainDenied } from '@/utils/explainDenied';
import { i18n } from '@/utils/i18n';
import { notify } from '@/utils/notices';

const eventOf = ({ title, start, end, siteAddress, customerName, notes }: Assignment) => ({
	title,
	startDate: new Date(start),
	endDate: new Date(end),
	timeZone: TIME_ZONE,
	location: siteAddress ?? '',
	notes: [customerName, notes].filter(Boolean).join('\n'),
});

async function writableCalendar() {
	const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
	return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

/** Adding an assignment again updates its event, unless the user has deleted that. */
export async function addToCalendar(assignment: Assignment): Promise<void> {
	if (!(await requestCalendarPermissions()).granted) return explainDenied('calendar');
	const key = `calendarEvent:${assignment.id}`;
	const eventId = await AsyncStorage.getItem(key);
	const known = eventId && (await ExpoCalendarEvent.get(eventId).catch(() => null));
	if (known) {
		await known.update(eventOf(assignment));
	} else {
		const calendar = await writableCalendar();
		if (!calendar) return notify(i18n.t('team:schedule.noCalendar'), { tone: 'danger' });
		await AsyncStorage.setItem(key, (await calendar.createEvent(eventOf(assignment))).id);
	}
	notify(i18n.t('team:schedule.inCalendar'));
}
