import { useTranslation } from 'react-i18next';

import { SwitchField, TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { submission } from '@/domain/tax/schemas';
import { useTaxNames } from '@/hooks/useTaxNames';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { taxApi, type TaxPeriod, type TaxReturn } from '@/utils/api/tax';

import { CertificateField } from './CertificateField';

interface SendDialogProps {
	record: TaxReturn;
	service: NonNullable<TaxPeriod['service']>;
	onClose: () => void;
}

/** Certificate and PIN live only in this form, and go with it. */
export function SendDialog({ record: { id, version, period }, service, onClose }: SendDialogProps) {
	const { t } = useTranslation('tax');
	const { periodName } = useTaxNames();
	const form = useZodForm(submission, {
		defaultValues: { certificate: '', pin: '', isNoticeRead: false },
	});

	const handleSend = form.submit(async (input) => {
		await unwrap(taxApi[':id'].submit.$post({ param: { id }, json: { ...input, version } }));
		onClose();
	});

	return (
		<FormDialog
			title={t('send.title')}
			subtitle={periodName(period)}
			submitLabel={t('send.now')}
			form={form}
			onSubmit={handleSend}
			onClose={onClose}>
			{service.name === 'demo' && <Text>{t('service.demo')}</Text>}
			{service.notice !== null && (
				<>
					<Text variant='caption'>{service.notice}</Text>
					<SwitchField control={form.control} name='isNoticeRead' />
				</>
			)}
			{service.needsCertificate && (
				<>
					<CertificateField control={form.control} />
					<TextField
						control={form.control}
						name='pin'
						kind='password'
						autoComplete='off'
						hint={t('send.notStored')}
					/>
				</>
			)}
		</FormDialog>
	);
}
