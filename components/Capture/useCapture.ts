import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { errorText } from '@/utils/api/errors';
import { pickFiles } from '@/utils/files/pickFile';
import type { LocalFile } from '@/utils/files/types';
import { newId } from '@/utils/newId';
import { notify, notifyError } from '@/utils/notices';
import { saveOrQueue } from '@/utils/outbox';

/** With a quality below 1 the picker hands over JPEG, also of a HEIC that the server cannot read. */
async function pickPhotos(): Promise<LocalFile[]> {
	const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true, quality: 0.9 });
	return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
		uri,
		name: fileName ?? 'photo.jpg',
		mimeType: mimeType ?? 'image/jpeg',
	}));
}

/** The outbox keeps the file on the device until the server has it. */
async function send(file: LocalFile) {
	const id = newId();
	const write = { id, file, label: file.name, path: '/documents', body: { id } };
	const followUp = `/documents/${id}/analyse`;
	return { id, ...(await saveOrQueue({ ...write, kind: 'capture', method: 'POST', followUp })) };
}

/** Each file becomes a document of its own; a single one opens for review. */
export function useCapture() {
	const { t } = useTranslation('documents');
	const [isBusy, setIsBusy] = useState(false);
	const [refused, setRefused] = useState<{ file: LocalFile; reason: string }[]>([]);

	async function capture(files: LocalFile[]) {
		if (files.length === 0) return;
		setIsBusy(true);
		setRefused([]);
		for (const file of files) {
			try {
				const { id, isQueued } = await send(file);
				if (isQueued) notify(t('capture.kept'));
				else if (files.length === 1) router.push(`/documents/${id}`);
			} catch (error) {
				setRefused((others) => [...others, { file, reason: errorText(error) }]);
			}
		}
		setIsBusy(false);
	}

	return {
		isBusy,
		refused,
		capture,
		fromPhotos: () => pickPhotos().then(capture, notifyError),
		fromFiles: () => pickFiles().then(capture, notifyError),
	};
}
