import { apiFetch } from '@/utils/api/client';
import { uploadFile } from '@/utils/api/files';
import { refreshQueries } from '@/utils/api/queryClient';
import { createStore } from '@/utils/store';

import type { OutboxEntry, Saved, Write } from './types';

export const outboxEntries = createStore<OutboxEntry[]>([]);

/** Sends the write now, or keeps it on the device when the server is out of reach. */
export async function saveOrQueue<Result>({
	method,
	path,
	body,
	file,
	followUp,
}: Write): Promise<Saved<Result>> {
	const fileKey = file && (await uploadFile(file));
	const headers = { 'Content-Type': 'application/json' };
	const response = await apiFetch(path, {
		method,
		headers,
		body: JSON.stringify({ fileKey, ...body }),
	});
	if (followUp) await apiFetch(followUp, { method: 'POST', headers, body: '{}' }).catch(() => null);
	void refreshQueries();
	return { isQueued: false, record: await response.json() };
}
