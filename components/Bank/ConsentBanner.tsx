import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useBankAccounts } from '@/hooks/useBankAccounts';
import { useFormat } from '@/hooks/useFormat';

import { consentText, groupedIban } from './wording';

/** Asks to reconnect each account whose consent ends within a week, or has ended. */
export function ConsentBanner() {
	const { t } = useTranslation('bank');
	const format = useFormat();
	return useBankAccounts()
		.data?.items.filter(({ consent }) => consent === 'ending' || consent === 'ended')
		.map((account) => (
			<Banner
				key={account.id}
				tone='warning'
				title={groupedIban(account.iban)}
				text={consentText(t, format, account)}>
				<Button label={t('reconnect')} variant='outlined' href='/bank-accounts' />
			</Banner>
		));
}
