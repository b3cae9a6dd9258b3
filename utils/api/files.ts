import { parse as parseDisposition } from 'content-disposition';

import { apiFetch } from '@/utils/api/client';
import { appendFile, saveFile } from '@/utils/files/device';
import type { FileContent, LocalFile } from '@/utils/files/types';

/** Stores the file on the server and resolves to its `fileKey`. */
export async function uploadFile(file: LocalFile, signal?: AbortSignal): Promise<string> {
	const body = new FormData();
	await appendFile(body, file);
	const response = await apiFetch('/files', { method: 'POST', body, signal });
	return (await response.json()).fileKey;
}

/** The bytes that any route answers with, such as `/files/{fileKey}`. */
export async function fetchFile(path: string, init?: RequestInit): Promise<FileContent> {
	const response = await apiFetch(path, init);
	const [mimeType = ''] = (response.headers.get('Content-Type') ?? '').split(';');
	const name = parseDisposition(response.headers.get('Content-Disposition') ?? '').parameters
		.filename;
	return { bytes: new Uint8Array(await response.arrayBuffer()), mimeType, name };
}

export const filePath = (fileKey: string) => `/files/${fileKey}`;

/** Downloads on the web and shares on Android, under the server's name for it unless given one. */
export async function downloadFile(path: string, name?: string) {
	const content = await fetchFile(path);
	await saveFile({ ...content, name: name ?? content.name });
}
