import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { PersonRole } from '@/domain/datev/schemas';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { adviserApi } from '@/utils/api/datev';

export const useAdviser = () =>
	useQuery({ queryKey: ['adviser'], queryFn: () => unwrap(adviserApi.index.$get()) });

export const useLedgerAccounts = (year: number) =>
	useQuery({
		queryKey: ['adviser', 'accounts', year],
		queryFn: () => unwrap(adviserApi.accounts.$get({ query: { year: String(year) } })),
		placeholderData: keepPreviousData,
	});

export const usePartnerNumbers = (role: PersonRole, q: string) =>
	usePagedQuery(['adviser', 'partners', role, q], (cursor) =>
		unwrap(adviserApi.partners.$get({ query: { role, q, cursor } })),
	);
