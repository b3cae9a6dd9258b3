import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { View } from 'react-native';

import { AppProviders } from '@/components/AppProviders';
import { queryClient } from '@/utils/api/queryClient';
import { setPreferences } from '@/utils/preferences';
import { setToken } from '@/utils/sessionToken';

export const SERVER = 'https://office.example';

export const meAs = (role, id = 'member-1') => ({
	user: { id: `user-of-${id}`, email: 'deniz@example.org', name: 'Deniz', hasPassword: true },
	member: { id, name: 'Deniz', role },
	business: { id: 'business-1', name: 'Malerbetrieb Yılmaz', locale: 'de' },
});

export const refusal = (status, code, field = '') =>
	new Response(JSON.stringify({ field, code, message: code }), { status });

/**
 * Answers the app's calls from `routes`, such as `{ 'POST /items': (body) => ({ ...body }) }`.
 * A handler that throws is a lost connection. Gives the list of calls made.
 */
export function stubServer(routes) {
	const calls = [];
	const answers = { 'GET /health': { status: 'ok', hasMail: true }, ...routes };
	globalThis.fetch = async (url, { method = 'GET', body, headers } = {}) => {
		const route = `${method} ${String(url).replace(`${SERVER}/api`, '').split('?')[0]}`;
		const call = {
			route,
			body: typeof body === 'string' ? JSON.parse(body) : body,
			token: headers?.get('Authorization'),
		};
		calls.push(call);
		const handler = answers[route] ?? refusal(404, 'notFound');
		const answer = typeof handler === 'function' ? await handler(call.body) : handler;
		if (answer instanceof Response) return answer.clone();
		return new Response(JSON.stringify(answer), {
			headers: { 'Content-Type': 'application/json' },
		});
	};
	return calls;
}

/** A device with nothing stored but the server's address and, if given, a token. */
export async function resetDevice(token: string | null = 'token-1') {
	queryClient.clear();
	onlineManager.setOnline(true);
	await AsyncStorage.clear();
	await setPreferences({ serverAddress: SERVER });
	await setToken(token);
}

/** Shows `element` as a screen of the Android app, in English, to someone in `role`. */
export async function renderScreen(element, { role = 'owner', routes = {} } = {}) {
	await resetDevice();
	const calls = stubServer({ 'GET /me': meAs(role), ...routes });
	renderRouter({
		_layout: () => (
			<AppProviders>
				<Stack screenOptions={{ headerShown: false }} />
			</AppProviders>
		),
		index: () => (
			<View testID='screen' style={{ flex: 1 }}>
				{element}
			</View>
		),
	});
	await waitFor(() => screen.getByTestId('screen'), { timeout: 20_000 });
	return calls;
}
