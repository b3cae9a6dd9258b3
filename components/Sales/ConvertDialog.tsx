import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { NumberField, SelectField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { regimeOn } from '@/domain/business/regimes';
import { optional, positiveAmount } from '@/domain/fields';
import { taxDayOf } from '@/domain/sales/proposals';
import type { ConvertInput } from '@/domain/sales/schemas';
import { useBusiness } from '@/hooks/useBusiness';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';

import { convert } from './convert';
import { allQuantities, pickedLines, quantities } from './quantities';
import { QuantityFields } from './QuantityFields';
import type { DocDialogProps } from './StepDialog';

const schema = z.object({
	by: z.enum(['percent', 'net']),
	percent: optional(positiveAmount),
	net: optional(positiveAmount),
	quantities,
	addVat: z.enum(['onTop', 'included']).optional(),
});

interface ConvertDialogProps extends DocDialogProps {
	kind: ConvertInput['kind'];
}

export function ConvertDialog({ doc, job, kind, onClose }: ConvertDialogProps) {
	const { t } = useTranslation(['sales', 'checks']);
	const format = useFormat();
	const regimes = useBusiness().data?.regimes;
	const taxDay = taxDayOf({ ...doc, issueDate: null }, useToday());
	const hasLostExemption =
		doc.taxMode === 'smallBusiness' && regimes && !regimeOn(regimes, taxDay).smallBusiness;
	const lines = job.linesLeft;
	const hasLines = kind === 'part' || kind === 'final';
	const typed = kind === 'final' ? allQuantities(lines) : lines.map(() => null);
	const form = useZodForm(schema, {
		defaultValues: { by: 'percent', percent: '30', quantities: typed },
	});
	const { control } = form;
	const by = useWatch({ control, name: 'by' });

	const handleSubmit = form.submit((values) => {
		const share = kind === 'downPayment' && { [by]: values[by] ?? '' };
		const picked = hasLines && { lines: pickedLines(lines, values.quantities) };
		return convert(doc, { kind, addVat: values.addVat, ...share, ...picked }, onClose);
	});

	return (
		<FormDialog
			title={t(`steps.${kind}`)}
			form={form}
			submitLabel={t('convert.submit')}
			onSubmit={handleSubmit}
			onClose={onClose}>
			{hasLostExemption && (
				<SelectField
					control={control}
					name='addVat'
					asChips
					hint={t('checks:errors.chooseVat')}
					options={(['onTop', 'included'] as const).map((value) => ({
						value,
						label: t(`convert.${value}`),
					}))}
				/>
			)}
			{kind === 'downPayment' && (
				<>
					<Row label={t('job.left')} value={job.left && format.money(job.left)} />
					<SelectField
						control={control}
						name='by'
						label={t('kinds.downPayment')}
						asChips
						options={(['percent', 'net'] as const).map((value) => ({
							value,
							label: t(`convert.${value}`),
						}))}
					/>
					<NumberField key={by} control={control} name={by} label={t(`convert.${by}`)} />
				</>
			)}
			{hasLines && (
				<>
					<Text>{t(`convert.${kind}Hint`)}</Text>
					<QuantityFields
						lines={lines}
						renderField={(field) => <NumberField key={field.name} control={control} {...field} />}
					/>
				</>
			)}
		</FormDialog>
	);
}
