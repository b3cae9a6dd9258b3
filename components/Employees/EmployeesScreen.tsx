import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useMembers } from '@/hooks/useMembers';
import type { Member } from '@/utils/api/team';

import { InvitationList } from './InvitationList';
import { InviteDialog } from './InviteDialog';
import { MemberCard } from './MemberCard';
import { MemberDialog } from './MemberDialog';

export function EmployeesScreen() {
	const { t } = useTranslation(['team', 'common']);
	const [isInviting, setIsInviting] = useState(false);
	const [edited, setEdited] = useState<Member>();
	return (
		<Screen title={t('common:modules.employees')}>
			<Button
				icon='person-add-outline'
				label={t('invite.title')}
				className='self-end'
				onPress={() => setIsInviting(true)}
				needsConnection
			/>
			<QueryView query={useMembers()}>
				{(members) => (
					<Grid>
						{members.map((member) => (
							<MemberCard key={member.id} member={member} onPress={() => setEdited(member)} />
						))}
					</Grid>
				)}
			</QueryView>
			<InvitationList />
			{isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
			{edited && <MemberDialog member={edited} onClose={() => setEdited(undefined)} />}
		</Screen>
	);
}
