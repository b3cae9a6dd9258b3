import { isDeepStrictEqual } from 'node:util';

import { atomically } from '@/db/connection';
import { planImport } from '@/domain/imports/plan';
import type { ImportInput } from '@/domain/imports/schemas';
import { type Table, toTable } from '@/domain/imports/table';
import { MAX_IMPORT_ROWS } from '@/domain/sheets';
import { readFile } from '@/server/files/files';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import type { Scope } from '@/server/records/scope';
import { readSheet } from '@/server/spreadsheets/readSheet';

import { CUSTOMER_LIST, ITEM_LIST, type List } from './lists';

const SHOWN_ROWS = 20;
const SHOWN_FAULTS = 200;

async function readTable(scope: Scope, input: ImportInput): Promise<Table> {
	const table = toTable(await readSheet(readFile(scope, input.fileKey).bytes), input);
	if (table.rows.length === 0) refuse('fileKey', 'emptyFile');
	if (table.rows.length > MAX_IMPORT_ROWS) {
		refuse('fileKey', 'rowLimit', { params: { max: MAX_IMPORT_ROWS } });
	}
	return table;
}

interface Job {
	scope: Scope;
	table: Table;
	input: ImportInput;
}

const planOf = <Fields, Stored extends Fields>(list: List<Fields, Stored>, job: Job) =>
	planImport(
		job.table,
		list.reader(job.table, job.input),
		list.all(job.scope),
		job.input.duplicates,
	);

/** What an import would do. It stores nothing. */
export async function previewImport(scope: Scope, input: ImportInput) {
	const table = await readTable(scope, input);
	const job = { scope, table, input };
	const plan = input.kind === 'items' ? planOf(ITEM_LIST, job) : planOf(CUSTOMER_LIST, job);
	return {
		hasHeader: table.hasHeader,
		columns: table.columns,
		columnFaults: plan.columnFaults,
		counts: {
			added: plan.additions.length,
			updated: plan.updates.length,
			duplicates: plan.duplicates.length,
			faulty: new Set(plan.faults.map(({ row }) => row)).size,
		},
		faults: plan.faults.slice(0, SHOWN_FAULTS),
		additions: plan.additions.slice(0, SHOWN_ROWS),
		duplicates: plan.duplicates.slice(0, SHOWN_ROWS),
	};
}

const changesNothing = (record: object, fields: object) =>
	isDeepStrictEqual({ ...record, ...fields }, { ...record });

function store<Fields extends object, Stored extends Fields>(list: List<Fields, Stored>, job: Job) {
	const { scope, table, input } = job;
	const { columnFaults, faults, additions, updates } = planOf(list, job);
	refuseIfAny(columnFaults);
	refuseIfAny(
		faults.slice(0, SHOWN_FAULTS).map(({ row, field, code, params }) => {
			return { field: [`rows.${row - 1}`, field].filter(Boolean).join('.'), code, params };
		}),
	);
	list.add(
		scope,
		additions.map(({ fields }) => fields),
	);
	for (const { record, fields } of updates) {
		if (!changesNothing(record, fields)) list.change(scope, record, fields);
	}
	const [added, updated] = [additions.length, updates.length];
	const counts = { added, updated, skipped: table.rows.length - added - updated };
	logEvent(scope, input.fileKey, 'imported', { kind: input.kind, ...counts });
	return counts;
}

/** Stores every row or, if one is faulty, none. */
export async function runImport(scope: Scope, input: ImportInput) {
	const job = { scope, table: await readTable(scope, input), input };
	return atomically(scope, () =>
		input.kind === 'items' ? store(ITEM_LIST, job) : store(CUSTOMER_LIST, job),
	);
}
