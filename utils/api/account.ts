import type { authRoutes, meRoutes } from '@/server/accounts/routes';
import type { restoreRoutes } from '@/server/backup/routes';
import type { businessRoutes } from '@/server/business/routes';
import type { healthRoutes } from '@/server/health';
import { type Answer, hc, transport } from '@/utils/api/client';

export const authApi = hc<typeof authRoutes>('/auth', transport);
export const businessApi = hc<typeof businessRoutes>('/business', transport);
export const healthApi = hc<typeof healthRoutes>('/health', transport);
export const meApi = hc<typeof meRoutes>('/me', transport);
export const restoreApi = hc<typeof restoreRoutes>('/restore', transport);

export type Business = Answer<typeof businessApi.index.$get>;
export type Me = Answer<typeof meApi.index.$get>;
export type UnconfirmedRestore = NonNullable<Answer<typeof restoreApi.index.$get>['unconfirmed']>;
