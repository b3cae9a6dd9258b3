import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { BankTxView } from '@/server/bank/transactions';

import { documentName, shareNote } from './wording';

interface SuggestionCardProps {
	suggestion: BankTxView['suggestions'][number];
	isFirst: boolean;
	isDisabled: boolean;
	onConfirm: () => void;
}

export function SuggestionCard({
	suggestion,
	isFirst,
	isDisabled,
	onConfirm,
}: SuggestionCardProps) {
	const { t } = useTranslation(['bank', 'common']);
	const format = useFormat();
	return (
		<Card>
			<Text variant='label' tone='muted'>
				{t(`reason.${suggestion.reason}`)}
			</Text>
			{suggestion.matches.map((share) => (
				<View key={share.docId}>
					<Row label={documentName(share)} value={format.money(share.amount)} />
					<Text variant='caption' tone='muted'>
						{shareNote(t, format, share)}
					</Text>
				</View>
			))}
			<Button
				label={t('common:confirm')}
				variant={isFirst ? 'filled' : 'outlined'}
				isDisabled={isDisabled}
				needsConnection
				onPress={onConfirm}
			/>
		</Card>
	);
}
