import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileContent, LocalFile } from './types';

/** Expo's fetch takes a file object, and names the part after it. */
export async function appendFile(form: FormData, { uri, name, mimeType }: LocalFile) {
	const file = new File(uri);
	const part = { name, type: mimeType, bytes: () => file.bytes() };
	form.append('file', part as unknown as Blob);
}

/** Hands the file to the share sheet, which also offers saving it. */
export async function saveFile({ bytes, mimeType, name = 'file' }: FileContent) {
	const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
	file.create({ overwrite: true });
	file.write(bytes);
	await shareAsync(file.uri, { mimeType });
}

export const shareFile = saveFile;
