import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { PeriodCard } from '@/components/PeriodCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import { fiscalYearName } from '@/domain/datev/fiscalYears';
import { useLedgerAccounts } from '@/hooks/useAdviser';
import type { Account, Adviser } from '@/utils/api/datev';

import { AccountDialog } from './AccountDialog';

interface AccountListProps {
	adviser: Adviser;
}

const GROUPS = ['sales', 'costs', 'neutral'] as const;

export function AccountList({ adviser }: AccountListProps) {
	const { t } = useTranslation('datev');
	const [year, setYear] = useState(adviser.openYear);
	const [group, setGroup] = useState<Account['group']>('sales');
	const [edited, setEdited] = useState<Account>();
	const query = useLedgerAccounts(year);
	const yearName = fiscalYearName(year, adviser.fiscalYearStart);
	const renderAccount = (account: Account) => {
		const standard = account.standard.number;
		const isOwn = account.number !== standard;
		return (
			<ListRow
				key={account.slot}
				title={account.name}
				subtitle={isOwn ? t('accounts.standard', { account: standard }) : null}
				value={account.number}
				valueTone={isOwn ? 'action' : 'ink'}
				isDisabled={query.isPlaceholderData}
				onPress={() => setEdited(account)}
			/>
		);
	};
	return (
		<Screen title={t('accounts.title')} width='narrow' backTo='/taxes/adviser'>
			<PeriodCard
				title={t('accounts.year', { year: yearName })}
				onPrevious={() => setYear(year - 1)}
				onNext={() => setYear(year + 1)}
			/>
			<Switcher
				label={t('accounts.title')}
				options={GROUPS.map((value) => ({ value, label: t(`accounts.${value}`) }))}
				value={group}
				onChange={setGroup}
			/>
			<QueryView query={query}>
				{({ items }) => (
					<View>{items.filter((each) => each.group === group).map(renderAccount)}</View>
				)}
			</QueryView>
			{edited && (
				<AccountDialog
					account={edited}
					year={year}
					yearName={yearName}
					onClose={() => setEdited(undefined)}
				/>
			)}
		</Screen>
	);
}
