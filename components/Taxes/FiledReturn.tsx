import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { resultKeyOf } from '@/domain/tax/figures';
import { useFormat } from '@/hooks/useFormat';
import { useTaxNames } from '@/hooks/useTaxNames';
import type { TaxReturn } from '@/utils/api/tax';

import { ServiceMessages } from './ServiceMessages';

interface FiledReturnProps {
	record: TaxReturn;
}

export function FiledReturn({ record }: FiledReturnProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { figureName } = useTaxNames();
	const { service, submittedAt } = record;
	const result = resultKeyOf(record.kind);
	const isSent = service?.outcome === 'accepted';
	return (
		<Card
			title={t(record.correctsId ? 'filing.correctionFiled' : 'states.submitted')}
			icon='checkmark-circle-outline'>
			<Row label={figureName(result)} value={format.money(record.figures[result] ?? '0')} />
			<Row label={t('fields.transferTicket')} value={record.transferTicket} />
			{submittedAt && (
				<Text variant='caption' tone='muted'>
					{t(isSent ? 'filing.sentAt' : 'filing.enteredAt', { date: format.dateTime(submittedAt) })}
				</Text>
			)}
			{isSent && (service.name === 'demo' || service.messages.length > 0) && (
				<ServiceMessages service={service} />
			)}
		</Card>
	);
}
