import { createStore } from '@/utils/store';
import { readSecret, removeSecret, writeSecret } from '@/utils/tokenStorage';

const KEY = 'token';

export const sessionToken = createStore<string | null>(null);

export const restoreToken = async () => sessionToken.set(await readSecret(KEY));

export async function setToken(token: string | null) {
	await (token ? writeSecret(KEY, token) : removeSecret(KEY));
	sessionToken.set(token);
}
