import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { dayAt } from '@/domain/team/berlinTime';
import { useFormat } from '@/hooks/useFormat';
import { useTimeEntryLog } from '@/hooks/useTimeEntries';
import { timesOf } from '@/utils/teamTimes';

interface EntryLogProps {
	id: string;
}

/** Every state that the entry has had, with who saved it and when. */
export function EntryLog({ id }: EntryLogProps) {
	const { t } = useTranslation('team');
	const format = useFormat();
	return (
		<QueryView query={useTimeEntryLog(id)}>
			{(events) => (
				<View>
					{events.map(({ id: key, at, by, detail }) => {
						const [start, end] = [String(detail.start), String(detail.end ?? '')];
						return (
							<ListRow
								key={key}
								title={`${format.day(dayAt(start))} ${timesOf({ start, end })}`}
								subtitle={`${format.dateTime(at)} · ${by}`}
								value={detail.breakMin ? t('time.break', { minutes: detail.breakMin }) : undefined}
							/>
						);
					})}
				</View>
			)}
		</QueryView>
	);
}
