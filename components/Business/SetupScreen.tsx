import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { EMPTY_ADDRESS } from '@/components/Fields';
import { FormProblem } from '@/components/FormProblem';
import { IconButton } from '@/components/IconButton';
import { LanguageSelect } from '@/components/LanguageSelect';
import { Screen } from '@/components/Screen';
import { DeleteAccountButton } from '@/components/Settings/DeleteAccountButton';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { businessInput } from '@/domain/business/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { businessApi } from '@/utils/api/account';
import { refreshQueries } from '@/utils/api/queryClient';
import { currentLanguage } from '@/utils/i18n';
import { signOut } from '@/utils/session';

import { BankCard } from './BankCard';
import { CompanyCard } from './CompanyCard';
import { NumbersCard } from './NumbersCard';
import { TaxCard } from './TaxCard';

const BLANK = {
	name: '',
	legalForm: '',
	address: EMPTY_ADDRESS,
	taxNumber: '',
	iban: '',
	smallBusiness: false,
	vatMethod: 'accrual',
	numberPrefix: 'RE',
	nextInvoiceNo: 1,
	locale: 'de',
} as const;

export function SetupScreen() {
	const { t } = useTranslation('account');
	const { user } = useSession();
	const form = useZodForm(businessInput, {
		defaultValues: { ...BLANK, email: user?.email, contactName: user?.name },
	});
	const handleSubmit = form.submit(async (fields) => {
		await businessApi.index.$put({ json: { ...fields, locale: currentLanguage() } });
		await refreshQueries();
	});
	const card = { control: form.control, isSetup: true };
	return (
		<Screen
			title={t('setup.title')}
			hasBack={false}
			actions={<IconButton icon='log-out-outline' label={t('signOut')} onPress={signOut} />}
			footer={
				<>
					<FormProblem form={form} />
					<Button
						label={t('setup.finish')}
						isBusy={form.isSubmitting}
						needsConnection
						onPress={handleSubmit}
					/>
				</>
			}>
			<Text tone='muted'>{t('setup.intro')}</Text>
			<Columns
				isEven
				main={
					<>
						<CompanyCard {...card} />
						<LanguageSelect />
					</>
				}
				side={
					<>
						<TaxCard {...card} />
						<BankCard {...card} />
						<NumbersCard {...card} />
						<DeleteAccountButton variant='plain' />
					</>
				}
			/>
		</Screen>
	);
}
