import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '@/components/Customers/CustomerField';
import { useCustomer } from '@/hooks/useCustomers';
import { addressLine } from '@/utils/address';

import { useEditor } from './EditorContext';
import { Spot } from './Spot';

export function CustomerSection() {
	const { t } = useTranslation('customers');
	const editor = useEditor();
	const { control, type, takeCustomer } = editor;
	const customer = useCustomer(useWatch({ control, name: 'customerId' })).data;
	useEffect(() => {
		if (customer && customer.version !== editor.customer.get()?.version) takeCustomer(customer);
	}, [customer, editor, takeCustomer]);
	return (
		<Spot field='customerId'>
			<CustomerField
				control={control}
				name='customerId'
				hint={customer && `${t(`kinds.${customer.kind}`)} · ${addressLine(customer.address)}`}
				isDisabled={type === 'credit'}
				onPick={takeCustomer}
			/>
		</Spot>
	);
}
