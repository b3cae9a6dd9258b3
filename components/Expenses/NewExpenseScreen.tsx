import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FilePreview } from '@/components/FilePreview';
import { FormProblem } from '@/components/FormProblem';
import { Screen } from '@/components/Screen';
import { bookingForm } from '@/domain/expenses/bookingForm';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { expensesApi } from '@/utils/api/documents';
import { uploadFile } from '@/utils/api/files';
import { pickFile } from '@/utils/files/pickFile';
import { newId } from '@/utils/newId';

import { BookingFields } from './BookingFields';
import { blankValues } from './startValues';
import { useBookingSubmit } from './useBookingSubmit';

export function NewExpenseScreen() {
	const { t } = useTranslation('expenses');
	const [id] = useState(newId);
	const form = useZodForm(bookingForm, { defaultValues: blankValues(useToday()) });
	const [fileKey, setFileKey] = useState<string>();
	const upload = useAction(uploadFile, { onSuccess: setFileKey });
	const handlePick = async () => {
		const file = await pickFile();
		if (file) upload.run(file);
	};
	const handleSubmit = useBookingSubmit(form, id, async (input) => {
		await unwrap(expensesApi.index.$post({ json: { ...input, id, fileKey } }));
		router.replace(`/documents/${id}`);
	});
	const footer = (
		<>
			<FormProblem form={form} />
			<Button
				label={t('book')}
				onPress={handleSubmit}
				isBusy={form.isSubmitting}
				isDisabled={upload.isBusy}
				needsConnection
			/>
		</>
	);
	return (
		<Screen title={t('new')} width='narrow' backTo='/expenses' footer={footer}>
			{fileKey && <FilePreview fileKey={fileKey} height={280} />}
			<Button
				variant='outlined'
				icon='attach'
				label={t(fileKey ? 'otherFile' : 'attach')}
				onPress={handlePick}
				isBusy={upload.isBusy}
				needsConnection
			/>
			<BookingFields form={form} />
		</Screen>
	);
}
