import type { FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { Address } from '@/domain/fields';
import type { BoundProps } from '@/hooks/useField';

import { TextField } from './TextField';

export const EMPTY_ADDRESS: Address = { street: '', postcode: '', city: '', country: 'DE' };

export function AddressFields<Values extends FieldValues, Output>({
	control,
	name,
	isDisabled,
}: BoundProps<Values, Output>) {
	const part = (key: keyof Address) => ({
		control,
		isDisabled,
		name: `${name}.${key}` as FieldPath<Values>,
	});
	return (
		<View className='gap-4'>
			<TextField {...part('street')} />
			<View className='flex-row flex-wrap gap-x-3 gap-y-4'>
				<TextField {...part('postcode')} kind='code' className='w-28' />
				<TextField {...part('city')} className='min-w-32 flex-1' />
				<TextField {...part('country')} kind='code' maxLength={2} className='w-20' />
			</View>
		</View>
	);
}
