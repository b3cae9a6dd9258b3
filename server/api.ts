import { Hono } from 'hono';

import { authRoutes, meRoutes } from './accounts/routes';
import { bankRoutes } from './bank/routes';
import { businessRoutes } from './business/routes';
import { itemRoutes } from './catalogue/routes';
import { customerRoutes } from './customers/routes';
import { adviserRoutes, exportRoutes } from './datev/routes';
import { documentRoutes } from './documents/routes';
import { expenseRoutes, movementRoutes, supplierRoutes } from './expenses/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './health';
import type { ApiEnv } from './http/access';
import { assignmentRoutes } from './team/assignments/routes';
import { memberRoutes } from './team/members/routes';
import { timeEntryRoutes } from './team/time/routes';
import { taxRoutes } from './tax/routes';

/** Everything under `/api`. The app's typed clients take each subject's routes, not this sum. */
export const api = new Hono<ApiEnv>();

api.route('/adviser', adviserRoutes);
api.route('/assignments', assignmentRoutes);
api.route('/auth', authRoutes);
api.route('/bank', bankRoutes);
api.route('/business', businessRoutes);
api.route('/customers', customerRoutes);
api.route('/documents', documentRoutes);
api.route('/expenses', expenseRoutes);
api.route('/exports', exportRoutes);
api.route('/files', fileRoutes);
api.route('/health', healthRoutes);
api.route('/items', itemRoutes);
api.route('/me', meRoutes);
api.route('/members', memberRoutes);
api.route('/time-entries', timeEntryRoutes);
api.route('/movements', movementRoutes);
api.route('/suppliers', supplierRoutes);
api.route('/tax', taxRoutes);
