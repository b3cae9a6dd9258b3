import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { CameraDialog } from './CameraDialog';
import { useCameraAccess } from './useCameraAccess';
import { useCapture } from './useCapture';

export function CaptureControls() {
	const { t } = useTranslation(['documents', 'common', 'team']);
	const camera = useCameraAccess();
	const { isBusy, refused, capture, fromPhotos, fromFiles } = useCapture();
	const [isAiming, setIsAiming] = useState(false);
	const [isHelping, setIsHelping] = useState(false);
	const handleCamera = async () => setIsAiming(await camera.request());
	// No web page can open the browser's settings, so there the link says how to get to them.
	const handleSettings = () => (Platform.OS === 'web' ? setIsHelping(true) : openSettings());
	const other = { variant: 'outlined', isDisabled: isBusy, className: 'grow' } as const;
	return (
		<>
			<Card>
				<View className='items-center gap-2 py-2'>
					<Icon name='camera-outline' size={64} />
					<Text className='max-w-md text-center'>{t('capture.hint')}</Text>
				</View>
				<Button icon='camera' label={t('capture.camera')} onPress={handleCamera} isBusy={isBusy} />
				<View className='flex-row flex-wrap gap-2'>
					<Button
						{...other}
						icon='images-outline'
						label={t('capture.photos')}
						onPress={fromPhotos}
					/>
					<Button
						{...other}
						icon='document-outline'
						label={t('common:chooseFile')}
						onPress={fromFiles}
					/>
				</View>
			</Card>
			{camera.isDenied && (
				<Banner tone='warning' text={t('capture.denied')}>
					<Button
						variant='outlined'
						icon='settings-outline'
						label={t('team:denied.openSettings')}
						onPress={handleSettings}
					/>
					{isHelping && <Text>{t('capture.browserSettings')}</Text>}
				</Banner>
			)}
			{refused.map(({ file, reason }) => (
				<Banner key={file.uri} tone='danger' title={file.name} text={reason} />
			))}
			{refused.length > 0 && (
				<Button
					variant='outlined'
					label={t('common:retry')}
					onPress={() => capture(refused.map(({ file }) => file))}
				/>
			)}
			{isAiming && (
				<CameraDialog onPhoto={(photo) => capture([photo])} onClose={() => setIsAiming(false)} />
			)}
		</>
	);
}
