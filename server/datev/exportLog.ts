import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { datevExports, exportedPostings, partnerAccounts } from '@/db/tables/datev';
import type { ListQuery } from '@/domain/fields';
import type { Finding } from '@/domain/findings';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { listPage, mapPage } from '@/server/records/pages';
import { updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { latestExport } from './pending';
import { laneOf, refuseWhileRunning } from './running';

export type DatevExport = typeof datevExports.$inferSelect;

const INTERRUPTED: Finding = { field: '', code: 'exportInterrupted' };

export function exportView(scope: Scope, record: DatevExport, latestId = latestExport(scope)?.id) {
	const { id, version, createdAt, from, to, count, fileKey, mailedTo, mailedAt } = record;
	const { running } = laneOf(scope);
	const progress = running?.id === id ? running.progress : null;
	// One that is stored as running, but that this process knows nothing of, died in a restart.
	const status = record.status === 'running' && !progress ? 'failed' : record.status;
	return {
		...{ id, version, createdAt, from, to, count, fileKey, mailedTo, mailedAt, status, progress },
		failure: status === 'failed' ? (record.failure ?? INTERRUPTED) : null,
		canWithdraw: id === latestId,
	};
}

export type ExportView = ReturnType<typeof exportView>;

export function listExports(scope: Scope, query: ListQuery) {
	const latestId = latestExport(scope)?.id ?? '';
	const newestFirst = { sort: datevExports.createdAt, descending: true };
	const page = listPage(scope, datevExports, query, newestFirst);
	return mapPage(page, (record) => exportView(scope, record, latestId));
}

/** Makes its postings pending again. Its package stays on record. */
export function withdrawExport(scope: Scope, record: DatevExport): DatevExport {
	if (record.status === 'withdrawn') return record;
	refuseWhileRunning(scope);
	return atomically(scope, () => {
		if (latestExport(scope)?.id !== record.id) refuse('', 'notLatestExport', { status: 409 });
		scope.db.delete(exportedPostings).where(eq(exportedPostings.exportId, record.id)).run();
		scope.db
			.update(partnerAccounts)
			.set({ exportId: null })
			.where(visible(scope, partnerAccounts, eq(partnerAccounts.exportId, record.id)))
			.run();
		logEvent(scope, record.id, 'withdrawn');
		return updateRecord(scope, datevExports, record, { status: 'withdrawn' });
	});
}
