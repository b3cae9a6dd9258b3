import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useBankTx, useTxActions } from '@/hooks/useBankTxs';
import { useFormat } from '@/hooks/useFormat';
import type { BankTxView } from '@/server/bank/transactions';

import { MatchRow } from './MatchRow';
import { MovementSheet } from './MovementSheet';
import { SplitDialog } from './SplitDialog';
import { SuggestionCard } from './SuggestionCard';
import { groupedIban, signedAmount } from './wording';

interface TxDialogProps {
	listed: BankTxView;
	onClose: () => void;
}

export function TxDialog({ listed, onClose }: TxDialogProps) {
	const { t } = useTranslation('bank');
	const format = useFormat();
	const tx = useBankTx(listed);
	const { match, move, ignore, undo } = useTxActions(tx, onClose);
	const [step, setStep] = useState<'split' | 'movement'>();
	const isOpen = tx.matchStatus === 'unmatched';
	const hasMatches = tx.matches.length > 0;
	const isBusy = [match, move, ignore, undo].some((action) => action.isBusy);
	const action = {
		variant: 'outlined',
		needsConnection: true,
		isDisabled: isBusy,
		className: 'grow',
	} as const;
	const handleBack = () => setStep(undefined);

	if (step === 'split') return <SplitDialog tx={tx} onSaved={onClose} onClose={handleBack} />;
	if (step === 'movement')
		return <MovementSheet tx={tx} onChoose={move.run} onClose={handleBack} />;
	return (
		<Dialog
			shape='sheet'
			title={tx.counterparty || t('noName')}
			subtitle={t(`status.${tx.matchStatus}`)}
			onClose={onClose}>
			<View className='gap-1'>
				<Row isTotal label={format.day(tx.bookingDate)} {...signedAmount(tx, format)} />
				{!!tx.purpose && <Text selectable>{tx.purpose}</Text>}
				{!!tx.counterpartyIban && (
					<Text selectable variant='caption' tone='muted'>
						{groupedIban(tx.counterpartyIban)}
					</Text>
				)}
				{tx.matches.map((each) => (
					<MatchRow key={each.id} match={each} onLeave={onClose} />
				))}
				{hasMatches && tx.matchStatus !== 'matched' && (
					<Row label={t('unassigned')} value={format.money(tx.unassigned)} />
				)}
			</View>
			{tx.suggestions.map((suggestion, index) => (
				<SuggestionCard
					key={index}
					suggestion={suggestion}
					isFirst={index === 0}
					isDisabled={isBusy}
					onConfirm={() => match.run(suggestion.matches)}
				/>
			))}
			<View className='flex-row flex-wrap gap-2'>
				{isOpen && (
					<>
						<Button {...action} label={t('split')} onPress={() => setStep('split')} />
						<Button {...action} label={t('noDocument')} onPress={() => setStep('movement')} />
						<Button {...action} label={t('ignore')} onPress={() => ignore.run()} />
					</>
				)}
				{(hasMatches || !isOpen) && (
					<Button
						{...action}
						label={t('undo')}
						icon='arrow-undo-outline'
						onPress={() => undo.run()}
					/>
				)}
			</View>
		</Dialog>
	);
}
