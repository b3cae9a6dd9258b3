import { authApi } from '@/utils/api/account';
import { queryClient } from '@/utils/api/queryClient';
import { setToken } from '@/utils/sessionToken';

export async function signOut() {
	await authApi.logout.$post().catch(() => null);
	await setToken(null);
	queryClient.clear();
}

export async function signIn({ token }: { token: string }) {
	queryClient.clear();
	await setToken(token);
}
