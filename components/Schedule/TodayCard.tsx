import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { onDay } from '@/domain/team/weeks';
import { useAssignments } from '@/hooks/useAssignments';
import { useToday } from '@/hooks/useToday';
import type { Assignment } from '@/utils/api/team';
import { timesOnDay } from '@/utils/teamTimes';

export function TodayCard() {
	const { t } = useTranslation('team');
	const today = useToday();

	function renderWeek(week: Assignment[]) {
		const todays = onDay(week, today).filter(({ status }) => status !== 'cancelled');
		if (todays.length === 0) return <Text tone='muted'>{t('schedule.free')}</Text>;
		return (
			<View>
				{todays.map((one) => (
					<ListRow
						key={one.id}
						href={`/schedule/${one.id}`}
						title={one.title}
						subtitle={[one.customerName, one.siteAddress].filter(Boolean).join(' · ')}
						value={timesOnDay(one, today)}
					/>
				))}
			</View>
		);
	}

	return (
		<Card title={t('schedule.today')} icon='calendar-outline'>
			<QueryView query={useAssignments(today)}>{renderWeek}</QueryView>
		</Card>
	);
}
