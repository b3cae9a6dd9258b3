import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/components/Disclosure';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNextReminder } from '@/hooks/useSalesDoc';

import { SendDialog } from './SendDialog';
import type { DocDialogProps } from './StepDialog';

export function ReminderDialog({ doc, onClose }: DocDialogProps) {
	const { t } = useTranslation(['sales', 'checks']);
	const format = useFormat();
	return (
		<SendDialog doc={doc} purpose='remind' onClose={onClose}>
			<QueryView query={useNextReminder(doc.id)}>
				{({ level, amount, payBy, text }) => (
					<>
						<Row label={t(`reminder.level${level}`)} value={format.money(amount)} isTotal />
						<Row label={t('checks:fields.payBy')} value={format.day(payBy)} />
						<Disclosure title={t('reminder.text')}>
							<Text selectable>{text}</Text>
						</Disclosure>
					</>
				)}
			</QueryView>
		</SendDialog>
	);
}
