import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { healthApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { preferences } from '@/utils/preferences';
import { useStore } from '@/utils/store';

/** What this server can do: `isDemo`, `hasMail`, `hasPublicUrl`, `isSignupOpen`. */
export function useServerInfo() {
	const { serverAddress } = useStore(preferences);
	return useQuery({
		queryKey: ['health', serverAddress],
		queryFn: () => unwrap(healthApi.index.$get()),
		enabled: Platform.OS === 'web' || serverAddress !== '',
		staleTime: 60_000,
	}).data;
}
