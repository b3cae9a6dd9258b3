import { Hono } from 'hono';

import type { ApiEnv } from '@/server/http/access';

import { accountRoutes } from './accountRoutes';

export const bankRoutes = new Hono<ApiEnv>().route('/', accountRoutes);
