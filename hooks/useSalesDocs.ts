import { useQuery } from '@tanstack/react-query';

import type { DocListQuery } from '@/domain/sales/schemas';
import { unwrap } from '@/utils/api/client';
import { contractsApi, docsApi, receivablesApi } from '@/utils/api/sales';

import { usePagedQuery } from './usePagedQuery';

export const useSalesDocs = (filter: Omit<DocListQuery, 'cursor' | 'limit'>, enabled = true) =>
	usePagedQuery(
		['docs', 'list', filter],
		(cursor) => unwrap(docsApi.index.$get({ query: { ...filter, cursor } })),
		{ enabled },
	);

export const useSalesOverview = (type: DocListQuery['type']) =>
	useQuery({
		queryKey: ['docs', 'overview', type],
		queryFn: () => unwrap(docsApi.overview.$get({ query: { type } })),
	});

export const useIncome = () =>
	useQuery({ queryKey: ['docs', 'income'], queryFn: () => unwrap(docsApi.income.$get()) });

export const useReceivables = (q: string) =>
	usePagedQuery(['receivables', q], (cursor) =>
		unwrap(receivablesApi.index.$get({ query: { q, cursor } })),
	);

export const useContracts = () =>
	usePagedQuery(['contracts'], (cursor) => unwrap(contractsApi.index.$get({ query: { cursor } })));
