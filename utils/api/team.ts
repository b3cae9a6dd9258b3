import type { assignmentRoutes } from '@/server/team/assignments/routes';
import type { billingRoutes } from '@/server/team/billing/routes';
import type { memberRoutes } from '@/server/team/members/routes';
import type { deviceRoutes } from '@/server/team/notices/routes';
import type { payrollRoutes } from '@/server/team/payroll/routes';
import type { timeEntryRoutes } from '@/server/team/time/routes';

import { hc, transport } from './client';

export type { AssignmentView as Assignment } from '@/server/team/assignments/assignments';
export type { UnbilledJob } from '@/server/team/billing/unbilled';
export type { MemberView as Member } from '@/server/team/members/members';
export type { PayrollMonth } from '@/server/team/payroll/month';
export type { TimeEntryView as TimeEntry } from '@/server/team/time/entries';

export const assignmentsApi = hc<typeof assignmentRoutes>('/assignments', transport);
export const billingApi = hc<typeof billingRoutes>('/', transport);
export const devicesApi = hc<typeof deviceRoutes>('/devices', transport);
export const membersApi = hc<typeof memberRoutes>('/members', transport);
export const payrollApi = hc<typeof payrollRoutes>('/payroll', transport);
export const timeEntriesApi = hc<typeof timeEntryRoutes>('/time-entries', transport);
