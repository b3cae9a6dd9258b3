import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './types';

/** Opens the system's file picker. `types` are MIME types such as `image/*`. */
export async function pickFiles(types: string[] = ['*/*'], multiple = true): Promise<LocalFile[]> {
	const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
	return (assets ?? []).map(({ uri, name, mimeType }) => ({
		uri,
		name,
		mimeType: mimeType || 'application/octet-stream',
	}));
}

export const pickFile = async (types?: string[]) => (await pickFiles(types, false)).at(0);
