import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { TextField } from '@/components/Fields';
import { LinkCard } from '@/components/LinkCard';
import { Screen } from '@/components/Screen';
import type { Adviser } from '@/utils/api/datev';

import { BooksCard } from './BooksCard';
import { ContentCard } from './ContentCard';
import { IdentityFields } from './IdentityFields';
import { QuestionSheetButton } from './QuestionSheetButton';
import { SaveButton } from './SaveButton';
import { useAdviserForm } from './useAdviserForm';

interface AdviserSettingsProps {
	adviser: Adviser;
}

export function AdviserSettings({ adviser }: AdviserSettingsProps) {
	const { t } = useTranslation('datev');
	const { form, handleSave } = useAdviserForm(adviser);
	const { control } = form;
	const footer = (
		<View className='w-full max-w-md gap-2 self-center'>
			<SaveButton form={form} handleSave={handleSave} />
		</View>
	);
	return (
		<Screen title={t('adviser.title')} backTo='/taxes' footer={footer}>
			<Columns
				isEven
				main={
					<>
						<Card title={t('adviser.identity')} icon='briefcase-outline'>
							<IdentityFields control={control} />
							<TextField control={control} name='email' kind='email' label={t('adviser.email')} />
							<QuestionSheetButton />
						</Card>
						<BooksCard control={control} adviser={adviser} />
					</>
				}
				side={
					<>
						<ContentCard control={control} />
						<LinkCard
							title={t('accounts.title')}
							description={t('accounts.hint')}
							icon='list-outline'
							href='/taxes/adviser/accounts'
						/>
						<LinkCard
							title={t('partners.title')}
							description={t('partners.hint')}
							icon='people-outline'
							href='/taxes/adviser/partners'
						/>
					</>
				}
			/>
		</Screen>
	);
}
