import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { ViewfinderProps } from './Viewfinder';

// expo-camera takes the browser's default of 640 by 480 pixels, too few to read a receipt from.
const VIDEO = { facingMode: 'environment', width: { ideal: 3840 }, height: { ideal: 2880 } };

async function snapshot(video: HTMLVideoElement) {
	const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
	canvas.getContext('2d')?.drawImage(video, 0, 0);
	return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
}

export function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
	const video = useRef<HTMLVideoElement>(null);
	const handleError = useEffectEvent(onError);
	useImperativeHandle(ref, () => ({
		release: async () => (video.current ? snapshot(video.current) : undefined),
	}));
	useEffect(() => {
		const opening = navigator.mediaDevices.getUserMedia({ video: VIDEO });
		opening.then(
			(stream) => video.current && (video.current.srcObject = stream),
			(error) => handleError(error),
		);
		const stop = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());
		return () => void opening.then(stop, () => {});
	}, []);
	return (
		<video
			ref={video}
			autoPlay
			muted
			playsInline
			onPlaying={onReady}
			className='min-h-0 w-full flex-1 object-contain'
		/>
	);
}
