import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { directionOf, isTransfer } from '@/domain/expenses/movementPostings';
import { toCents } from '@/domain/money';
import { useMovements } from '@/hooks/useExpenses';
import { useFormat } from '@/hooks/useFormat';
import { type Movement, movementsApi } from '@/utils/api/documents';

import { MovementDialog } from './MovementDialog';
import { UndoButton } from './UndoButton';

export function MovementList() {
	const { t } = useTranslation('expenses');
	const format = useFormat();
	const [isAdding, setIsAdding] = useState(false);
	const renderRow = ({ id, kind, date, amount, via, description }: Movement) => {
		const title = t(`movementKinds.${kind}`);
		const sign = isTransfer(kind) ? 1 : directionOf(kind);
		const facts = [format.day(date), !isTransfer(kind) && t(`via.${via}`), description];
		return (
			<ListRow
				title={title}
				subtitle={facts.filter(Boolean).join(' · ')}
				value={format.cents(sign * toCents(amount))}
				valueTone={isTransfer(kind) ? 'ink' : sign > 0 ? 'success' : 'danger'}
				trailing={
					<UndoButton
						what={`${title} · ${format.money(amount)}`}
						onUndo={() => movementsApi[':id'].$delete({ param: { id } })}
					/>
				}
			/>
		);
	};
	return (
		<>
			<Button icon='add' label={t('newMovement')} onPress={() => setIsAdding(true)} />
			<PagedList
				list={useMovements()}
				isRuled
				renderItem={renderRow}
				empty={
					<EmptyState icon='swap-horizontal' title={t('noMovements')} hint={t('noMovementsHint')} />
				}
			/>
			{isAdding && <MovementDialog onClose={() => setIsAdding(false)} />}
		</>
	);
}
