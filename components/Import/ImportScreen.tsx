import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import { IMPORT_KINDS, type ImportKind } from '@/domain/imports/schemas';
import { useAction } from '@/hooks/useAction';
import { uploadFile } from '@/utils/api/files';
import type { ImportResult } from '@/utils/api/imports';
import { pickFile } from '@/utils/files/pickFile';
import type { LocalFile } from '@/utils/files/types';
import { notify } from '@/utils/notices';

import { ImportReview } from './ImportReview';
import { MODULES } from './lists';

interface ImportScreenProps {
	startKind: ImportKind;
}

export function ImportScreen({ startKind }: ImportScreenProps) {
	const { t } = useTranslation(['imports', 'common']);
	const [kind, setKind] = useState(startKind);
	const [file, setFile] = useState<{ name: string; fileKey: string }>();
	const upload = useAction((picked: LocalFile) => uploadFile(picked), {
		onSuccess: (fileKey, { name }) => setFile({ name, fileKey }),
	});
	const handlePick = async () => {
		const picked = await pickFile();
		if (picked) upload.run(picked);
	};
	const handleDone = (result: ImportResult) => {
		notify(t('done', { replace: result }));
		router.dismissTo(`/${MODULES[kind]}`);
	};
	const picker = (
		<Button
			label={file ? t('otherFile') : t('common:chooseFile')}
			variant={file ? 'outlined' : 'filled'}
			icon='document-attach-outline'
			isBusy={upload.isBusy}
			needsConnection
			onPress={handlePick}
		/>
	);
	if (file) {
		return (
			<ImportReview key={file.fileKey} kind={kind} {...file} picker={picker} onDone={handleDone} />
		);
	}
	const options = IMPORT_KINDS.map((value) => ({
		value,
		label: t(`common:modules.${MODULES[value]}`),
	}));
	return (
		<Screen title={t('title')} width='narrow' backTo={`/${MODULES[kind]}`}>
			<Switcher label={t('title')} options={options} value={kind} onChange={setKind} />
			<EmptyState icon='grid-outline' title={t('start')} hint={t(`needs.${kind}`)}>
				{picker}
			</EmptyState>
		</Screen>
	);
}
