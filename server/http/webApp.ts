import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { packagePath } from '@/server/paths';

const root = packagePath('dist/web');

/** These carry a hash of their content in their name. */
const isImmutable = (path: string) => /^\/(_expo\/static|assets)\//.test(path);

const pageHeaders = secureHeaders({
	contentSecurityPolicy: {
		defaultSrc: ["'self'"],
		// React Native Web writes its styles into the page.
		styleSrc: ["'self'", "'unsafe-inline'"],
		imgSrc: ["'self'", 'data:', 'blob:'],
		connectSrc: ["'self'", 'data:', 'blob:'],
		frameSrc: ["'self'", 'blob:'],
		objectSrc: ['blob:'],
		baseUri: ["'none'"],
		formAction: ["'self'"],
		frameAncestors: ["'self'"],
	},
});

/** The built web app. Any path that is no file is one of its screens. */
export const webApp = () =>
	new Hono()
		.use(pageHeaders, async (c, next) => {
			await next();
			const isCached = c.res.ok && isImmutable(c.req.path);
			c.header('Cache-Control', isCached ? 'public, max-age=31536000, immutable' : 'no-cache');
		})
		.get('*', serveStatic({ root, precompressed: true }))
		.get('*', (c, next) => (isImmutable(c.req.path) ? c.notFound() : next()))
		.get('*', serveStatic({ root, path: 'index.html' }));
