import { useTranslation } from 'react-i18next';

import type { DocSummary } from '@/utils/api/sales';

/** "Invoice RE2027-4", or for a draft its kind alone. */
export function useDocTitle() {
	const { t } = useTranslation('sales');
	return ({ kind, number }: Pick<DocSummary, 'kind' | 'number'>) =>
		[t(`kinds.${kind}`), number].filter(Boolean).join(' ');
}
