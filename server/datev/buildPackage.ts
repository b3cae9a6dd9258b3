import { type Zippable, zipSync } from 'fflate';

import { regimeOn } from '@/domain/business/regimes';
import { getBusiness } from '@/server/business/business';
import type { Scope } from '@/server/records/scope';
import { renderCoverSheet } from '@/templates/datev/coverSheet';

import { attachmentsOf } from './attachments';
import { openItems, shiftedVat, vatSums } from './coverFigures';
import { csvFiles } from './csvFiles';
import { documentPackages, type NamedFiles } from './documentPackages';
import { type DueRows, dueRows } from './dueRows';
import type { Selection } from './pending';
import type { Progress } from './running';

const STEPS = { rows: [0, 30], documents: [30, 80], package: [80, 100] } as const;

function progressOf(step: Progress['step'], share: number): Progress {
	const [from, to] = STEPS[step];
	return { step, percent: Math.floor(from + (to - from) * share) };
}

function coverOf(scope: Scope, selection: Selection, due: DueRows) {
	const { profile, regimes } = getBusiness(scope);
	const { settings } = due.arrangement;
	return {
		business: profile.name,
		today: scope.today,
		range: selection,
		settings,
		regime: regimeOn(regimes, selection.to),
		years: due.bookkeeper.usedYears().sort((a, b) => a.year - b.year),
		vatSums: vatSums(scope, selection),
		shifted: shiftedVat(scope, selection, settings.withTaxPeriods),
		openItems: openItems(scope, selection, due),
	};
}

/** Only the CSV files gain from compression. */
function zipOf(files: NamedFiles, mtime: Date): Uint8Array {
	const entries: Zippable = {};
	for (const [name, bytes] of Object.entries(files)) {
		entries[name] = [bytes, { level: name.endsWith('.csv') ? 4 : 0 }];
	}
	return zipSync(entries, { mtime });
}

/** Makes the ZIP for the adviser. It only reads, so it can run in a process of its own. */
export async function buildPackage(
	scope: Scope,
	selection: Selection,
	onProgress: (progress: Progress) => void,
) {
	const report = (step: Progress['step']) => (share: number) => onProgress(progressOf(step, share));
	const due = dueRows(scope, selection);
	const { settings } = due.arrangement;
	const { files, guids, rowCount, balances } = csvFiles(scope, due, selection, report('rows'));
	const attachments = settings.withDocuments ? await attachmentsOf(scope, guids) : [];
	const documents = documentPackages(scope, settings, attachments, report('documents'));
	report('package')(0);
	const cover = coverOf(scope, selection, due);
	const documentCount = attachments.length;
	const coverSheet = await renderCoverSheet({ ...cover, rowCount, balances, documentCount });
	report('package')(0.5);
	return {
		bytes: zipOf({ 'Deckblatt.pdf': coverSheet, ...files, ...documents }, new Date(scope.now)),
		rowCount,
		years: cover.years,
		partnerIds: cover.years.flatMap(({ year }) => due.bookkeeper.usedPartners(year)),
	};
}

export type BuiltPackage = Awaited<ReturnType<typeof buildPackage>>;
