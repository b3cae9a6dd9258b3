import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { explainDenied } from '@/utils/explainDenied';

/** Asked for only when the user presses the button; null if they refuse. */
export async function currentPosition(): Promise<{ lat: number; lng: number } | null> {
	if (!(await requestForegroundPermissionsAsync()).granted) {
		await explainDenied('location');
		return null;
	}
	const { coords } = await getCurrentPositionAsync();
	return { lat: coords.latitude, lng: coords.longitude };
}
