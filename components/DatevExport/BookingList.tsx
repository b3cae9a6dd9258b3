import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { type Range, usePreviewRows } from '@/hooks/useExports';

import { BookingRow } from './BookingRow';

interface BookingListProps {
	range: Range;
	account?: string;
}

export function BookingList({ range, account }: BookingListProps) {
	const { t } = useTranslation('datev');
	return (
		<PagedList
			list={usePreviewRows(range, account)}
			isRuled
			empty={<EmptyState icon='list-outline' title={t('export.nothing')} />}
			renderItem={(row) => <BookingRow row={row} />}
		/>
	);
}
