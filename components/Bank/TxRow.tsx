import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useTxActions } from '@/hooks/useBankTxs';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { BankTxView } from '@/server/bank/transactions';

import { signedAmount } from './wording';

interface TxRowProps {
	tx: BankTxView;
	onOpen: () => void;
}

const namesOf = (matches: { number: string; party: string }[]) =>
	matches.map(({ number, party }) => number || party).join(', ');

export function TxRow({ tx, onOpen }: TxRowProps) {
	const { t } = useTranslation('bank');
	const format = useFormat();
	const isOnline = useIsOnline();
	const { match } = useTxActions(tx);
	const { value, tone } = signedAmount(tx, format);
	const [best, rival] = tx.suggestions;
	// Only amount and number together are sure enough to confirm without a look at the details.
	const isSure = !rival && (best?.reason === 'number' || best?.reason === 'several');
	return (
		<ListRow
			title={tx.counterparty || t('noName')}
			value={value}
			valueTone={tone}
			onPress={onOpen}
			trailing={
				isSure && (
					<IconButton
						icon='checkmark-circle-outline'
						tone='action'
						label={t('confirmFor', { names: namesOf(best.matches) })}
						isDisabled={!isOnline || match.isBusy}
						onPress={() => match.run(best.matches)}
					/>
				)
			}>
			<Text variant='caption' tone='muted' numberOfLines={2} className='max-w-full'>
				{[format.day(tx.bookingDate), tx.purpose].filter(Boolean).join(' · ')}
			</Text>
			{best && <Badge tone='action' label={t('suggested', { names: namesOf(best.matches) })} />}
			{tx.matches.length > 0 && (
				<Badge tone='success' label={t('matchedTo', { names: namesOf(tx.matches) })} />
			)}
			{tx.matchStatus === 'ignored' && <Badge label={t('status.ignored')} />}
		</ListRow>
	);
}
