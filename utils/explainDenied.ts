import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { confirm } from './confirm';
import { i18n } from './i18n';
import { notify } from './notices';

/** Says what a refused permission was for and offers the settings, which a web page cannot open. */
export async function explainDenied(permission: 'calendar' | 'location' | 'notifications') {
	const message = i18n.t(`team:denied.${permission}`);
	if (Platform.OS === 'web') return notify(message, { tone: 'danger' });
	const question = { title: i18n.t('team:denied.title'), message };
	if (await confirm({ ...question, confirmLabel: i18n.t('team:denied.openSettings') }))
		await openSettings();
}
