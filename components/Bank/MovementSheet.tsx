import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { directionOf } from '@/domain/expenses/movementPostings';
import { MOVEMENT_KINDS, type MovementKind } from '@/domain/expenses/schemas';
import type { BankTxView } from '@/server/bank/transactions';

import { isIncoming } from './wording';

interface MovementSheetProps {
	tx: BankTxView;
	onChoose: (kind: MovementKind) => void;
	onClose: () => void;
}

export function MovementSheet({ tx, onChoose, onClose }: MovementSheetProps) {
	const { t } = useTranslation(['bank', 'expenses']);
	const kinds = MOVEMENT_KINDS.filter((kind) => directionOf(kind) > 0 === isIncoming(tx));
	return (
		<ActionSheet
			title={t('noDocument')}
			onClose={onClose}
			actions={kinds.map((kind) => ({
				label: t(`expenses:movementKinds.${kind}`),
				icon: 'swap-horizontal-outline',
				needsConnection: true,
				onPress: () => onChoose(kind),
			}))}
		/>
	);
}
