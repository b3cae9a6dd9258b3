import { File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/utils/files/types';

const placeOf = (id: string) => new File(Paths.document, `outbox-${id}`);

/** Camera and pickers write to the cache, which Android may empty at any time. */
export async function keepFile(id: string, file: LocalFile) {
	await new File(file.uri).copy(placeOf(id), { overwrite: true });
}

export async function withKeptFile<Result>(
	id: string,
	file: LocalFile,
	read: (kept: LocalFile) => Promise<Result>,
) {
	return read({ ...file, uri: placeOf(id).uri });
}

export async function dropFile(id: string) {
	const file = placeOf(id);
	if (file.exists) file.delete();
}
