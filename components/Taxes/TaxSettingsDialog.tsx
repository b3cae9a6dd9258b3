import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, SelectField, SwitchField, TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { optional } from '@/domain/fields';
import { INCOME_TYPES, specialPrepayment, taxSettings } from '@/domain/tax/schemas';
import { useBusiness } from '@/hooks/useBusiness';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { taxApi, type TaxSettings } from '@/utils/api/tax';

const yearSettings = taxSettings.extend({ prepayment: optional(specialPrepayment) });

interface TaxSettingsDialogProps {
	settings: TaxSettings;
	/** The year whose special prepayment is shown. */
	year: number;
	onClose: () => void;
}

export function TaxSettingsDialog({ settings, year, onClose }: TaxSettingsDialogProps) {
	const { t } = useTranslation('tax');
	const { [year]: stored, ...otherYears } = settings.specialPrepayments;
	const form = useZodForm(yearSettings, { defaultValues: { ...settings, prepayment: stored } });
	const { control } = form;
	const hasExtension = useWatch({ control, name: 'hasExtension' });
	const isMonthly = useBusiness().data?.vatPeriod === 'month';

	const handleSave = form.submit(async ({ prepayment, ...fields }) => {
		const specialPrepayments = { ...otherYears, ...(prepayment && { [year]: prepayment }) };
		const json = { ...fields, specialPrepayments, version: settings.version };
		await unwrap(taxApi.settings.$patch({ json }));
		onClose();
	});

	return (
		<FormDialog title={t('settings.title')} form={form} onSubmit={handleSave} onClose={onClose}>
			<SwitchField control={control} name='hasExtension' hint={t('settings.extension')} />
			{((hasExtension && isMonthly) || !!stored) && (
				<NumberField
					control={control}
					name='prepayment'
					label={t('deadline.prepayment', { period: year })}
					hint={t('settings.prepayment')}
				/>
			)}
			<TextField control={control} name='activity' hint={t('settings.forProfit')} />
			<SelectField
				asChips
				control={control}
				name='incomeType'
				options={INCOME_TYPES.map((value) => ({ value, label: t(`settings.${value}`) }))}
			/>
		</FormDialog>
	);
}
