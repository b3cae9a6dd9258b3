import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { type SendInput, sendInput } from '@/domain/sales/schemas';
import { useCustomer } from '@/hooks/useCustomers';
import { useServerInfo } from '@/hooks/useServerInfo';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { ApiError } from '@/utils/api/errors';
import { docsApi, type DocSummary, type SalesDoc } from '@/utils/api/sales';
import { notify, notifyError } from '@/utils/notices';

import { shareStored } from './shareStored';

const { send, confirmation, remind, 'follow-up': followUp } = docsApi[':id'];
const ROUTES = { send, confirmation, remind, followUp };
const mailInput = sendInput.pick({ to: true, message: true });

interface SendDialogProps {
	doc: Pick<DocSummary, 'id' | 'version' | 'status' | 'customerId'>;
	purpose?: keyof typeof ROUTES;
	/** Above the fields, such as what a reminder asks for. */
	children?: ReactNode;
	onClose: () => void;
	onSent?: (doc: SalesDoc) => void;
	/** Takes the refusals that concern the document and not the mail. */
	onRefused?: (error: ApiError) => void;
}

const isAboutDocument = (error: unknown): error is ApiError =>
	error instanceof ApiError && error.status === 422 && !['to', 'message'].includes(error.field);

/** Sends by e-mail, or hands the file over and records that. */
export function SendDialog({
	doc,
	purpose = 'send',
	children,
	onClose,
	onSent,
	onRefused,
}: SendDialogProps) {
	const { t } = useTranslation('sales');
	const hasMail = useServerInfo()?.hasMail;
	const email = useCustomer(doc.customerId).data?.email ?? '';
	const form = useZodForm(mailInput, {
		values: { to: email, message: '' },
		resetOptions: { keepDirtyValues: true },
	});
	const hasFile = purpose === 'send' || purpose === 'confirmation';

	const submit = (via: SendInput['via'], isShared = false) =>
		form.submit(async (mail) => {
			try {
				const json = { ...mail, via, version: doc.version };
				const sent = await unwrap(ROUTES[purpose].$post({ param: { id: doc.id }, json }));
				notify(t(via === 'email' ? 'send.mailed' : 'send.marked'));
				const fileKey = purpose === 'confirmation' ? sent.answer?.confirmationKey : sent.fileKey;
				if (isShared && fileKey) shareStored(fileKey).catch(notifyError);
				onClose();
				onSent?.(sent);
			} catch (error) {
				if (!onRefused || !isAboutDocument(error)) throw error;
				onClose();
				onRefused(error);
			}
		});

	const [main, ...others] = [
		...(hasMail ? [{ label: t('send.byMail'), onPress: submit('email') }] : []),
		...(hasFile ? [{ label: t('send.byShare'), onPress: submit('manual', true) }] : []),
		{ label: t('send.byHand'), onPress: submit('manual') },
	];
	return (
		<FormDialog
			title={t(`steps.${purpose}`)}
			form={form}
			submitLabel={main.label}
			onSubmit={main.onPress}
			onClose={onClose}
			footer={others.map((other) => (
				<Button
					key={other.label}
					variant='outlined'
					needsConnection
					isDisabled={form.isSubmitting}
					{...other}
				/>
			))}>
			{children}
			{doc.status === 'draft' && <Text>{t('send.freezes')}</Text>}
			{hasMail === false && <Banner text={t('send.noMail')} />}
			{hasMail && (
				<>
					<TextField control={form.control} name='to' kind='email' label={t('send.to')} />
					<TextField control={form.control} name='message' multiline hint={t('send.messageHint')} />
				</>
			)}
		</FormDialog>
	);
}
