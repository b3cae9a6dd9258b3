import { router } from 'expo-router';

import type { ConvertInput } from '@/domain/sales/schemas';
import { unwrap } from '@/utils/api/client';
import { ApiError, errorText } from '@/utils/api/errors';
import { docsApi, type DocSummary } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';
import { i18n } from '@/utils/i18n';

const isExcess = (error: unknown) =>
	error instanceof ApiError && (error.code === 'exceedsQuote' || error.code === 'exceedsQuantity');

/** Opens the draft that a quote converts to. More than was ordered is billed only after a question. */
export async function convert(
	quote: DocSummary,
	input: ConvertInput,
	onDone?: () => void,
): Promise<void> {
	try {
		const json = { ...input, version: quote.version };
		const draft = await unwrap(docsApi[':id'].convert.$post({ param: { id: quote.id }, json }));
		onDone?.();
		router.push(`/sales/${draft.id}`);
	} catch (error) {
		if (!isExcess(error)) throw error;
		const isWanted = await confirm({
			title: i18n.t('sales:convert.excess'),
			message: errorText(error),
			confirmLabel: i18n.t('sales:convert.billAnyway'),
		});
		if (!isWanted) throw error;
		await convert(quote, { ...input, allowExcess: true }, onDone);
	}
}
