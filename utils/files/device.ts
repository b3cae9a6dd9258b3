import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileContent, LocalFile } from './types';

export const readBytes = ({ uri }: LocalFile) => new File(uri).bytes();

/** Expo's fetch takes a file object, and names the part after it. */
export async function appendFile(form: FormData, file: LocalFile) {
	const part = { name: file.name, type: file.mimeType, bytes: () => readBytes(file) };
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
