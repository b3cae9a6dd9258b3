import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAssignment } from '@/hooks/useAssignments';
import { useFormat } from '@/hooks/useFormat';
import type { Assignment } from '@/utils/api/team';
import { spanText } from '@/utils/teamTimes';

import { AssignmentActions } from './AssignmentActions';
import { ClashWarning } from './ClashWarning';
import { SiteCard } from './SiteCard';
import { StatusBadge } from './StatusBadge';

interface AssignmentScreenProps {
	id: string;
}

export function AssignmentScreen({ id }: AssignmentScreenProps) {
	const { t } = useTranslation(['team', 'checks']);
	const format = useFormat();

	const renderFacts = (assignment: Assignment) => (
		<>
			<Card title={assignment.title}>
				<Text variant='strong'>{spanText(format, assignment)}</Text>
				<StatusBadge status={assignment.status} />
				<Row label={t('checks:fields.customer')} value={assignment.customerName} />
				<Row
					label={t('fields.memberIds')}
					value={assignment.members.map(({ name }) => name).join(', ') || t('schedule.nobody')}
				/>
				{!!assignment.notes && <Text selectable>{assignment.notes}</Text>}
			</Card>
			<ClashWarning clashes={assignment.clashes} />
			<SiteCard site={assignment} />
		</>
	);

	return (
		<Screen title={t('fields.assignmentId')} backTo='/schedule'>
			<QueryView query={useAssignment(id)}>
				{(assignment) => (
					<Columns
						main={renderFacts(assignment)}
						side={<AssignmentActions assignment={assignment} />}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
