import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SubmitContext } from '@/components/Fields/Input';
import { Text } from '@/components/Text';
import type { Adviser } from '@/utils/api/datev';

import { IdentityFields } from './IdentityFields';
import { QuestionSheetButton } from './QuestionSheetButton';
import { SaveButton } from './SaveButton';
import { useAdviserForm } from './useAdviserForm';

interface FirstSetupProps {
	adviser: Adviser;
}

export function FirstSetup({ adviser }: FirstSetupProps) {
	const { t } = useTranslation('datev');
	const { form, handleSave } = useAdviserForm(adviser);
	return (
		<Card title={t('adviser.start')} icon='briefcase-outline'>
			<Text>{t('adviser.startHint')}</Text>
			<SubmitContext value={handleSave}>
				<IdentityFields control={form.control} />
			</SubmitContext>
			<SaveButton form={form} handleSave={handleSave} />
			<QuestionSheetButton />
		</Card>
	);
}
