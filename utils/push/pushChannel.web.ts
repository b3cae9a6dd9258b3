import { deviceToken } from './deviceToken';
import type { PushChannel, PushPermission } from './types';

const handlers = new Set<(link: string) => void>();

const isSupported = () => 'Notification' in globalThis && isSecureContext;

const permissionOf = (state: NotificationPermission): PushPermission =>
	state === 'default' ? 'undetermined' : state;

export const pushChannel: PushChannel = {
	register: deviceToken,

	onReceive(handler) {
		handlers.add(handler);
		return () => handlers.delete(handler);
	},

	permission: async () => (isSupported() ? permissionOf(Notification.permission) : 'unsupported'),

	requestPermission: async () => permissionOf(await Notification.requestPermission()),

	async show({ key, title, body, link }) {
		try {
			new Notification(title, { body, tag: key }).onclick = () => {
				window.focus();
				handlers.forEach((handler) => handler(link));
			};
		} catch {
			// Chrome on Android shows notifications only through the service worker.
			const worker = await navigator.serviceWorker.getRegistration();
			await worker?.showNotification(title, { body, tag: key });
		}
	},

	// A browser cannot show anything for a page that is closed.
	schedule: async () => {},
};
