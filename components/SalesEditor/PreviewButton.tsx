import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FilePreview } from '@/components/FilePreview';
import { IconButton } from '@/components/IconButton';
import { findingIf } from '@/domain/findings';

import { useEditor } from './EditorContext';
import { useSavedDraft } from './useSavedDraft';

interface PreviewButtonProps {
	isIcon?: boolean;
}

export function PreviewButton({ isIcon }: PreviewButtonProps) {
	const { t } = useTranslation();
	const { id, reading, values } = useEditor();
	const { run, isBusy } = useSavedDraft();
	const [isOpen, setIsOpen] = useState(false);
	const handlePress = () =>
		run(
			() => setIsOpen(true),
			[...findingIf(!values().customerId, 'customerId', 'required'), ...reading.get().findings],
		);
	const button = { icon: 'eye-outline', label: t('preview'), onPress: handlePress } as const;
	return (
		<>
			{isIcon ? (
				<IconButton {...button} isDisabled={isBusy} />
			) : (
				<Button {...button} variant='outlined' isBusy={isBusy} needsConnection />
			)}
			{isOpen && (
				<Dialog shape='full' title={t('preview')} onClose={() => setIsOpen(false)}>
					<FilePreview path={`/docs/${id}/preview`} />
				</Dialog>
			)}
		</>
	);
}
