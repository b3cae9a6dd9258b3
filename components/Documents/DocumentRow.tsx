import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { DocumentKind } from '@/domain/documents/schemas';
import { useFormat } from '@/hooks/useFormat';
import type { ListedDocument } from '@/utils/api/documents';

import { StatusBadge } from './StatusBadge';

const ICONS: Record<DocumentKind, IconName> = {
	receipt: 'receipt-outline',
	incoming_invoice: 'document-text-outline',
	letter: 'mail-outline',
	other: 'document-outline',
};

interface DocumentRowProps {
	document: ListedDocument;
	/** Among expenses the category says more than the kind, and "booked" goes without saying. */
	isExpense?: boolean;
}

export function DocumentRow({ document, isExpense }: DocumentRowProps) {
	const { t } = useTranslation(['documents', 'expenses']);
	const format = useFormat();
	const { id, kind, category, docDate, gross, currency, fileKey } = document;
	const facts = [
		docDate && format.day(docDate),
		isExpense && category ? t(`expenses:categories.${category}`) : t(`kinds.${kind}`),
		!fileKey && t('noFile'),
	];
	return (
		<ListRow
			href={`/documents/${id}`}
			icon={ICONS[kind]}
			title={document.supplier ?? document.fileName ?? t(`kinds.${kind}`)}
			subtitle={facts.filter(Boolean).join(' · ')}
			value={gross ? format.money(gross, currency) : undefined}>
			{(!isExpense || Number(document.openTotal) !== 0) && <StatusBadge document={document} />}
		</ListRow>
	);
}
