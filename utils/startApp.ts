import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnection } from '@/utils/api/connection';
import { keepQueries, restoreQueries } from '@/utils/api/storedQueries';
import { restoreLanguage } from '@/utils/i18n';
import { restorePreferences } from '@/utils/preferences';
import { restoreToken } from '@/utils/sessionToken';

/** Reads everything that the first screen needs from the device. */
export async function restoreApp() {
	await Promise.allSettled([restorePreferences(), restoreToken()]);
	await Promise.allSettled([restoreLanguage(), restoreQueries()]);
}

/** Starts what runs beside the screens, and returns the function that stops it. */
export function startApp() {
	const focus = AppState.addEventListener('change', (state) =>
		focusManager.setFocused(state === 'active'),
	);
	const stops = [watchConnection(), keepQueries(), () => focus.remove()];
	return () => stops.forEach((stop) => stop());
}
