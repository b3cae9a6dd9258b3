import AsyncStorage from '@react-native-async-storage/async-storage';

import { inputOwner } from '@/utils/outbox';

import type { EditorValues } from './values';

/** What the server is known to hold of a draft. */
export interface Base {
	/** Null until the draft has been saved once. */
	version: number | null;
	/** Fingerprints: the content last handed over, then any whose answer is outstanding. */
	ours: string[];
}

/** Typed input that neither the server nor the outbox has yet, half-typed numbers included. */
interface KeptInput {
	values: EditorValues;
	base: Base;
}

const keyOf = (id: string) => `input ${inputOwner()} ${id}`;

export async function readKeptInput(id: string): Promise<KeptInput | null> {
	return JSON.parse((await AsyncStorage.getItem(keyOf(id))) ?? 'null');
}

/** A full device must not stop the save to the server that follows. */
export const keepInput = (id: string, input: KeptInput) =>
	AsyncStorage.setItem(keyOf(id), JSON.stringify(input)).catch(() => undefined);

export const dropKeptInput = (id: string) => AsyncStorage.removeItem(keyOf(id));
