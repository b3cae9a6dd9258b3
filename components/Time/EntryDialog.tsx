import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { DateField, NumberField, SelectField, TextField, TimeField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { useSession } from '@/context/SessionContext';
import { day } from '@/domain/fields';
import { dayAt, timeAt } from '@/domain/team/berlinTime';
import { timeEntryForm } from '@/domain/team/forms';
import { useMemberOptions } from '@/hooks/useMembers';
import type { ShownEntry } from '@/hooks/useTimeEntries';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { newId } from '@/utils/newId';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryLog } from './EntryLog';
import { saveEntry } from './saveEntry';
import { useAssignmentOptions } from './useAssignmentOptions';

const typedOf = (entry: ShownEntry) => ({
	...entry,
	date: dayAt(entry.start),
	start: timeAt(entry.start),
	end: entry.end && timeAt(entry.end),
	breakMin: entry.breakMin || null,
});

interface EntryDialogProps {
	entry?: ShownEntry;
	/** Whose new entry it is, if not one's own. */
	memberId?: string;
	onClose: () => void;
}

export function EntryDialog({ entry, memberId, onClose }: EntryDialogProps) {
	const { t } = useTranslation('team');
	const { member, isOwner } = useSession();
	const [id] = useState(() => entry?.id ?? newId());
	const today = useToday();
	const people = useMemberOptions();
	const form = useZodForm(timeEntryForm(entry), {
		defaultValues: entry ? typedOf(entry) : { memberId: memberId ?? member?.id, date: today },
	});
	const { control } = form;
	const [date, start, end] = useWatch({ control, name: ['date', 'start', 'end'] });
	const assignments = useAssignmentOptions(day.safeParse(date).data ?? today, entry);

	const handleSave = form.submit(
		async ({ memberId = '', assignmentId = null, notes = null, ...times }) => {
			await saveEntry({ ...times, memberId, assignmentId, notes }, entry, id);
			onClose();
		},
	);

	return (
		<FormDialog
			title={t(entry ? 'time.edit' : 'time.add')}
			form={form}
			onSubmit={handleSave}
			onClose={onClose}
			needsConnection={false}>
			{isOwner && people.length > 1 && (
				<SelectField control={control} name='memberId' options={people} />
			)}
			<DateField control={control} name='date' />
			<View className='flex-row gap-3'>
				<TimeField control={control} name='start' className='flex-1' />
				<TimeField
					control={control}
					name='end'
					className='flex-1'
					hint={end && end < start ? t('time.nextDay') : undefined}
				/>
			</View>
			<NumberField control={control} name='breakMin' isInteger />
			{assignments.length > 1 && (
				<SelectField control={control} name='assignmentId' options={assignments} />
			)}
			<TextField control={control} name='notes' />
			{entry && !entry.isWaiting && (
				<>
					<Disclosure title={t('time.log')}>
						<EntryLog id={id} />
					</Disclosure>
					<DeleteEntryButton id={id} onDeleted={onClose} />
				</>
			)}
		</FormDialog>
	);
}
