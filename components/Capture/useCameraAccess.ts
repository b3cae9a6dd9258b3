import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Whether the camera is denied, looked up again when the user comes back from the settings. */
export function useCameraAccess() {
	const [isDenied, setIsDenied] = useState(false);
	useEffect(() => {
		const look = () =>
			Camera.getCameraPermissionsAsync().then(
				({ status }) => setIsDenied(status === 'denied'),
				// A browser that cannot tell will say so when it is asked.
				() => {},
			);
		void look();
		const listener = AppState.addEventListener('change', (state) => state === 'active' && look());
		return () => listener.remove();
	}, []);
	const request = async () => {
		const { granted } = await Camera.requestCameraPermissionsAsync();
		setIsDenied(!granted);
		return granted;
	};
	return { isDenied, request };
}
