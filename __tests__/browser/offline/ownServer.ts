import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A server that a test may stop and start again, on the same port and data. */
export async function ownServer() {
	const dataDir = mkdtempSync(join(tmpdir(), 'office-offline-'));
	let child;
	const server = {
		origin: '',
		async start() {
			const PORT = String(Number(process.env.TEST_PORT ?? 4100) + 50);
			child = spawn(process.execPath, ['dist/server/main.mjs'], {
				env: { ...process.env, PORT, DATA_DIR: dataDir },
				stdio: ['ignore', 'pipe', 'inherit'],
			});
			const [greeting] = await once(child.stdout, 'data');
			[server.origin] = /http:\S+/.exec(greeting);
		},
		async stop() {
			if (child.kill()) await once(child, 'exit');
		},
		async remove() {
			await server.stop();
			rmSync(dataDir, { recursive: true });
		},
	};
	await server.start();
	return server;
}
