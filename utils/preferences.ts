import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Language } from '@/domain/languages';
import { createStore } from '@/utils/store';
import type { Scheme } from '@/utils/theme/tokens';

/** What this device remembers, whoever is signed in. */
export interface Preferences {
	theme: Scheme | 'system';
	language?: Language;
	/** Empty on the web, where the page's own server answers. */
	serverAddress: string;
}

const KEY = 'preferences';

export const preferences = createStore<Preferences>({ theme: 'system', serverAddress: '' });

export async function restorePreferences() {
	const stored = await AsyncStorage.getItem(KEY);
	if (stored) preferences.set({ ...preferences.get(), ...JSON.parse(stored) });
}

export async function setPreferences(change: Partial<Preferences>) {
	preferences.set({ ...preferences.get(), ...change });
	await AsyncStorage.setItem(KEY, JSON.stringify(preferences.get()));
}
