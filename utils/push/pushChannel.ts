import * as Notifications from 'expo-notifications';

import { deviceToken } from './deviceToken';
import type { PushChannel, PushMessage, PushPermission } from './types';

const contentOf = ({ title, body, link }: PushMessage) => ({ title, body, data: { link } });

function permissionOf(answer: { granted: boolean; canAskAgain: boolean }): PushPermission {
	if (answer.granted) return 'granted';
	return answer.canAskAgain ? 'undetermined' : 'denied';
}

export const pushChannel: PushChannel = {
	register() {
		Notifications.setNotificationHandler({
			handleNotification: async () => ({
				shouldShowBanner: true,
				shouldShowList: true,
				shouldPlaySound: true,
				shouldSetBadge: false,
			}),
		});
		return deviceToken();
	},

	onReceive(handler) {
		const handleResponse = (response: Notifications.NotificationResponse | null) => {
			const link = response?.notification.request.content.data?.link;
			if (typeof link !== 'string') return;
			Notifications.clearLastNotificationResponse();
			handler(link);
		};
		// The tap that started the app came before any listener.
		handleResponse(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},

	permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

	requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),

	async show(message) {
		await Notifications.scheduleNotificationAsync({
			identifier: message.key,
			content: contentOf(message),
			trigger: null,
		});
	},

	async schedule(messages) {
		await Notifications.cancelAllScheduledNotificationsAsync();
		for (const message of messages) {
			await Notifications.scheduleNotificationAsync({
				identifier: message.key,
				content: contentOf(message),
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: new Date(message.at),
				},
			});
		}
	},
};
