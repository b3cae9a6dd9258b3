import type { ReactNode } from 'react';

import { LoadError } from '@/components/LoadError';
import { Loading } from '@/components/Loading';

interface QueryViewProps<Data> {
	query: { data: Data | undefined; error: unknown; refetch: () => unknown };
	children: (data: Data) => ReactNode;
}

/** Shows the data, also from the cache while offline; without any, a spinner or the error. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
	if (query.data !== undefined) return children(query.data);
	return query.error ? <LoadError error={query.error} onRetry={query.refetch} /> : <Loading />;
}
