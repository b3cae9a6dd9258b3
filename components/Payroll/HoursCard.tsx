import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PayrollMonth } from '@/utils/api/team';

interface HoursCardProps {
	payroll: PayrollMonth;
}

export function HoursCard({ payroll: { month, people } }: HoursCardProps) {
	const { t } = useTranslation('team');
	const format = useFormat();
	return (
		<Card title={t('time.hours')} icon='time-outline'>
			{people.length === 0 ? (
				<Text tone='muted'>{t('time.empty')}</Text>
			) : (
				<>
					<View>
						{people.map(({ id, name, personnelNo, isPaidByHour, hours }) => (
							<ListRow
								key={id}
								href='/employees'
								title={name}
								subtitle={
									isPaidByHour
										? `${t('fields.personnelNo')} ${personnelNo ?? '–'}`
										: t('payroll.notInFile')
								}
								value={t('time.length', { length: format.number(hours) })}
							/>
						))}
					</View>
					<DownloadButton
						label={t('payroll.timesheet')}
						path={`/payroll/timesheet?month=${month}`}
					/>
				</>
			)}
		</Card>
	);
}
