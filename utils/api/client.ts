import { checkConnection } from '@/utils/api/connection';
import { ApiError, NetworkError } from '@/utils/api/errors';
import { i18n } from '@/utils/i18n';
import { preferences } from '@/utils/preferences';
import { sessionToken, setToken } from '@/utils/sessionToken';

export {
	type InferRequestType as Request,
	type InferResponseType as Answer,
	hc,
	parseResponse as unwrap,
} from 'hono/client';

/** Anything but our own error body comes from a proxy or another program at that address. */
async function failureOf(response: Response | null) {
	const body = await response?.json().catch(() => null);
	return response && body?.code ? new ApiError(response.status, body) : new NetworkError();
}

/** Calls `path` under `/api` as the signed-in user, and throws unless the answer is a success. */
export async function apiFetch(path: RequestInfo | URL, init?: RequestInit): Promise<Response> {
	if (init?.signal?.aborted) throw new NetworkError();
	const token = sessionToken.get();
	const headers = new Headers(init?.headers);
	headers.set('Accept-Language', i18n.language);
	if (token) headers.set('Authorization', `Bearer ${token}`);
	const url = `${preferences.get().serverAddress}/api${String(path)}`;
	const response = await fetch(url, { ...init, headers }).catch(() => null);
	if (response?.ok) return response;
	const failure = await failureOf(response);
	if (failure instanceof NetworkError) void checkConnection();
	// A wrong password is a 401 too, but it names its field.
	const isSignedOut = failure instanceof ApiError && failure.status === 401 && !failure.field;
	if (isSignedOut && token && token === sessionToken.get()) await setToken(null);
	throw failure;
}

/** The options of every typed client: `hc<typeof itemRoutes>('/items', transport)`. */
export const transport = { fetch: apiFetch };
