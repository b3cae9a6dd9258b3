import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormProblem } from '@/components/FormProblem';
import { Section } from '@/components/Section';
import { bookingForm } from '@/domain/expenses/bookingForm';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';
import { ApiError } from '@/utils/api/errors';
import { refreshQueries } from '@/utils/api/queryClient';

import { BookingFields } from './BookingFields';
import { startValues } from './startValues';
import { useBookingSubmit } from './useBookingSubmit';

interface BookingCardProps {
	document: DocumentDetail;
	onDone: () => void;
	/** Without it there is no way out but the screen's. */
	onCancel?: () => void;
}

/** Reviews what was read and books it, or corrects a booking. */
export function BookingCard({ document, onDone, onCancel }: BookingCardProps) {
	const { t } = useTranslation(['expenses', 'common']);
	const format = useFormat();
	const { id, gross, currency, booking } = document;
	// A correction must not overwrite another unseen; once told, the user may save again.
	const [correctedVersion, setCorrectedVersion] = useState(booking && document.version);
	const form = useZodForm(bookingForm, { defaultValues: startValues(document) });
	const handleSubmit = useBookingSubmit(form, id, async (input) => {
		const json = { ...input, version: correctedVersion ?? document.version };
		await unwrap(documentApi.book.$post({ param: { id }, json })).catch((error) => {
			if (error instanceof ApiError && error.code === 'stale') setCorrectedVersion(null);
			void refreshQueries();
			throw error;
		});
		await refreshQueries();
		onDone();
	});
	return (
		<Section title={t(booking ? 'correct' : 'review')}>
			{booking && <Banner text={t('correctHint')} />}
			{gross && currency !== 'EUR' && (
				<Banner tone='warning' text={t('foreign', { amount: format.money(gross, currency) })} />
			)}
			<BookingFields form={form} />
			<FormProblem form={form} />
			<Button label={t('book')} onPress={handleSubmit} isBusy={form.isSubmitting} needsConnection />
			{onCancel && <Button variant='plain' label={t('common:cancel')} onPress={onCancel} />}
		</Section>
	);
}
