import type { homeRoutes } from '@/server/home/routes';
import { type Answer, hc, transport } from '@/utils/api/client';

export const homeApi = hc<typeof homeRoutes>('/home', transport);

export type HomeFigures = Answer<typeof homeApi.index.$get>;
