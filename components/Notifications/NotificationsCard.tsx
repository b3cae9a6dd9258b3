import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Toggle } from '@/components/Fields';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { KINDS_BY_ROLE, type NoticeKind } from '@/domain/team/notices';
import { useAction } from '@/hooks/useAction';
import { explainDenied } from '@/utils/explainDenied';
import { deliverNotices, registerDevice } from '@/utils/push/deliverNotices';
import { pushChannel } from '@/utils/push/pushChannel';

export function NotificationsCard() {
	const { t } = useTranslation('team');
	const { member, role = 'field' } = useSession();
	const device = useQuery({ queryKey: ['device'], queryFn: () => registerDevice() });
	const permission = useQuery({
		queryKey: ['device', 'permission'],
		queryFn: pushChannel.permission,
	}).data;
	const deliver = () => member && deliverNotices(member.id);
	const mute = useAction((muted: NoticeKind[]) => registerDevice(muted).then(deliver));
	const allow = useAction(async () =>
		(await pushChannel.requestPermission()) === 'granted'
			? deliver()
			: explainDenied('notifications'),
	);

	const renderSwitches = ({ muted }: { muted: NoticeKind[] }) =>
		KINDS_BY_ROLE[role].map((kind) => (
			<Toggle
				key={kind}
				label={t(`notices.kinds.${kind}`)}
				value={!muted.includes(kind)}
				isDisabled={mute.isBusy}
				onChange={(isOn) => mute.run(isOn ? muted.filter((one) => one !== kind) : [...muted, kind])}
			/>
		));

	return (
		<Card title={t('notices.title')} icon='notifications-outline'>
			<Text tone='muted'>
				{t(permission === 'unsupported' ? 'notices.unsupported' : 'notices.when')}
			</Text>
			{(permission === 'undetermined' || permission === 'denied') && (
				<Button
					variant='outlined'
					label={t('notices.allow')}
					onPress={allow.run}
					isBusy={allow.isBusy}
				/>
			)}
			{permission !== 'unsupported' && <QueryView query={device}>{renderSwitches}</QueryView>}
		</Card>
	);
}
