import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { inviteInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { membersApi } from '@/utils/api/team';

import { type Invitation, InviteLinkDialog } from './InviteLinkDialog';
import { RoleField } from './RoleField';

interface InviteDialogProps {
	onClose: () => void;
}

export function InviteDialog({ onClose }: InviteDialogProps) {
	const { t } = useTranslation('team');
	const [invitation, setInvitation] = useState<Invitation>();
	const form = useZodForm(inviteInput, { defaultValues: { email: '', role: 'field' } });
	const handleInvite = form.submit(async (json) =>
		setInvitation(await unwrap(membersApi.invite.$post({ json }))),
	);
	if (invitation) return <InviteLinkDialog invitation={invitation} onClose={onClose} />;
	return (
		<FormDialog
			title={t('invite.title')}
			submitLabel={t('invite.submit')}
			form={form}
			onSubmit={handleInvite}
			onClose={onClose}>
			<TextField control={form.control} name='email' kind='email' />
			<RoleField control={form.control} name='role' />
		</FormDialog>
	);
}
