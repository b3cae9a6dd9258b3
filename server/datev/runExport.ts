import { atomically } from '@/db/connection';
import { datevExports } from '@/db/tables/datev';
import type { ExportRange } from '@/domain/datev/schemas';
import { storeFile } from '@/server/files/files';
import { Refusal, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { createOnce, findRecord, insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { getAdviser } from './adviser';
import type { BuiltPackage } from './buildPackage';
import { obstacles } from './checks';
import { dueRows } from './dueRows';
import type { DatevExport } from './exportLog';
import { buildInBackground } from './inBackground';
import { assignNumbers, fixNumbers } from './partners';
import { markExported, select, type Selection } from './pending';
import { laneOf, type Progress } from './running';

function hasRows(scope: Scope, selection: Selection): boolean {
	for (const rows of dueRows(scope, selection).pages()) if (rows.length > 0) return true;
	return false;
}

/** The package, the marks on its postings and the log entry are stored together or not at all. */
function store(scope: Scope, record: DatevExport, selection: Selection, built: BuiltPackage) {
	const { consultantNo, clientNo } = getAdviser(scope);
	const name = `DATEV_${consultantNo}_${clientNo}_bis_${selection.to}.zip`;
	const file = { name, contentType: 'application/zip', bytes: built.bytes, isOwnerOnly: true };
	return atomically(scope, () => {
		fixNumbers(scope, built.partnerIds, record.id);
		logEvent(scope, record.id, 'exported', { count: built.rowCount });
		return updateRecord(scope, datevExports, record, {
			status: 'done',
			count: built.rowCount,
			years: built.years,
			fileKey: storeFile(scope, file).id,
			firstPendingId: markExported(scope, selection, record.id),
		});
	});
}

async function complete(scope: Scope, record: DatevExport, selection: Selection) {
	const lane = laneOf(scope);
	const onProgress = (progress: Progress) => void (lane.running = { id: record.id, progress });
	onProgress({ step: 'rows', percent: 0 });
	try {
		return store(scope, record, selection, await buildInBackground(scope, selection, onProgress));
	} catch (error) {
		const failure = error instanceof Refusal ? error.findings[0] : null;
		updateRecord(scope, datevExports, record, { status: 'failed', failure });
		throw error;
	} finally {
		lane.running = null;
	}
}

async function exportNow(scope: Scope, input: ExportRange & { id?: string }) {
	const { from = null, to } = input;
	const values = {
		status: 'running',
		from,
		to,
		withPayments: getAdviser(scope).withPayments,
	} as const;
	const begin = () =>
		createOnce(scope, datevExports, input, (id) => insertRecord(scope, datevExports, values, id));
	const known = input.id && findRecord(scope, datevExports, input.id) && begin();
	if (known && known.fileKey) return known;
	assignNumbers(scope);
	const selection = select(scope, input);
	refuseIfAny(obstacles(scope, selection));
	if (!hasRows(scope, selection)) return null;
	// A failed export is tried again under its id.
	const record = known ? updateRecord(scope, datevExports, known, values) : begin();
	return complete(scope, record, selection);
}

/** Gives null where there is nothing to hand over. A second export waits for the first. */
export const runExport = (scope: Scope, input: ExportRange & { id?: string }) =>
	laneOf(scope).mutex.runExclusive(() => exportNow(scope, input));
