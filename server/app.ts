import { Hono } from 'hono';
import { except } from 'hono/combine';
import { languageDetector } from 'hono/language';
import { secureHeaders } from 'hono/secure-headers';

import { api } from './api';
import type { ApiEnv } from './http/access';
import { handleError } from './http/errors';
import { limitBody } from './http/input';
import { refuse } from './http/refusal';
import { SERVER_LANGUAGES } from './i18n';
import { quotePageRoutes } from './quotePage/routes';
import type { Services } from './services';

const JSON_LIMIT_MB = 2;

const apiHeaders = secureHeaders({
	contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"], sandbox: [] },
});

const detectLanguage = languageDetector({
	order: ['header'],
	caches: false,
	supportedLanguages: SERVER_LANGUAGES,
	fallbackLanguage: 'en',
});

/** The server without the web app's files. */
export function createApp(services: Services) {
	const app = new Hono<ApiEnv>();
	app.use(detectLanguage, (c, next) => {
		c.set('services', services);
		return next();
	});
	app.use('/api/*', apiHeaders, (c, next) => {
		c.header('Cache-Control', 'no-store');
		return next();
	});
	app.use(except('/api/files', limitBody(JSON_LIMIT_MB)));
	app.route('/q', quotePageRoutes);
	app.route('/api', api);
	app.all('/api/*', () => refuse('', 'notFound', { status: 404 }));
	app.onError(handleError);
	return app;
}
