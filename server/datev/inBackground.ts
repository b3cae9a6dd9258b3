import { startWorker } from '@/server/background';
import { Refusal } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import type { BuiltPackage } from './buildPackage';
import type { Selection } from './pending';
import type { Progress } from './running';

export interface Job {
	databaseFile: string;
	actor: Pick<Scope, 'businessId' | 'memberId' | 'role' | 'now' | 'today'>;
	selection: Selection;
}

export type Report =
	{ progress: Progress } | { built: BuiltPackage } | { findings: Refusal['findings'] };

export async function buildInBackground(
	scope: Scope,
	selection: Selection,
	onProgress: (progress: Progress) => void,
): Promise<BuiltPackage> {
	const { db, businessId, memberId, role, now, today } = scope;
	// No other process can open the in-memory database of the demo.
	if (db.$client.memory) {
		const { buildPackage } = await import('./buildPackage');
		return buildPackage(scope, selection, onProgress);
	}
	const worker = startWorker('datev/datevExport');
	const actor = { businessId, memberId, role, now, today };
	return new Promise<BuiltPackage>((resolve, reject) => {
		worker.on('message', (report: Report) => {
			if ('progress' in report) onProgress(report.progress);
			else if ('built' in report) resolve(report.built);
			else reject(new Refusal(report.findings));
		});
		worker.on('error', reject);
		worker.on('exit', (code, signal) => reject(new Error(`The export ended: ${code ?? signal}`)));
		worker.send({ databaseFile: db.$client.name, actor, selection } satisfies Job);
	}).finally(() => worker.kill());
}
