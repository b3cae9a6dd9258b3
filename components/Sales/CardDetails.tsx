import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSalesDoc } from '@/hooks/useSalesDoc';
import type { DocSummary } from '@/utils/api/sales';

import { BalanceRows } from './BalanceRows';
import { LineRows } from './LineRows';

const LINES_SHOWN = 6;

interface CardDetailsProps {
	doc: DocSummary;
}

/** What an unfolded card adds. */
export function CardDetails({ doc }: CardDetailsProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	return (
		<View className='gap-2 border-t border-outline pt-2'>
			<QueryView query={useSalesDoc(doc.id)}>
				{({ lines, notes }) => (
					<>
						<LineRows lines={lines.slice(0, LINES_SHOWN)} />
						{lines.length > LINES_SHOWN && (
							<Text tone='muted'>{t('line.more', { count: lines.length - LINES_SHOWN })}</Text>
						)}
						{!!notes && <Text tone='muted'>{notes}</Text>}
					</>
				)}
			</QueryView>
			<Row label={t('totals.net')} value={format.money(doc.netTotal)} />
			<Row label={t('totals.vat')} value={format.money(doc.vatTotal)} />
			<BalanceRows doc={doc} />
			<Button variant='outlined' label={t('list.open')} href={`/sales/${doc.id}`} />
		</View>
	);
}
