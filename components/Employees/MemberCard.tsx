import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Member } from '@/utils/api/team';

interface MemberCardProps {
	member: Member;
	onPress: () => void;
}

export function MemberCard({ member, onPress }: MemberCardProps) {
	const { t } = useTranslation('team');
	const format = useFormat();
	return (
		<Card isCompact onPress={onPress} className='grow'>
			<View className='flex-row items-center gap-2'>
				<Text variant='heading' className='flex-1'>
					{member.name}
				</Text>
				<Icon name='chevron-forward' size={20} />
			</View>
			{member.name !== member.email && <Text tone='muted'>{member.email}</Text>}
			{member.active ? (
				<Badge tone='action' label={t(`roles.${member.role}`)} />
			) : (
				<Badge label={t('employees.inactive')} />
			)}
			<Row
				label={t('fields.hourlyRate')}
				value={member.hourlyRate && format.money(member.hourlyRate)}
			/>
			<Row label={t('fields.personnelNo')} value={member.personnelNo} />
		</Card>
	);
}
