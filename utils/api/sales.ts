import { hc } from 'hono/client';

import type { contractRoutes } from '@/server/contracts/routes';
import type { docRoutes, receivableRoutes } from '@/server/sales/routes';
import type { textRoutes } from '@/server/texts/routes';

import { type Answer, transport } from './client';

export type { ContractView as Contract } from '@/server/contracts/contracts';
export type { JobView as Job } from '@/server/sales/jobView';
export type { DocSummary, DocView as SalesDoc } from '@/server/sales/views';

export const docsApi = hc<typeof docRoutes>('/docs', transport);
export const receivablesApi = hc<typeof receivableRoutes>('/receivables', transport);
export const contractsApi = hc<typeof contractRoutes>('/contracts', transport);
export const textsApi = hc<typeof textRoutes>('/texts', transport);

export type SavedText = Answer<typeof textsApi.index.$get, 200>['items'][number];
