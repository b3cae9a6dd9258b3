import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchFile } from '@/utils/api/files';

/** The bytes behind an API path. Those of a stored file never change, so they are fetched once. */
export const useFile = (path: string | undefined) =>
	useQuery({
		queryKey: ['file', path],
		queryFn: path ? () => fetchFile(path) : skipToken,
		staleTime: path?.startsWith('/files/') ? 'static' : 0,
		gcTime: 0,
		structuralSharing: false,
		refetchOnWindowFocus: false,
	});
