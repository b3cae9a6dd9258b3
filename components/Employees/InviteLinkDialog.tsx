import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { copyLink } from '@/utils/copyLink';

export interface Invitation {
	email: string;
	link: string;
	isMailed: boolean;
}

interface InviteLinkDialogProps {
	invitation: Invitation;
	onClose: () => void;
}

export function InviteLinkDialog({
	invitation: { email, link, isMailed },
	onClose,
}: InviteLinkDialogProps) {
	const { t } = useTranslation('team');
	return (
		<Dialog title={t('invite.title')} onClose={onClose}>
			<Banner
				tone={isMailed ? 'success' : 'info'}
				text={t(isMailed ? 'invite.mailed' : 'invite.notMailed', { email })}
			/>
			<Text selectable className='rounded-md bg-surface p-3'>
				{link}
			</Text>
			<Text tone='muted'>{t('invite.linkHint')}</Text>
			<Button icon='copy-outline' label={t('invite.copy')} onPress={() => copyLink(link)} />
		</Dialog>
	);
}
