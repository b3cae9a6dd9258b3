import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

import { preferences } from '@/utils/preferences';

const PROBE_WAIT_MS = 8000;
const PROBE_EVERY_MS = 5000;

const hasServerAddress = () => Platform.OS === 'web' || preferences.get().serverAddress !== '';

/** Whether one of our servers answers at that address. */
export const isServerAt = (address: string): Promise<boolean> =>
	fetch(`${address}/api/health`, { signal: AbortSignal.timeout(PROBE_WAIT_MS) })
		.then(async (response) => (await response.json()).status === 'ok')
		.catch(() => false);

/**
 * "Online" means that the server answers. The device's own signal cannot tell: the server may be
 * down, or run on this very laptop with no network at all.
 */
export async function checkConnection() {
	onlineManager.setOnline(
		!hasServerAddress() || (await isServerAt(preferences.get().serverAddress)),
	);
}

export function watchConnection() {
	// This replaces React Query's own listener, which believes the browser.
	onlineManager.setEventListener(() => undefined);
	const network = addNetworkStateListener(() => void checkConnection());
	const timer = setInterval(() => onlineManager.isOnline() || checkConnection(), PROBE_EVERY_MS);
	void checkConnection();
	return () => {
		network.remove();
		clearInterval(timer);
	};
}
