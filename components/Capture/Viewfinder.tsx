import { CameraView } from 'expo-camera';
import { type Ref, useImperativeHandle, useRef } from 'react';

export interface Shutter {
	/** Resolves to the address of a JPEG on the device. */
	release: () => Promise<string | undefined>;
}

export interface ViewfinderProps {
	ref: Ref<Shutter>;
	onReady: () => void;
	onError: (error: Error) => void;
}

export function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
	const camera = useRef<CameraView>(null);
	useImperativeHandle(ref, () => ({
		release: async () => (await camera.current?.takePictureAsync({ quality: 0.8 }))?.uri,
	}));
	return (
		<CameraView
			ref={camera}
			facing='back'
			style={{ flex: 1 }}
			onCameraReady={onReady}
			onMountError={({ message }) => onError(new Error(message))}
		/>
	);
}
