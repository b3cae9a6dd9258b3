import { useMemo } from 'react';

import { outboxEntries } from '@/utils/outbox';
import type { OutboxEntry, OutboxKind } from '@/utils/outbox/types';
import { useStore } from '@/utils/store';

/** The records that wait on this device, oldest first, each with its latest body. */
export function useWaiting<Body = Record<string, unknown>>(kind?: OutboxKind) {
	const entries = useStore(outboxEntries);
	return useMemo(
		() =>
			entries.filter((entry) => !kind || entry.kind === kind) as (OutboxEntry & { body: Body })[],
		[entries, kind],
	);
}
