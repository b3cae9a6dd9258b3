import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { Texts } from '@/locales/types';
import type { Job } from '@/utils/api/sales';

type Action = keyof Texts['sales']['events'];

interface HistoryCardProps {
	events: Job['events'];
}

export function HistoryCard({ events }: HistoryCardProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	const titleOf = ({ action, detail }: Job['events'][number]) => {
		const level = ([1, 2, 3] as const).find((one) => one === detail.level);
		return level
			? t(`reminder.level${level}`)
			: t(`events.${action as Action}`, { defaultValue: action });
	};
	return (
		<Disclosure title={t('history')}>
			<View>
				{[...events].reverse().map((event) => {
					const { number, to, name, amount } = event.detail;
					return (
						<ListRow
							key={event.id}
							title={titleOf(event)}
							subtitle={[format.dateTime(event.at), event.by, name, number, to]
								.filter(Boolean)
								.join(' · ')}
							value={amount ? format.money(String(amount)) : undefined}
						/>
					);
				})}
			</View>
		</Disclosure>
	);
}
