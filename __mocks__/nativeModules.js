// Stand-ins for what needs a device. A test that cares about one mocks it again for itself.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@/components/Glyph', () => ({ Glyph: 'Glyph' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(), ActivityAction: {} }));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn() }));
jest.mock('expo-quick-actions/hooks', () => ({ useQuickActionCallback: jest.fn() }));

jest.mock('expo-notifications', () => ({
	setNotificationHandler: jest.fn(),
	getLastNotificationResponse: jest.fn(() => null),
	cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
	getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
	addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-secure-store', () => {
	const secrets = new Map();
	return {
		getItemAsync: async (key) => secrets.get(key) ?? null,
		setItemAsync: async (key, value) => void secrets.set(key, value),
		deleteItemAsync: async (key) => void secrets.delete(key),
	};
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: box(800),
		measureFirstChildLayout: box(800),
		measureItemLayout: box(60),
	};
});

// Jest has no `require.context`, so the two languages that tests read are loaded directly.
jest.mock('@/utils/languageLoaders', () => ({
	LOADERS: { de: async () => require('@/locales/de'), en: async () => require('@/locales/en') },
}));
