import type { FileContent, LocalFile } from './types';

export const readBytes = async ({ uri }: LocalFile) =>
	new Uint8Array(await (await fetch(uri)).arrayBuffer());

export async function appendFile(form: FormData, file: LocalFile) {
	form.append('file', new Blob([await readBytes(file)], { type: file.mimeType }), file.name);
}

export async function saveFile({ bytes, mimeType, name = 'file' }: FileContent) {
	const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
	Object.assign(document.createElement('a'), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Opens the share sheet where the browser has one, and downloads the file elsewhere. */
export async function shareFile(content: FileContent) {
	const files = [new File([content.bytes], content.name ?? 'file', { type: content.mimeType })];
	if (!navigator.canShare?.({ files })) return saveFile(content);
	await navigator
		.share({ files })
		.catch((error: Error) => (error.name === 'AbortError' ? undefined : saveFile(content)));
}
