import { useQuery } from '@tanstack/react-query';

import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';

export const useBankAccounts = () =>
	useQuery({
		queryKey: ['bank', 'accounts'],
		queryFn: () => unwrap(bankApi.accounts.$get({ query: { limit: '200' } })),
	});
