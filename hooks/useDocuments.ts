import { useQuery } from '@tanstack/react-query';

import type { DocumentsQuery, Period } from '@/domain/documents/schemas';
import type { Language } from '@/domain/languages';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { documentApi, documentsApi } from '@/utils/api/documents';

/** How often to look while the server is reading or translating. */
const POLL_MS = 1000;

export const useDocuments = (filter: Omit<DocumentsQuery, 'cursor' | 'limit'>, isPolling = false) =>
	usePagedQuery(
		['documents', 'list', filter],
		(cursor) => unwrap(documentsApi.index.$get({ query: { ...filter, cursor } })),
		{ refetchInterval: isPolling && 2 * POLL_MS },
	);

export const useDocument = (id: string) =>
	useQuery({
		queryKey: ['documents', id],
		queryFn: () => unwrap(documentApi.$get({ param: { id } })),
		refetchInterval: ({ state }) => state.data?.status === 'analysing' && POLL_MS,
	});

export const useExplanation = (id: string, language: Language) =>
	useQuery({
		queryKey: ['documents', id, 'explanation', language],
		queryFn: () => unwrap(documentApi.explanation.$get({ param: { id }, query: { language } })),
		refetchInterval: ({ state }) => state.data?.translation?.status === 'working' && 3 * POLL_MS,
	});

export const useDocumentsOverview = () =>
	useQuery({
		queryKey: ['documents', 'overview'],
		queryFn: () => unwrap(documentsApi.overview.$get()),
	});

export const useTaxRecords = (period: Period) =>
	usePagedQuery(['documents', 'records', period], (cursor) =>
		unwrap(documentsApi.records.$get({ query: { ...period, cursor } })),
	);
