import type { FetchQueryOptions } from '@tanstack/react-query';

import { businessQuery } from '@/hooks/useBusiness';
import { customerQuery } from '@/hooks/useCustomers';
import { salesDocQuery } from '@/hooks/useSalesDoc';
import { textsQuery } from '@/hooks/useTexts';
import type { DocType } from '@/domain/sales/content';
import { ApiError, NetworkError } from '@/utils/api/errors';
import { queryClient } from '@/utils/api/queryClient';
import type { SalesDoc } from '@/utils/api/sales';

import { waitingEntry } from './draftWriter';
import { type Base, readKeptInput } from './keptInput';
import { type Circumstances, proposalFor } from './proposals';
import { contentOf, fingerprintOf } from './reading';
import { type EditorValues, toValues } from './values';

export interface DraftAddress {
	id: string;
	/** Given for a draft that may not exist yet. */
	start?: { type: DocType; customerId?: string; isFresh: boolean };
}

export interface OpenedDraft extends Circumstances {
	id: string;
	doc: SalesDoc | undefined;
	values: EditorValues;
	base: Base;
}

/** Fresh from the server, or without a connection what the device last saw. */
async function latest<Data>(query: FetchQueryOptions<Data, Error, Data, string[]>): Promise<Data> {
	try {
		return await queryClient.fetchQuery(query);
	} catch (error) {
		const cached = queryClient.getQueryData<Data>(query.queryKey);
		if (error instanceof NetworkError && cached) return cached;
		throw error;
	}
}

function orNothing(error: unknown): undefined {
	if (error instanceof NetworkError || (error instanceof ApiError && error.status === 404)) return;
	throw error;
}

function startFrom(source: Parameters<typeof contentOf>[0], version: number | null) {
	const content = contentOf(source);
	return { values: toValues(content), base: { version, ours: [fingerprintOf(content)] } };
}

/** The newest state wins: input kept on the device, then the outbox, then the server. */
async function findDraft({ id, start }: DraftAddress) {
	const kept = await readKeptInput(id);
	const waiting = waitingEntry(id)?.body as Partial<SalesDoc> | undefined;
	const loading = latest(salesDocQuery(id));
	const doc = await (start || kept || waiting ? loading.catch(orNothing) : loading);
	const source = waiting ? ({ ...doc, ...waiting } as SalesDoc) : doc;
	const input = kept ?? (source && startFrom(source, source.version ?? 1));
	return { doc, input, type: source?.type, isUnsaved: Boolean(kept ?? waiting) };
}

/** All that the editor starts from, or null if the document is issued and nothing typed is left over. */
export async function openDraft(address: DraftAddress): Promise<OpenedDraft | null> {
	const { id, start } = address;
	const [found, { regimes }, texts = []] = await Promise.all([
		start?.isFresh ? undefined : findDraft(address),
		latest(businessQuery),
		latest(textsQuery).catch(orNothing),
	]);
	const doc = found?.doc;
	if (doc && doc.status !== 'draft' && !found.isUnsaved) return null;
	const customerId = found?.input ? found.input.values.customerId : start?.customerId;
	const customer = customerId ? await latest(customerQuery(customerId)).catch(orNothing) : null;
	const type = found?.type ?? start?.type ?? 'invoice';
	const circumstances = { type, regimes, texts, customer: customer ?? null };
	const blank = { ...proposalFor(circumstances, {}), customerId: customer?.id ?? null, lines: [] };
	return { ...circumstances, id, doc, ...(found?.input ?? startFrom(blank, null)) };
}
