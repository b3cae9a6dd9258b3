import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SubmitContext } from '@/components/Fields/Input';
import { FormProblem } from '@/components/FormProblem';
import { Text } from '@/components/Text';
import type { Adviser } from '@/utils/api/datev';

import { IdentityFields } from './IdentityFields';
import { QuestionSheetButton } from './QuestionSheetButton';
import { useAdviserForm } from './useAdviserForm';

interface FirstSetupProps {
	adviser: Adviser;
}

export function FirstSetup({ adviser }: FirstSetupProps) {
	const { t } = useTranslation(['datev', 'common']);
	const { form, handleSave } = useAdviserForm(adviser);
	return (
		<Card title={t('adviser.start')} icon='briefcase-outline'>
			<Text>{t('adviser.startHint')}</Text>
			<SubmitContext value={handleSave}>
				<IdentityFields control={form.control} />
			</SubmitContext>
			<FormProblem form={form} />
			<Button
				label={t('common:save')}
				onPress={handleSave}
				isBusy={form.isSubmitting}
				needsConnection
			/>
			<QuestionSheetButton />
		</Card>
	);
}
