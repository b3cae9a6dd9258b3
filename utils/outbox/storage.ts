import AsyncStorage from '@react-native-async-storage/async-storage';

import { dropFile } from './keptFiles';
import { inTurn } from './lock';
import type { StoredEntry } from './types';

/** Each entry has a key of its own under its account, so no write can overwrite another. */
const keyOf = (account: string, id = '') => `outbox ${account} ${id}`;

const parse = (stored: string | null): StoredEntry | undefined =>
	stored ? JSON.parse(stored) : undefined;

/** Oldest first. */
export async function readEntries(account: string): Promise<StoredEntry[]> {
	const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(account)));
	const entries = (await AsyncStorage.multiGet(keys)).flatMap(([, stored]) => parse(stored) ?? []);
	return entries.sort((a, b) => a.queuedAt.localeCompare(b.queuedAt));
}

export const readEntry = async (account: string, id: string) =>
	parse(await AsyncStorage.getItem(keyOf(account, id)));

type Change<Entry> = (entry: Entry) => StoredEntry | undefined;

/** Stores what `change` makes of the entry. If that is nothing, entry and file go. */
export const putEntry = (account: string, id: string, change: Change<StoredEntry | undefined>) =>
	inTurn('outbox', async () => {
		const before = await readEntry(account, id);
		const after = change(before);
		if (after) await AsyncStorage.setItem(keyOf(account, id), JSON.stringify(after));
		else await AsyncStorage.removeItem(keyOf(account, id));
		if (before?.file && !after) await dropFile(id);
		return after;
	});

export const changeEntry = (account: string, id: string, change: Change<StoredEntry>) =>
	putEntry(account, id, (entry) => entry && change(entry));
