import { Hono } from 'hono';

import { authRoutes, meRoutes } from './accounts/routes';
import { bankRoutes } from './bank/routes';
import { businessRoutes } from './business/routes';
import { itemRoutes } from './catalogue/routes';
import { contractRoutes } from './contracts/routes';
import { customerRoutes } from './customers/routes';
import { adviserRoutes, exportRoutes } from './datev/routes';
import { documentRoutes } from './documents/routes';
import { expenseRoutes, movementRoutes, supplierRoutes } from './expenses/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './health';
import { homeRoutes } from './home/routes';
import type { ApiEnv } from './http/access';
import { docRoutes, receivableRoutes } from './sales/routes';
import { taxRoutes } from './tax/routes';
import { assignmentRoutes } from './team/assignments/routes';
import { memberRoutes } from './team/members/routes';
import { timeEntryRoutes } from './team/time/routes';
import { textRoutes } from './texts/routes';

/** Everything under `/api`. The app's typed clients take each subject's routes, not this sum. */
export const api = new Hono<ApiEnv>();

api.route('/adviser', adviserRoutes);
api.route('/assignments', assignmentRoutes);
api.route('/auth', authRoutes);
api.route('/bank', bankRoutes);
api.route('/business', businessRoutes);
api.route('/contracts', contractRoutes);
api.route('/customers', customerRoutes);
api.route('/docs', docRoutes);
api.route('/documents', documentRoutes);
api.route('/expenses', expenseRoutes);
api.route('/exports', exportRoutes);
api.route('/files', fileRoutes);
api.route('/health', healthRoutes);
api.route('/home', homeRoutes);
api.route('/items', itemRoutes);
api.route('/me', meRoutes);
api.route('/members', memberRoutes);
api.route('/movements', movementRoutes);
api.route('/receivables', receivableRoutes);
api.route('/suppliers', supplierRoutes);
api.route('/tax', taxRoutes);
api.route('/texts', textRoutes);
api.route('/time-entries', timeEntryRoutes);
