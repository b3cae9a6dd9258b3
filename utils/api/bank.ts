import type { bankRoutes } from '@/server/bank/routes';

import { hc, transport } from './client';

export const bankApi = hc<typeof bankRoutes>('/bank', transport);
