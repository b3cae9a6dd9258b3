import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { documentReadings, documents, documentTranslations } from '@/db/tables/documents';
import { files } from '@/db/tables/files';
import type { Reading } from '@/domain/reading/reading';
import { getBusiness } from '@/server/business/business';
import { supplierWithVatId } from '@/server/expenses/suppliers';
import { readFile } from '@/server/files/files';
import { refuse } from '@/server/http/refusal';
import type { ReadingJob, ReadingResult } from '@/server/reading/reader';
import { logEvent } from '@/server/records/events';
import { findRecord } from '@/server/records/records';
import { businessScope, type Scope, visible } from '@/server/records/scope';
import type { Services } from '@/server/services';

import { changeDocument, type Document, refuseIfBooked } from './documents';

function jobFor(scope: Scope, fileKey: string): ReadingJob {
	const { name, vatId = null, state } = getBusiness(scope).profile;
	const context = { today: scope.today, ownName: name, ownVatId: vatId, state };
	return { bytes: readFile(scope, fileKey).bytes, context };
}

function storeReading({ db, businessId }: Scope, documentId: string, reading: Reading): void {
	db.delete(documentTranslations).where(eq(documentTranslations.documentId, documentId)).run();
	db.insert(documentReadings)
		.values({ businessId, documentId, reading })
		.onConflictDoUpdate({ target: documentReadings.documentId, set: { reading } })
		.run();
}

function readFields(scope: Scope, document: Document, reading: Reading) {
	const { docDate, number, gross, vat, currency, vatId } = reading;
	// A logo cannot be read, but the VAT ID beneath it names a supplier who is known.
	const known =
		vatId && reading.source !== 'eInvoice' ? supplierWithVatId(scope, vatId) : undefined;
	return {
		...{ docDate, number, gross, vat, currency },
		status: 'review' as const,
		kind: document.kind ?? reading.kind,
		supplier: known?.name ?? reading.supplier,
	};
}

/** Someone may have booked, filed or deleted the document meanwhile; that stands. */
function finish(scope: Scope, id: string, result: ReadingResult): void {
	const document = findRecord(scope, documents, id);
	if (!document?.fileKey) return;
	const isWaiting = document.status === 'analysing';
	if (result.fault) {
		if (result.detail) console.error(`Reading document ${id} failed: ${result.detail}`);
		if (isWaiting) changeDocument(scope, document, { status: 'failed', failure: result.fault });
		return logEvent(scope, id, 'readingFailed', { fault: result.fault });
	}
	const { reading, contentType, fileHash } = result;
	storeReading(scope, id, reading);
	if (contentType) {
		scope.db
			.update(files)
			.set({ contentType })
			.where(visible(scope, files, eq(files.id, document.fileKey)))
			.run();
	}
	changeDocument(scope, document, {
		...(isWaiting && readFields(scope, document, reading)),
		deadlines: reading.deadlines,
		lastDeadline: reading.deadlines.at(-1)?.date ?? null,
		fingerprint: reading.tillId ?? fileHash,
	});
	logEvent(scope, id, 'read', { source: reading.source });
}

function readInBackground(services: Services, { id, businessId }: Document, fileKey: string): void {
	const scope = () => businessScope(services, businessId);
	const store = (result: ReadingResult) => atomically(services, () => finish(scope(), id, result));
	services
		.reader(() => jobFor(scope(), fileKey))
		.then(store)
		.catch((error) => store({ fault: 'readingStopped', detail: String(error) }))
		.catch(console.error);
}

export function startAnalysis(scope: Scope, document: Document): Document {
	refuseIfBooked(document);
	if (!document.fileKey) refuse('fileKey', 'required');
	if (document.status === 'analysing') return document;
	const analysing = changeDocument(scope, document, { status: 'analysing', failure: null });
	readInBackground(scope, analysing, document.fileKey);
	return analysing;
}

/** After a restart, reading goes on by itself; a translation takes long, so it waits to be asked. */
export function resumeAnalyses(services: Services): void {
	const { db } = services;
	db.update(documentTranslations)
		.set({ status: 'failed' })
		.where(eq(documentTranslations.status, 'working'))
		.run();
	for (const document of db
		.select()
		.from(documents)
		.where(eq(documents.status, 'analysing'))
		.all()) {
		if (document.fileKey) readInBackground(services, document, document.fileKey);
	}
}
