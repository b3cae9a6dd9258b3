import type { taxRoutes } from '@/server/tax/routes';
import { type Answer, hc, transport } from '@/utils/api/client';

export const taxApi = hc<typeof taxRoutes>('/tax', transport);

export type TaxPeriod = Answer<(typeof taxApi.periods)[':period']['$get'], 200>;
export type TaxReturn = TaxPeriod['returns'][number];
export type VatPeriodRow = Answer<typeof taxApi.periods.$get, 200>['items'][number];
export type TaxSettings = Answer<typeof taxApi.settings.$get, 200>;
