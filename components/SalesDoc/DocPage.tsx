import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MoreButton } from '@/components/MoreButton';
import { LineRows } from '@/components/Sales/LineRows';
import { useDocTitle } from '@/components/Sales/useDocTitle';
import { useSteps } from '@/components/Sales/useSteps';
import { Screen } from '@/components/Screen';
import { useJob } from '@/hooks/useSalesDoc';
import { findingText } from '@/locales/describeFinding';
import type { SalesDoc } from '@/utils/api/sales';

import { AnswerCard } from './AnswerCard';
import { ChangesCard } from './ChangesCard';
import { FactsCard } from './FactsCard';
import { FilesCard } from './FilesCard';
import { HistoryCard } from './HistoryCard';
import { JobCard } from './JobCard';
import { PaymentsCard } from './PaymentsCard';
import { TotalRows } from './TotalRows';

interface DocPageProps {
	doc: SalesDoc;
}

export function DocPage({ doc }: DocPageProps) {
	const { t, i18n } = useTranslation('sales');
	const title = useDocTitle()(doc);
	const job = useJob(doc.id).data;
	const { next, more, isBusy, dialog } = useSteps(doc);
	return (
		<Screen
			title={title}
			backTo={`/sales?type=${doc.type === 'quote' ? 'quote' : 'billing'}`}
			actions={
				<MoreButton title={title} subtitle={doc.customerName} actions={[...next, ...more]} />
			}>
			<Columns
				main={
					<>
						<FactsCard doc={doc} />
						{doc.hints.map((hint) => (
							<Banner key={hint.code} tone='warning' text={findingText(i18n, hint)} />
						))}
						{next.length > 0 && (
							<View className='flex-row flex-wrap gap-2'>
								{next.map((step, index) => (
									<Button
										key={step.label}
										{...step}
										variant={index === 0 ? 'filled' : 'outlined'}
										isDisabled={isBusy}
										className='grow'
									/>
								))}
							</View>
						)}
						<AnswerCard doc={doc} />
						<Card title={t('line.title')}>
							<LineRows lines={doc.lines} chosenIds={doc.answer?.chosenLineIds} />
							<TotalRows doc={doc} />
						</Card>
						<ChangesCard doc={doc} />
					</>
				}
				side={
					<>
						<PaymentsCard doc={doc} />
						{job && <JobCard job={job} currentId={doc.id} />}
						<FilesCard doc={doc} />
						{job && <HistoryCard events={job.events} />}
					</>
				}
			/>
			{dialog}
		</Screen>
	);
}
