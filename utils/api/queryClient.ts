import { onlineManager, QueryClient } from '@tanstack/react-query';

import { NetworkError } from '@/utils/api/errors';

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			// Asking anyway lets a screen with nothing cached say that it is offline, not wait forever.
			networkMode: 'always',
			refetchOnReconnect: true,
			retry: (failures, error) =>
				error instanceof NetworkError && failures < 1 && onlineManager.isOnline(),
			retryDelay: 500,
			// What a screen has read stays, for the next time that there is no connection.
			gcTime: Infinity,
		},
		mutations: { networkMode: 'always' },
	},
});

/** One write moves figures on many screens, so everything on show is read again. */
export const refreshQueries = () => queryClient.invalidateQueries();
