import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, NumberField, SelectField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { positiveAmount } from '@/domain/fields';
import { toCents, toDecimal } from '@/domain/money';
import { paymentInput } from '@/domain/sales/schemas';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { docsApi } from '@/utils/api/sales';
import { newId } from '@/utils/newId';
import { notify } from '@/utils/notices';

import type { DocDialogProps } from './StepDialog';
import { useViaOptions } from './useViaOptions';

const RESTS = ['skonto', 'taxWithheld', 'writeOff'] as const;

export function PaymentDialog({ doc, onClose }: DocDialogProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	const today = useToday();
	// With one id per dialog, trying again after a lost answer cannot record the payment twice.
	const [id] = useState(newId);
	const open = toCents(doc.openTotal);
	const held = (doc.retention?.releaseDate ?? '') >= today ? toCents(doc.retentionTotal) : 0;
	const expected = open > held ? open - held : open;
	const form = useZodForm(paymentInput, {
		defaultValues: {
			id,
			date: today,
			via: 'bank',
			settleRest: null,
			amount: expected > 0 ? toDecimal(expected) : '',
		},
	});
	const { control, setValue } = form;
	const [date, typed] = useWatch({ control, name: ['date', 'amount'] });
	const amount = positiveAmount.safeParse(typed).success ? toCents(typed) : open;
	const offer = doc.skontoOffer;
	const isSkonto = !!offer && amount === toCents(offer.amount) && date <= offer.until;
	useEffect(() => setValue('settleRest', isSkonto ? 'skonto' : null), [isSkonto, setValue]);

	const handleSubmit = form.submit(async (payment) => {
		await docsApi[':id'].payments.$post({
			param: { id: doc.id },
			json: { ...payment, version: doc.version },
		});
		notify(t('payment.recorded'));
		onClose();
	});
	const offerHint =
		offer &&
		t('payment.skontoOffer', { amount: format.money(offer.amount), date: format.day(offer.until) });

	return (
		<FormDialog
			title={t('steps.pay')}
			subtitle={`${doc.number} · ${doc.customerName}`}
			form={form}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<NumberField
				control={control}
				name='amount'
				hint={
					amount > open
						? t('payment.overpaid', { amount: format.cents(amount - open) })
						: (offerHint ?? undefined)
				}
			/>
			<DateField control={control} name='date' />
			<SelectField control={control} name='via' asChips options={useViaOptions()} />
			{amount < open && (
				<SelectField
					control={control}
					name='settleRest'
					label={t('payment.rest', { amount: format.cents(open - amount) })}
					asChips
					options={[
						{ value: null, label: t('payment.staysOpen') },
						...RESTS.map((value) => ({ value, label: t(`settled.${value}`) })),
					]}
				/>
			)}
		</FormDialog>
	);
}
