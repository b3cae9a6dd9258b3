import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { renderScreen } from '@/__tests__/app/support';
import { NotificationsCard } from '@/components/Notifications/NotificationsCard';
import { pushChannel } from '@/utils/push/pushChannel';

jest.mock('expo-notifications', () => {
	let granted = false;
	return {
		SchedulableTriggerInputTypes: { DATE: 'date' },
		setNotificationHandler: jest.fn(),
		getPermissionsAsync: async () => ({ granted, canAskAgain: true }),
		requestPermissionsAsync: async () => ({ granted: (granted = true) }),
		cancelAllScheduledNotificationsAsync: jest.fn(),
		scheduleNotificationAsync: jest.fn(),
		clearLastNotificationResponse: jest.fn(),
		getLastNotificationResponse: () => ({
			notification: { request: { content: { data: { link: '/bank' } } } },
		}),
		addNotificationResponseReceivedListener: () => ({ remove() {} }),
	};
});

const at = '2027-03-13T07:00:00.000Z';
const NOTICES = {
	due: [
		{ key: 'a', topic: 'assignment', day: '2027-03-02', subject: 'Flur', link: '/schedule/a1' },
	],
	upcoming: [
		{ key: 'c', topic: 'consent', at, day: '2027-03-20', subject: '…2051', link: '/bank' },
	],
};

it('registers the device, shows what is due and schedules the bank consent', async () => {
	const routes = { 'POST /devices': { muted: [] }, 'POST /devices/notices': NOTICES };
	const calls = await renderScreen(<NotificationsCard />, { routes });
	fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
	const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
	await waitFor(() => expect(schedule).toHaveBeenCalledTimes(2));
	expect(schedule.mock.calls.flat()).toMatchObject([
		{
			content: { title: expect.stringContaining('ends on 20/03/2027') },
			trigger: { type: 'date', date: new Date(at) },
		},
		{ content: { body: 'Flur', data: { link: '/schedule/a1' } }, trigger: null },
	]);
	expect(calls.find(({ route }) => route === 'POST /devices').body).toEqual({
		token: await pushChannel.register(),
		platform: 'android',
	});
	fireEvent.press(await screen.findByRole('switch', { name: 'Overdue invoices' }));
	await waitFor(() => expect(calls.map(({ body }) => body?.muted)).toContainEqual(['overdue']));
});

it('opens the notification that started the app', () => {
	const handler = jest.fn();
	pushChannel.onReceive(handler);
	expect(handler.mock.calls).toEqual([['/bank']]);
});
