import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/utils/api/errors';
import { refreshQueries } from '@/utils/api/queryClient';
import { notify, notifyError } from '@/utils/notices';

interface ActionOptions<Input, Result> {
	/** The notice to show afterwards. */
	success?: string;
	onSuccess?: (result: Result, input: Input) => unknown;
}

/** A write behind a button: refreshes the screens on success, and shows why it failed. */
export function useAction<Result, Input = void>(
	perform: (input: Input) => Promise<Result>,
	{ success, onSuccess }: ActionOptions<Input, Result> = {},
) {
	const { t } = useTranslation();
	const mutation = useMutation({
		mutationFn: (input: Input) => perform(input),
		onSuccess: async (result, input) => {
			if (success) notify(success);
			await onSuccess?.(result, input);
			await refreshQueries();
		},
		onError: (error, input): void => {
			const retry = { label: t('retry'), onPress: () => mutation.mutate(input) };
			notifyError(error, error instanceof NetworkError ? retry : undefined);
			void refreshQueries();
		},
	});
	return {
		run: mutation.mutate,
		isBusy: mutation.isPending,
		error: mutation.error,
		result: mutation.data,
	};
}
