import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickField } from '@/components/Fields/PickField';
import { useCustomer, useCustomers } from '@/hooks/useCustomers';
import type { BoundProps } from '@/hooks/useField';
import { addressLine } from '@/utils/address';
import type { Customer } from '@/utils/api/customers';

import { CustomerDialog } from './CustomerDialog';

interface CustomerFieldProps<Values extends FieldValues, Output> extends BoundProps<
	Values,
	Output
> {
	onPick?: (customer: Customer) => void;
	isOptional?: boolean;
}

const describe = ({ name, address }: Customer) => ({ title: name, subtitle: addressLine(address) });

/** Stores the id of a customer, who is searched for or created on the spot. */
export function CustomerField<Values extends FieldValues, Output>(
	props: CustomerFieldProps<Values, Output>,
) {
	const { t } = useTranslation('customers');
	const { field } = useController({ control: props.control, name: props.name });
	const chosen = useCustomer(field.value).data;
	const [isCreating, setIsCreating] = useState(false);
	const handleCreated = (customer: Customer) => {
		field.onChange(customer.id);
		props.onPick?.(customer);
	};
	return (
		<>
			<PickField
				{...props}
				useList={useCustomers}
				describe={describe}
				chosenText={chosen?.name}
				create={{ label: t('new'), onPress: () => setIsCreating(true) }}
			/>
			{isCreating && (
				<CustomerDialog onSaved={handleCreated} onClose={() => setIsCreating(false)} />
			)}
		</>
	);
}
