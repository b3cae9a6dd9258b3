import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { LocalFile } from '@/utils/files/types';
import { notifyError } from '@/utils/notices';

import { type Shutter, Viewfinder } from './Viewfinder';

interface CameraDialogProps {
	onPhoto: (photo: LocalFile) => void;
	onClose: () => void;
}

export function CameraDialog({ onPhoto, onClose }: CameraDialogProps) {
	const { t } = useTranslation('documents');
	const shutter = useRef<Shutter>(null);
	const [isReady, setIsReady] = useState(false);
	const handleError = (error: unknown) => {
		onClose();
		notifyError(error);
	};
	const handleRelease = async () => {
		setIsReady(false);
		const uri = await shutter.current?.release().catch(handleError);
		onClose();
		if (uri) onPhoto({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
	};
	return (
		<Dialog
			shape='full'
			title={t('capture.camera')}
			subtitle={t('capture.aim')}
			onClose={onClose}
			footer={
				<Button
					icon='camera'
					label={t('capture.release')}
					onPress={handleRelease}
					isDisabled={!isReady}
				/>
			}>
			<Viewfinder ref={shutter} onReady={() => setIsReady(true)} onError={handleError} />
		</Dialog>
	);
}
