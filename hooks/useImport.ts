import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { ImportInput } from '@/domain/imports/schemas';
import { useAction } from '@/hooks/useAction';
import { unwrap } from '@/utils/api/client';
import { type ImportResult, importsApi } from '@/utils/api/imports';

/** What importing an uploaded file would do, and doing it. */
export function useImport(json: ImportInput, onDone: (result: ImportResult) => void) {
	const commit = useAction(() => unwrap(importsApi.index.$post({ json })), { onSuccess: onDone });
	const preview = useQuery({
		queryKey: ['file', 'import', json],
		queryFn: () => unwrap(importsApi.preview.$post({ json })),
		placeholderData: keepPreviousData,
		refetchOnWindowFocus: false,
		enabled: !commit.isBusy,
	});
	return { preview, commit };
}
