import { useQuery } from '@tanstack/react-query';

import { restoreApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';

/** The last invoice number and export of a restored backup, until the owner confirms them. */
export const useUnconfirmedRestore = () =>
	useQuery({ queryKey: ['restore'], queryFn: () => unwrap(restoreApi.index.$get()) }).data
		?.unconfirmed;
