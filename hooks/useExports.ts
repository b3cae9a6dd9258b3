import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { exportsApi } from '@/utils/api/datev';
import { refreshQueries } from '@/utils/api/queryClient';

export interface Range {
	from?: string;
	to: string;
}

const POLL_MS = 700;

export const useExportCheck = (query: Range) =>
	useQuery({
		queryKey: ['exports', 'check', query],
		queryFn: () => unwrap(exportsApi.datev.check.$get({ query })),
	});

export const usePreviewRows = (range: Range, account?: string) =>
	usePagedQuery(['exports', 'rows', range, account], (cursor) =>
		unwrap(exportsApi.datev.rows.$get({ query: { ...range, account, cursor } })),
	);

/** The log, read again and again while an export runs, also one that began before a reload. */
export function useExportLog(isStarting: boolean) {
	const log = usePagedQuery(['exports', 'log'], (cursor) =>
		unwrap(exportsApi.index.$get({ query: { cursor, limit: '12' } })),
	);
	const { refetch } = log;
	const progress = log.items[0]?.progress ?? null;
	const isRunning = isStarting || progress !== null;
	useEffect(() => {
		if (!isRunning) return;
		const timer = setInterval(() => refetch({ cancelRefetch: false }), POLL_MS);
		return () => {
			clearInterval(timer);
			void refreshQueries();
		};
	}, [isRunning, refetch]);
	return { log, progress, isRunning };
}
