import { connect } from '@/db/connection';
import { Refusal } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import { buildPackage } from './buildPackage';
import type { Job, Report } from './inBackground';

// Sending fails once the server is gone, and then nobody wants the package.
const report = (message: Report) =>
	process.send?.(message, (error: Error | null) => error && process.exit());

process.once('disconnect', () => process.exit());
process.once('message', async ({ databaseFile, actor, selection }: Job) => {
	// Building a package needs the database and none of the adapters.
	const scope = { ...actor, db: connect(databaseFile) } as Scope;
	try {
		report({ built: await buildPackage(scope, selection, (progress) => report({ progress })) });
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		report({ findings: error.findings });
	}
});
