import { useQuery } from '@tanstack/react-query';

import { unwrap } from '@/utils/api/client';
import { billingApi } from '@/utils/api/team';

export const useUnbilledHours = (id = '') =>
	useQuery({
		queryKey: ['unbilledHours', id],
		queryFn: async () =>
			(await unwrap(billingApi.customers[':id'].hours.$get({ param: { id } }))).items,
		enabled: !!id,
	});
