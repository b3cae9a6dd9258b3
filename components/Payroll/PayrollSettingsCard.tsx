import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { SelectField, TextField } from '@/components/Fields';
import { FormProblem } from '@/components/FormProblem';
import { PAYROLL_PROGRAMS } from '@/domain/team/payrollFiles';
import { payrollSettingsInput } from '@/domain/team/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { payrollApi, type PayrollMonth } from '@/utils/api/team';
import { notify } from '@/utils/notices';

import { PROGRAM_NAMES } from './programNames';

const PROGRAMS = PAYROLL_PROGRAMS.map((value) => ({ value, label: PROGRAM_NAMES[value] }));

interface PayrollSettingsCardProps {
	payroll: PayrollMonth;
}

export function PayrollSettingsCard({ payroll: { settings } }: PayrollSettingsCardProps) {
	const { t } = useTranslation(['team', 'common']);
	const form = useZodForm(payrollSettingsInput, { values: settings ?? undefined });
	const handleSave = form.submit(async (json) => {
		await unwrap(payrollApi.settings.$put({ json }));
		notify(t('common:saved'));
	});
	return (
		<Card title={t('common:modules.settings')} icon='settings-outline'>
			<SelectField control={form.control} name='program' options={PROGRAMS} asChips />
			<TextField
				control={form.control}
				name='wageType'
				kind='digits'
				hint={t('payroll.settingsHint')}
			/>
			<FormProblem form={form} />
			<Button
				variant='outlined'
				label={t('common:save')}
				onPress={handleSave}
				isBusy={form.isSubmitting}
				needsConnection
			/>
			{settings?.program === 'lohnUndGehalt' && (
				<DownloadButton variant='plain' label={t('payroll.ini')} path='/payroll/ini' />
			)}
			<Button variant='plain' label={t('payroll.adviser')} href='/taxes/adviser' />
		</Card>
	);
}
