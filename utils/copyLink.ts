import { setStringAsync } from 'expo-clipboard';

import { i18n } from './i18n';
import { notify } from './notices';

export async function copyLink(link: string): Promise<void> {
	if (await setStringAsync(link)) notify(i18n.t('team:invite.copied'));
}
