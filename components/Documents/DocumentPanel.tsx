import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BookedCard } from '@/components/Expenses/BookedCard';
import { BookingCard } from '@/components/Expenses/BookingCard';
import { ExpensePayments } from '@/components/Expenses/ExpensePayments';
import { useSession } from '@/context/SessionContext';
import type { DocumentDetail } from '@/utils/api/documents';

import { AssistantCard } from './AssistantCard';
import { FactsCard } from './FactsCard';
import { ReadingState } from './ReadingState';
import { StatusBadge } from './StatusBadge';
import { useFileAway } from './useFileAway';

interface DocumentPanelProps {
	document: DocumentDetail;
	/** The form was asked for: to correct a booking, or to book a letter. */
	isBooking: boolean;
	onBooking: (isBooking: boolean) => void;
}

/** Beside the page: what is known of the document, and the next step. */
export function DocumentPanel({ document, isBooking, onBooking }: DocumentPanelProps) {
	const { t } = useTranslation(['documents', 'expenses']);
	const { isOffice } = useSession();
	const fileAway = useFileAway(document);
	const { id, status, kind, booking, duplicateOf, summary } = document;
	const isOpen = status === 'review' || status === 'failed' || status === 'uploaded';
	const isToBook = isOpen && kind !== 'letter';
	const hasForm = isOffice && status !== 'analysing' && (isBooking || isToBook);
	const close = () => onBooking(false);
	return (
		<>
			<StatusBadge document={document} />
			<ReadingState document={document} />
			{duplicateOf && (
				<Banner tone='warning' text={t('expenses:duplicate')}>
					<Button
						variant='outlined'
						label={t('showDuplicate')}
						href={`/documents/${duplicateOf.id}`}
					/>
				</Banner>
			)}
			{hasForm && (
				<BookingCard document={document} onDone={close} onCancel={isToBook ? undefined : close} />
			)}
			{!hasForm && booking && (
				<BookedCard
					document={document}
					booking={booking}
					onCorrect={isOffice ? () => onBooking(true) : undefined}
				/>
			)}
			{!hasForm && booking && isOffice && <ExpensePayments document={document} />}
			{summary && status !== 'analysing' && <AssistantCard id={id} />}
			{!hasForm && !booking && <FactsCard document={document} />}
			{isOpen && !isOffice && <Banner text={t('officeBooks')} />}
			{isOpen && isOffice && !hasForm && (
				<Button
					icon='checkmark'
					label={t('fileAway')}
					onPress={fileAway.run}
					isBusy={fileAway.isBusy}
					needsConnection
				/>
			)}
		</>
	);
}
