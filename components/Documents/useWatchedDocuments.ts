import { useState } from 'react';

import { useDocuments } from '@/hooks/useDocuments';

/** A list that keeps refreshing while one of its documents is being read. */
export function useWatchedDocuments(filter: Parameters<typeof useDocuments>[0]) {
	const [isPolling, setIsPolling] = useState(false);
	const list = useDocuments(filter, isPolling);
	const isReading = list.items.some(({ status }) => status === 'analysing');
	if (isReading !== isPolling) setIsPolling(isReading);
	return list;
}
