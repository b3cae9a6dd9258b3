import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormProblem } from '@/components/FormProblem';

import type { useAdviserForm } from './useAdviserForm';

type SaveButtonProps = ReturnType<typeof useAdviserForm>;

export function SaveButton({ form, handleSave }: SaveButtonProps) {
	const { t } = useTranslation();
	const { isSubmitting } = form;
	return (
		<>
			<FormProblem form={form} />
			<Button label={t('save')} onPress={handleSave} isBusy={isSubmitting} needsConnection />
		</>
	);
}
