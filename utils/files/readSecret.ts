import { File, Paths } from 'expo-file-system';

import type { LocalFile } from './types';

/** Reads a picked file as base64, and removes the copy that the picker left in the cache. */
export async function readSecret({ uri }: LocalFile): Promise<string> {
	const file = new File(uri);
	try {
		return await file.base64();
	} finally {
		if (uri.startsWith(Paths.cache.uri)) file.delete();
	}
}
