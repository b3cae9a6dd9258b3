import type { itemRoutes } from '@/server/catalogue/routes';
import { type Answer, hc, transport } from '@/utils/api/client';

export const itemsApi = hc<typeof itemRoutes>('/items', transport);

export type Item = Answer<typeof itemsApi.index.$get, 200>['items'][number];
