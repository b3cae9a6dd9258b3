import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useContracts } from '@/hooks/useSalesDocs';
import type { Contract } from '@/utils/api/sales';

import { ContractCard } from './ContractCard';
import { TermsDialog } from './TermsDialog';

export function ContractsScreen() {
	const { t } = useTranslation(['sales', 'common']);
	const [changing, setChanging] = useState<Contract | null>(null);
	return (
		<Screen title={t('common:modules.contracts')} isScrolling={false}>
			<PagedList
				list={useContracts()}
				columns={useIsWide() ? 2 : 1}
				renderItem={(contract) => (
					<ContractCard
						key={contract.id}
						contract={contract}
						onChange={() => setChanging(contract)}
					/>
				)}
				empty={
					<EmptyState
						icon='repeat-outline'
						title={t('contract.empty')}
						hint={t('contract.emptyHint')}>
						<Button label={t('list.quote.title')} href='/sales?type=quote' />
					</EmptyState>
				}
			/>
			{changing && <TermsDialog contract={changing} onClose={() => setChanging(null)} />}
		</Screen>
	);
}
