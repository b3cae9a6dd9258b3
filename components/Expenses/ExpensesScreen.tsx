import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import { useSession } from '@/context/SessionContext';

import { ExpenseList } from './ExpenseList';
import { MovementList } from './MovementList';

export function ExpensesScreen() {
	const { t } = useTranslation(['expenses', 'common']);
	const { isOwner } = useSession();
	const [isMovements, setIsMovements] = useState(false);
	const title = t('common:modules.expenses');
	const views = [
		{ value: false, label: title },
		{ value: true, label: t('movements') },
	];
	return (
		<Screen title={title} width='narrow' isScrolling={false}>
			{isOwner && (
				<Switcher label={title} options={views} value={isMovements} onChange={setIsMovements} />
			)}
			{isMovements ? <MovementList /> : <ExpenseList />}
		</Screen>
	);
}
