import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useInvitations } from '@/hooks/useMembers';
import { unwrap } from '@/utils/api/client';
import { membersApi } from '@/utils/api/team';

export function InvitationList() {
	const { t } = useTranslation('team');
	const format = useFormat();
	const { data = [] } = useInvitations();
	const withdraw = useAction((id: string) =>
		unwrap(membersApi.invitations[':id'].$delete({ param: { id } })),
	);
	if (data.length === 0) return null;
	return (
		<Section title={t('invite.open')}>
			<View>
				{data.map(({ id, email, role, expiresAt }) => (
					<ListRow
						key={id}
						icon='mail-outline'
						title={email}
						subtitle={`${t(`roles.${role}`)} · ${t('invite.until', { date: format.dateTime(expiresAt) })}`}
						trailing={
							<IconButton
								icon='trash-outline'
								tone='danger'
								label={t('invite.withdraw', { email })}
								onPress={() => withdraw.run(id)}
							/>
						}
					/>
				))}
			</View>
		</Section>
	);
}
