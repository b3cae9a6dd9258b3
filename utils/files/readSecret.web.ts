import { toBase64 } from './base64';
import type { LocalFile } from './types';

export async function readSecret({ uri }: LocalFile): Promise<string> {
	const bytes = await (await fetch(uri)).arrayBuffer();
	URL.revokeObjectURL(uri);
	return toBase64(new Uint8Array(bytes));
}
