import { del, get, set } from 'idb-keyval';

import { readBytes } from '@/utils/files/device';
import type { LocalFile } from '@/utils/files/types';

/** The address of a picked file dies with the page, so its bytes go into IndexedDB. */
export const keepFile = async (id: string, file: LocalFile) => set(id, await readBytes(file));

export async function withKeptFile<Result>(
	id: string,
	file: LocalFile,
	read: (kept: LocalFile) => Promise<Result>,
) {
	const bytes = await get<Uint8Array<ArrayBuffer>>(id);
	const uri = URL.createObjectURL(new Blob(bytes ? [bytes] : [], { type: file.mimeType }));
	return read({ ...file, uri }).finally(() => URL.revokeObjectURL(uri));
}

export const dropFile = (id: string) => del(id);
