import { useQuery } from '@tanstack/react-query';

import { unwrap } from '@/utils/api/client';
import { payrollApi } from '@/utils/api/team';

export const usePayroll = (month: string) =>
	useQuery({
		queryKey: ['payroll', month],
		queryFn: () => unwrap(payrollApi.index.$get({ query: { month } })),
	});
