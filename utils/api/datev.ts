import type { adviserRoutes, exportRoutes } from '@/server/datev/routes';
import { hc, transport } from '@/utils/api/client';

export type { AdviserView as Adviser } from '@/server/datev/adviser';
export type { ExportView as DatevExport } from '@/server/datev/exportLog';
export type { AccountView as Account } from '@/server/datev/overrides';
export type { PartnerView as Partner } from '@/server/datev/partnerNumbers';
export type { ExportCheck, RowView as PreviewRow } from '@/server/datev/preview';

export const adviserApi = hc<typeof adviserRoutes>('/adviser', transport);
export const exportsApi = hc<typeof exportRoutes>('/exports', transport);
