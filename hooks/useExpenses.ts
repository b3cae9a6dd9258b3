import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Period } from '@/domain/documents/schemas';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { expensesApi, movementsApi, suppliersApi } from '@/utils/api/documents';

export const useExpenseTotals = (period: Period) =>
	useQuery({
		queryKey: ['expenses', 'totals', period],
		queryFn: () => unwrap(expensesApi.totals.$get({ query: period })),
		placeholderData: keepPreviousData,
	});

export const useMovements = () =>
	usePagedQuery(['movements'], (cursor) => unwrap(movementsApi.index.$get({ query: { cursor } })));

export const useSuppliers = (q: string) =>
	useQuery({
		queryKey: ['suppliers', q],
		queryFn: () => unwrap(suppliersApi.index.$get({ query: { q, limit: '4' } })),
		enabled: q.length > 1,
	});
