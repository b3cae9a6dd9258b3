import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { partnerNumberInput } from '@/domain/datev/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { adviserApi, type Partner } from '@/utils/api/datev';

interface PartnerDialogProps {
	partner: Partner;
	onClose: () => void;
}

export function PartnerDialog({ partner, onClose }: PartnerDialogProps) {
	const { id, name, role, account } = partner;
	const form = useZodForm(partnerNumberInput, { defaultValues: { role, account: account ?? '' } });
	const handleSave = form.submit(async (json) => {
		await unwrap(adviserApi.partners[':id'].$put({ param: { id }, json }));
		onClose();
	});
	return (
		<FormDialog title={name} form={form} onSubmit={handleSave} onClose={onClose}>
			<TextField control={form.control} name='account' kind='digits' autoFocus />
		</FormDialog>
	);
}
