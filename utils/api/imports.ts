import type { importRoutes } from '@/server/imports/routes';
import { type Answer, hc, transport } from '@/utils/api/client';

export const importsApi = hc<typeof importRoutes>('/imports', transport);

export type ImportPreview = Answer<typeof importsApi.preview.$post, 200>;
export type ImportResult = Answer<typeof importsApi.index.$post, 201>;
