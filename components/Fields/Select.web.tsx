import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import { FieldFrame, inputLook } from './FieldFrame';
import type { SelectProps } from './Select';

const keyOf = (value: unknown) => String(value ?? '');

export function Select<Value>({ options, value, onChange, ...frame }: SelectProps<Value>) {
	const { t } = useTranslation();
	const find = (key: string) => options.find((option) => keyOf(option.value) === key);
	const handleChange = (key: string) => {
		const option = find(key);
		if (option) onChange(option.value);
	};
	return (
		<FieldFrame {...frame}>
			<View className='justify-center'>
				<select
					aria-label={frame.label}
					aria-invalid={!!frame.error}
					disabled={frame.isDisabled}
					value={keyOf(value)}
					onChange={({ target }) => handleChange(target.value)}
					className={`appearance-none truncate pe-9 ${inputLook(frame)}`}>
					{!find(keyOf(value)) && (
						<option value={keyOf(value)} disabled>
							{t('choose')}
						</option>
					)}
					{options.map((option) => (
						<option key={keyOf(option.value)} value={keyOf(option.value)}>
							{option.label}
						</option>
					))}
				</select>
				<View className='pointer-events-none absolute end-3'>
					<Icon name='chevron-down' size={16} />
				</View>
			</View>
		</FieldFrame>
	);
}
