import { fireEvent, screen } from '@testing-library/react-native';
import { setItems } from 'expo-quick-actions';
import { renderRouter } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';

import { meAs, resetDevice, stubServer } from '@/__tests__/app/support';
import { setPreferences } from '@/utils/preferences';
import { originOf } from '@/utils/serverAddress';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

it.each([
	['Office.Example', 'https://office.example'],
	[' https://office.example/sign-up?invite=A ', 'https://office.example'],
	['http://192.168.0.5:3000/', 'http://192.168.0.5:3000'],
	['ftp://office.example', null],
	['two words', null],
	['', null],
])('reads the server address %j as %s', (typed, origin) => {
	expect(originOf(typed)).toBe(origin);
});

it('asks for the server, signs a field employee in and shows only their tabs', async () => {
	await resetDevice(null);
	await setPreferences({ serverAddress: '' });
	stubServer({ 'POST /auth/login': { token: 'fresh' }, 'GET /me': meAs('field') });
	renderRouter('./app');

	await type('Server address', 'elsewhere.example');
	press('Continue');
	await screen.findByText('No Freelancer Office answers at this address.');
	await type('Server address', 'office.example');
	press('Continue');
	await type('E-mail', 'deniz@example.org');
	await type('Password', 'correct horse');
	press('Sign in');

	await screen.findByText('Schedule');
	expect(screen.queryByText('Bank')).toBeNull();
	expect(await getItemAsync('token')).toBe('fresh');
	expect(setItems).toHaveBeenLastCalledWith([]);
});

it('marks a demo, and offers its owner the launcher shortcut', async () => {
	await resetDevice();
	stubServer({ 'GET /health': { status: 'ok', isDemo: true }, 'GET /me': meAs('owner') });
	renderRouter('./app');
	await screen.findByText(/^Demo/);
	expect(setItems).toHaveBeenLastCalledWith([{ id: 'newInvoice', title: 'New invoice' }]);
});
