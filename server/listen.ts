import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { createApp } from './app';
import { resumeAnalyses } from './documents/analyse';
import { startHousekeeping } from './housekeeping';
import { webApp } from './http/webApp';
import type { Services } from './services';

/** Serves API and web app until the process is told to stop, and gives the address. */
export async function listen(services: Services): Promise<string> {
	const { host, port } = services.config;
	const app = createApp(services).route('/', webApp());
	const server = serve({ fetch: app.fetch, hostname: host, port });
	await once(server, 'listening');
	resumeAnalyses(services);
	startHousekeeping(services);
	const stop = () => {
		services.db.$client.close();
		process.exit(0);
	};
	process.once('SIGINT', stop).once('SIGTERM', stop);
	const name = host.includes(':') ? `[${host}]` : host;
	return `http://${name}:${(server.address() as AddressInfo).port}`;
}
