import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { unwrap } from '@/utils/api/client';
import { type Assignment, assignmentsApi } from '@/utils/api/team';
import { addToCalendar } from '@/utils/calendar/addToCalendar';
import { confirm } from '@/utils/confirm';

interface AssignmentActionsProps {
	assignment: Assignment;
}

export function AssignmentActions({ assignment }: AssignmentActionsProps) {
	const { t } = useTranslation(['team', 'common']);
	const { isOffice } = useSession();
	const { id, version, status } = assignment;
	const calendar = useAction(() => addToCalendar(assignment));
	const finish = useAction(() =>
		unwrap(assignmentsApi[':id'].$patch({ param: { id }, json: { status: 'done', version } })),
	);
	const remove = useAction(() => unwrap(assignmentsApi[':id'].$delete({ param: { id } })), {
		success: t('common:deleted'),
		onSuccess: () => router.dismissTo('/schedule'),
	});

	const handleDelete = async () => {
		const question = {
			title: t('schedule.deleteQuestion'),
			confirmLabel: t('common:delete'),
			isDanger: true,
		};
		if (await confirm(question)) remove.run();
	};

	return (
		<>
			{isOffice && (
				<Button
					icon='create-outline'
					label={t('common:edit')}
					href={`/schedule/${id}/edit`}
					needsConnection
				/>
			)}
			<Button
				variant='outlined'
				icon='calendar-outline'
				label={t('fields.addToCalendar')}
				onPress={calendar.run}
				isBusy={calendar.isBusy}
			/>
			{isOffice && status === 'planned' && (
				<Button
					variant='outlined'
					icon='checkmark'
					label={t('schedule.markDone')}
					onPress={finish.run}
					isBusy={finish.isBusy}
					needsConnection
				/>
			)}
			{isOffice && (
				<Button
					variant='danger'
					label={t('common:delete')}
					onPress={handleDelete}
					isBusy={remove.isBusy}
					needsConnection
				/>
			)}
		</>
	);
}
