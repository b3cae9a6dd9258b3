import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { openSettings } from 'expo-linking';

import { renderScreen } from '@/__tests__/app/support';
import { CaptureScreen } from '@/components/Capture/CaptureScreen';
import { saveOrQueue } from '@/utils/outbox';

jest.mock('expo-camera', () => {
	const { useEffect, useImperativeHandle } = jest.requireActual('react');
	return {
		Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
		CameraView: ({ ref, onCameraReady }) => {
			useImperativeHandle(ref, () => ({
				takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }),
			}));
			useEffect(() => onCameraReady(), [onCameraReady]);
			return null;
		},
	};
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	openSettings: jest.fn(),
}));
jest.mock('@/utils/outbox', () => ({
	...jest.requireActual('@/utils/outbox'),
	saveOrQueue: jest.fn(),
}));

async function openCapture(status) {
	const permission = { status, granted: status === 'granted' };
	Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
	Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
	saveOrQueue.mockReset().mockResolvedValue({ isQueued: true });
	await renderScreen(<CaptureScreen />, {
		routes: { 'GET /documents': { items: [], nextCursor: null } },
	});
}

async function press(name) {
	const button = await screen.findByRole('button', { name });
	await act(async () => fireEvent.press(button));
}

const expectCaptured = (uri) =>
	waitFor(() =>
		expect(saveOrQueue.mock.calls).toMatchObject([[{ kind: 'capture', file: { uri } }]]),
	);

it('offers the settings when the camera is denied, and still takes a file', async () => {
	await openCapture('denied');
	await press('Open settings');
	expect(openSettings).toHaveBeenCalled();

	getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///bill.pdf', name: 'bill.pdf' }] });
	await press('Choose a file');
	await expectCaptured('file:///bill.pdf');
});

it('hands a photo to the outbox, and says when it waits there', async () => {
	await openCapture('granted');
	await press('Take a photo');
	await press('Shoot');
	await expectCaptured('file:///shot.jpg');
	await screen.findByText('Kept on this device until there is a connection.');
});
