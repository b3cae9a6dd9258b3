import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Row } from '@/components/Row';
import { resultKeyOf } from '@/domain/tax/figures';
import { ticketInput } from '@/domain/tax/schemas';
import { useFormat } from '@/hooks/useFormat';
import { useTaxNames } from '@/hooks/useTaxNames';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { taxApi, type TaxReturn } from '@/utils/api/tax';

interface TicketDialogProps {
	record: TaxReturn;
	onClose: () => void;
}

/** Shows the result that the ticket will be recorded for, which the journal may have left behind. */
export function TicketDialog({ record, onClose }: TicketDialogProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { periodName, figureName } = useTaxNames();
	const form = useZodForm(ticketInput, { defaultValues: { transferTicket: '' } });
	const { id, version, kind, figures } = record;
	const result = resultKeyOf(kind);

	const handleSave = form.submit(async (ticket) => {
		const json = { ...ticket, version, isSentAsValidated: true };
		await unwrap(taxApi[':id'].submit.$post({ param: { id }, json }));
		onClose();
	});

	return (
		<FormDialog
			title={t('ticket.title')}
			subtitle={periodName(record.period)}
			submitLabel={t('ticket.save')}
			form={form}
			onSubmit={handleSave}
			onClose={onClose}>
			<Row label={figureName(result)} value={format.money(figures[result] ?? '0')} />
			<TextField
				control={form.control}
				name='transferTicket'
				hint={t('ticket.hint')}
				autoCapitalize='none'
				autoCorrect={false}
			/>
		</FormDialog>
	);
}
