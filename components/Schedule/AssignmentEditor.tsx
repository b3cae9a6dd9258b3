import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CustomerField } from '@/components/Customers/CustomerField';
import { SelectField, SwitchField, TextField } from '@/components/Fields';
import { FormProblem } from '@/components/FormProblem';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';
import { dayAt, type Span, timeAt } from '@/domain/team/berlinTime';
import { assignmentForm } from '@/domain/team/forms';
import { ASSIGNMENT_STATUSES, type AssignmentFields } from '@/domain/team/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { addressLine } from '@/utils/address';
import { unwrap } from '@/utils/api/client';
import type { Customer } from '@/utils/api/customers';
import { type Assignment, assignmentsApi } from '@/utils/api/team';
import { addToCalendar } from '@/utils/calendar/addToCalendar';
import { newId } from '@/utils/newId';
import { notifyError } from '@/utils/notices';

import { PeriodFields } from './PeriodFields';
import { PositionField } from './PositionField';
import { TeamField } from './TeamField';

type Draft = Partial<Assignment> & Span;

const typedOf = ({ start, end, ...draft }: Draft) => ({
	title: '',
	memberIds: [],
	...draft,
	date: dayAt(start),
	start: timeAt(start),
	endDate: dayAt(end),
	end: timeAt(end),
	addToCalendar: false,
});

const save = (id: string, version: number | undefined, fields: AssignmentFields) =>
	version
		? unwrap(assignmentsApi[':id'].$patch({ param: { id }, json: { ...fields, version } }))
		: unwrap(assignmentsApi.index.$post({ json: { ...fields, id } }));

interface AssignmentEditorProps {
	/** A stored assignment, or what a new one starts with. */
	initial: Draft;
}

export function AssignmentEditor({ initial }: AssignmentEditorProps) {
	const { t } = useTranslation(['team', 'common']);
	const { isOwner } = useSession();
	const [draft] = useState(() => ({ id: newId(), ...initial }));
	const form = useZodForm(assignmentForm(draft), { defaultValues: typedOf(draft) });
	const { control } = form;
	const statuses = ASSIGNMENT_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));

	const handleCustomer = ({ address }: Customer) => {
		if (!form.getValues('siteAddress')) form.setValue('siteAddress', addressLine(address));
	};
	const handleSave = form.submit(async ({ addToCalendar: isWanted, lat, lng, ...fields }) => {
		// Office staff are not shown the position, so their save leaves it alone.
		const saved = await save(draft.id, draft.version, { ...fields, ...(isOwner && { lat, lng }) });
		router.dismissTo(`/schedule/${saved.id}`);
		if (isWanted) addToCalendar(saved).catch(notifyError);
	});

	const footer = (
		<>
			<FormProblem form={form} />
			<Button
				label={t('common:save')}
				onPress={handleSave}
				isBusy={form.isSubmitting}
				needsConnection
			/>
		</>
	);
	return (
		<Screen
			title={t(draft.version ? 'schedule.edit' : 'schedule.new')}
			width='narrow'
			backTo='/schedule'
			footer={footer}>
			<TextField control={control} name='title' />
			<CustomerField control={control} name='customerId' onPick={handleCustomer} isOptional />
			<TextField control={control} name='siteAddress' />
			<PeriodFields form={form} />
			<TeamField control={control} assignmentId={draft.id} />
			{!!draft.version && (
				<SelectField control={control} name='status' options={statuses} asChips />
			)}
			<TextField control={control} name='notes' multiline />
			{isOwner && <PositionField form={form} />}
			<SwitchField control={control} name='addToCalendar' />
		</Screen>
	);
}
