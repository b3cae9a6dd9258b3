import { Hono } from 'hono';

import { version } from '@/package.json';

import { isSignupOpen } from './accounts/users';
import { anyone, type ApiEnv } from './http/access';

/** Also tells the app, before sign-in, what this server can do. */
export const healthRoutes = new Hono<ApiEnv>().get('/', anyone, (c) => {
	const { services } = c.var;
	return c.json({
		status: 'ok',
		version,
		isDemo: services.isDemo,
		hasMail: services.mailer !== null,
		hasPublicUrl: services.config.publicUrl !== null,
		isSignupOpen: isSignupOpen(services),
	});
});
