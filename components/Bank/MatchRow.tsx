import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { BankTxView } from '@/server/bank/transactions';

import { documentName } from './wording';

interface MatchRowProps {
	match: BankTxView['matches'][number];
	onLeave: () => void;
}

export function MatchRow({ match, onLeave }: MatchRowProps) {
	const { t } = useTranslation('bank');
	const { money } = useFormat();
	const { kind, docId } = match;
	const pages = {
		invoice: `/sales/${docId}`,
		expense: `/documents/${docId}`,
		movement: '/expenses',
	} as const;
	return (
		<ListRow
			icon='checkmark-circle-outline'
			title={documentName(match)}
			subtitle={kind === 'movement' ? t('noDocument') : null}
			value={money(match.amount)}
			href={pages[kind]}
			onPress={onLeave}
		/>
	);
}
