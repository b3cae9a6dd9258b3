import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { type BoundProps, useField } from '@/hooks/useField';

import { Input } from './Input';

const KINDS = {
	text: {},
	email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
	phone: { inputMode: 'tel' },
	url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
	password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
	code: { autoCapitalize: 'characters', autoCorrect: false },
	digits: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
	extends BoundProps<Values, Output>, TextInputProps {
	/** Chooses the keyboard. */
	kind?: keyof typeof KINDS;
}

export function TextField<Values extends FieldValues, Output>({
	control,
	name,
	kind = 'text',
	...props
}: TextFieldProps<Values, Output>) {
	const { field, frame } = useField({ control, name, ...props });
	const { ref, value, onChange, onBlur } = field;
	return (
		<Input
			{...KINDS[kind]}
			ref={ref}
			value={value ?? ''}
			onChangeText={onChange}
			onBlur={onBlur}
			{...props}
			{...frame}
		/>
	);
}
