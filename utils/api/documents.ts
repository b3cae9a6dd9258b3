import type { documentRoutes } from '@/server/documents/routes';
import type { expenseRoutes, movementRoutes, supplierRoutes } from '@/server/expenses/routes';

import { type Answer, hc, transport } from './client';

export const documentsApi = hc<typeof documentRoutes>('/documents', transport);
export const expensesApi = hc<typeof expenseRoutes>('/expenses', transport);
export const movementsApi = hc<typeof movementRoutes>('/movements', transport);
export const suppliersApi = hc<typeof supplierRoutes>('/suppliers', transport);

export const documentApi = documentsApi[':id'];

export type ListedDocument = Answer<typeof documentsApi.index.$get, 200>['items'][number];
export type DocumentDetail = Answer<typeof documentApi.$get, 200>;
export type Explanation = Answer<typeof documentApi.explanation.$get, 200>;
export type Movement = Answer<typeof movementsApi.index.$get, 200>['items'][number];
