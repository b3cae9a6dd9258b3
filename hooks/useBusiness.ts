import { useQuery } from '@tanstack/react-query';

import { businessApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';

/** The business profile, for owner and office staff. */
export const useBusiness = () =>
	useQuery({ queryKey: ['business'], queryFn: () => unwrap(businessApi.index.$get()) });
