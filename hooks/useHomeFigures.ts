import { useQuery } from '@tanstack/react-query';

import { unwrap } from '@/utils/api/client';
import { homeApi } from '@/utils/api/home';

export const useHomeFigures = () =>
	useQuery({ queryKey: ['home'], queryFn: () => unwrap(homeApi.index.$get()) });
