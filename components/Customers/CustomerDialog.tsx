import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_ADDRESS } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { customerInput } from '@/domain/customers/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type Customer, customersApi } from '@/utils/api/customers';
import { newId } from '@/utils/newId';

import { CustomerFields } from './CustomerFields';

interface CustomerDialogProps {
	/** Without one, the dialog creates a customer. */
	customer?: Customer;
	onSaved?: (customer: Customer) => void;
	onClose: () => void;
}

const BLANK = { name: '', kind: 'b2c', address: EMPTY_ADDRESS, language: 'de' } as const;

export function CustomerDialog({ customer, onSaved, onClose }: CustomerDialogProps) {
	const { t } = useTranslation('customers');
	const [{ id, version }] = useState(() => customer ?? { id: newId(), version: undefined });
	const form = useZodForm(customerInput, { defaultValues: customer ?? BLANK });
	const handleSubmit = form.submit(async (fields) => {
		const saved = customer
			? await unwrap(customersApi[':id'].$patch({ param: { id }, json: { ...fields, version } }))
			: await unwrap(customersApi.index.$post({ json: { ...fields, id } }));
		onClose();
		onSaved?.(saved);
	});
	return (
		<FormDialog
			title={t(customer ? 'edit' : 'new')}
			form={form}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<CustomerFields control={form.control} />
		</FormDialog>
	);
}
