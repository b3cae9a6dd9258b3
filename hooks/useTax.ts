import { useQuery } from '@tanstack/react-query';

import type { Kz } from '@/domain/tax/figures';
import type { Period } from '@/domain/tax/periods';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { taxApi } from '@/utils/api/tax';

const SENDING_POLL_MS = 2000;

export const useTaxDeadline = () =>
	useQuery({ queryKey: ['tax', 'deadline'], queryFn: () => unwrap(taxApi.deadline.$get()) });

export const useTaxSettings = () =>
	useQuery({ queryKey: ['tax', 'settings'], queryFn: () => unwrap(taxApi.settings.$get()) });

export const useVatYear = (year: number) =>
	useQuery({
		queryKey: ['tax', 'year', year],
		queryFn: () => unwrap(taxApi.periods.$get({ query: { year: String(year) } })),
	});

export const useTaxPeriod = (period: Period) =>
	useQuery({
		queryKey: ['tax', 'period', period],
		queryFn: () => unwrap(taxApi.periods[':period'].$get({ param: { period } })),
		refetchInterval: ({ state }) =>
			state.data?.returns[0]?.transmission === 'sending' && SENDING_POLL_MS,
	});

export const useTaxEntries = (period: Period, figure: Kz) =>
	usePagedQuery(['tax', 'entries', period, figure], (cursor) =>
		unwrap(
			taxApi.periods[':period'].entries.$get({ param: { period }, query: { figure, cursor } }),
		),
	);
