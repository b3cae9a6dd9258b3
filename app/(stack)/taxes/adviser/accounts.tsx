import { useTranslation } from 'react-i18next';

import { AccountList } from '@/components/Adviser/AccountList';
import { WithAdviser } from '@/components/Adviser/WithAdviser';

export default function AccountsRoute() {
	const { t } = useTranslation('datev');
	return (
		<WithAdviser title={t('accounts.title')}>
			{(adviser) => <AccountList adviser={adviser} />}
		</WithAdviser>
	);
}
