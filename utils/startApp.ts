import { restoreLanguage } from '@/utils/i18n';
import { restorePreferences } from '@/utils/preferences';
import { restoreToken } from '@/utils/sessionToken';

/** Everything that the first screen needs from the device. */
export async function startApp() {
	await Promise.all([restorePreferences(), restoreToken()]);
	await restoreLanguage();
}
