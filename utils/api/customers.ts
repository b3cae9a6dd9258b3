import type { customerRoutes } from '@/server/customers/routes';
import { type Answer, hc, transport } from '@/utils/api/client';

export const customersApi = hc<typeof customerRoutes>('/customers', transport);

export type Customer = Answer<typeof customersApi.index.$get, 200>['items'][number];
export type CustomerDetail = Answer<(typeof customersApi)[':id']['$get'], 200>;
