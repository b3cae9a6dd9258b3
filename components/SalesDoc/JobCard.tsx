import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatusBadge } from '@/components/Sales/StatusBadge';
import { useDocTitle } from '@/components/Sales/useDocTitle';
import { useFormat } from '@/hooks/useFormat';
import type { Job } from '@/utils/api/sales';

const SUMS = ['quoted', 'billed', 'paid', 'open', 'left'] as const;

interface JobCardProps {
	job: Job;
	currentId: string;
}

/** The chain from the quote to the last invoice, with its sums. */
export function JobCard({ job, currentId }: JobCardProps) {
	const { t } = useTranslation(['sales', 'common']);
	const format = useFormat();
	const titleOf = useDocTitle();
	if (job.docs.length < 2 && !job.quoted) return null;
	return (
		<Card title={t('job.title')}>
			<View className='gap-1'>
				{SUMS.map((name) => (
					<Row key={name} label={t(`job.${name}`)} value={job[name] && format.money(job[name])} />
				))}
			</View>
			<View>
				{job.docs.map((doc) => (
					<ListRow
						key={doc.id}
						title={titleOf(doc)}
						subtitle={format.day(doc.date)}
						value={format.money(doc.grossTotal)}
						href={doc.id === currentId ? undefined : `/sales/${doc.id}`}>
						<StatusBadge doc={doc} />
					</ListRow>
				))}
			</View>
			{job.contractId && (
				<Button
					variant='outlined'
					icon='repeat-outline'
					label={t('common:modules.contracts')}
					href='/contracts'
				/>
			)}
		</Card>
	);
}
