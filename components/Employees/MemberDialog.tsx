import { useTranslation } from 'react-i18next';

import { NumberField, SwitchField, TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { memberInput } from '@/domain/team/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type Member, membersApi } from '@/utils/api/team';

import { RoleField } from './RoleField';

interface MemberDialogProps {
	member: Member;
	onClose: () => void;
}

export function MemberDialog({ member, onClose }: MemberDialogProps) {
	const { t } = useTranslation('team');
	const form = useZodForm(memberInput, { defaultValues: member });
	const { control } = form;
	const handleSave = form.submit(async (fields) => {
		const { id, version } = member;
		await unwrap(membersApi[':id'].$patch({ param: { id }, json: { ...fields, version } }));
		onClose();
	});
	return (
		<FormDialog
			title={t('fields.memberId')}
			subtitle={member.email}
			form={form}
			onSubmit={handleSave}
			onClose={onClose}>
			<TextField control={control} name='name' />
			<RoleField control={control} name='role' />
			<SwitchField control={control} name='active' hint={t('employees.activeHint')} />
			<NumberField control={control} name='hourlyRate' />
			<TextField control={control} name='personnelNo' kind='digits' />
			<TextField
				control={control}
				name='wageType'
				kind='digits'
				hint={t('employees.wageTypeHint')}
			/>
			<SwitchField control={control} name='isSalaried' hint={t('employees.salariedHint')} />
		</FormDialog>
	);
}
