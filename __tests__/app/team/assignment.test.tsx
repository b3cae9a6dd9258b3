import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ExpoCalendarEvent, getCalendars, requestCalendarPermissions } from 'expo-calendar';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

import { renderScreen } from '@/__tests__/app/support';
import { AssignmentEditor } from '@/components/Schedule/AssignmentEditor';
import { AssignmentScreen } from '@/components/Schedule/AssignmentScreen';

jest.mock('expo-calendar', () => ({
	requestCalendarPermissions: jest.fn(),
	getCalendars: jest.fn(),
	ExpoCalendarEvent: { get: jest.fn() },
}));
jest.mock('expo-constants', () => {
	const real = jest.requireActual('expo-constants');
	return { ...real, __esModule: true, default: { ...real.default, expoConfig: { extra: {} } } };
});
jest.mock('expo-location', () => ({
	requestForegroundPermissionsAsync: jest.fn(),
	getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	openSettings: jest.fn(),
}));

const SPAN = { start: '2027-03-02T07:00:00.000Z', end: '2027-03-02T11:00:00.000Z' };
const ASSIGNMENT = {
	...SPAN,
	id: 'a1',
	version: 1,
	title: 'Flur streichen',
	status: 'planned',
	siteAddress: 'Hauptstraße 1',
	lat: 52.53,
	lng: 13.38,
	members: [],
	clashes: [],
};

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const answer = (mock, value) => mock.mockResolvedValue(value);
const showAssignment = () =>
	renderScreen(<AssignmentScreen id='a1' />, {
		role: 'field',
		routes: { 'GET /assignments/a1': ASSIGNMENT },
	});

beforeEach(() => jest.clearAllMocks());

describe('the device calendar', () => {
	it('gets one event, which a second adding updates', async () => {
		const [createEvent, update] = [jest.fn(async () => ({ id: 'e1' })), jest.fn()];
		answer(requestCalendarPermissions, { granted: true });
		answer(getCalendars, [{ isPrimary: true }, { allowsModifications: true, createEvent }]);
		answer(ExpoCalendarEvent.get, { update });
		await showAssignment();
		await press('Add to the device calendar');
		await screen.findByText('The assignment is in your calendar.');
		await waitFor(() =>
			expect(screen.getByRole('button', { name: 'Add to the device calendar' })).toBeEnabled(),
		);
		await press('Add to the device calendar');
		const event = {
			title: 'Flur streichen',
			startDate: new Date(SPAN.start),
			location: 'Hauptstraße 1',
		};
		await waitFor(() => expect(update).toHaveBeenCalledWith(expect.objectContaining(event)));
		expect(createEvent.mock.calls).toEqual([[expect.objectContaining(event)]]);
	});

	it('explains a denied permission and opens the settings', async () => {
		answer(requestCalendarPermissions, { granted: false });
		await showAssignment();
		await press('Add to the device calendar');
		await screen.findByText(/needs access to the calendar/);
		await press('Open settings');
		await waitFor(() => expect(openSettings).toHaveBeenCalled());
		expect(getCalendars).not.toHaveBeenCalled();
	});
});

describe('the site', () => {
	it.each([false, true])(
		'has a map only with a key (%s), and always a link to the map app',
		async (hasMapsKey) => {
			Constants.expoConfig.extra.hasMapsKey = hasMapsKey;
			const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
			await showAssignment();
			await press('Open in maps');
			expect(openURL).toHaveBeenCalledWith('geo:0,0?q=52.53000%2C%2013.38000');
			expect(screen.root.findAll((node) => String(node.type) === 'MapView')).toHaveLength(
				hasMapsKey ? 1 : 0,
			);
		},
	);

	it('is located only on request, and a refusal is explained', async () => {
		answer(requestForegroundPermissionsAsync, { granted: false });
		answer(getCurrentPositionAsync, { coords: { latitude: 48.1, longitude: 11.5 } });
		await renderScreen(<AssignmentEditor initial={SPAN} />);
		expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
		await press('Use my position');
		await screen.findByText(/needs your location/);
		await press('Cancel');
		expect(getCurrentPositionAsync).not.toHaveBeenCalled();
		answer(requestForegroundPermissionsAsync, { granted: true });
		await waitFor(() =>
			expect(screen.getByRole('button', { name: 'Use my position' })).toBeEnabled(),
		);
		await press('Use my position');
		await screen.findByText('48.10000, 11.50000');
	});
});
