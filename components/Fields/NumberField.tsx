import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { type DecimalMark, isAmbiguousNumber, parseTypedNumber } from '@/domain/typedNumbers';
import { type BoundProps, useField } from '@/hooks/useField';
import { useFormat } from '@/hooks/useFormat';

import { Input } from './Input';

interface NumberFieldProps<Values extends FieldValues, Output> extends BoundProps<Values, Output> {
	/** Stores a number in place of a decimal string. */
	isInteger?: boolean;
	placeholder?: string;
}

/** React Native Web selects in a timer, which would swallow a fast typist's first digits. */
const SELECTS_ON_FOCUS: TextInputProps =
	Platform.OS === 'web'
		? { onFocus: ({ target }) => target instanceof HTMLInputElement && target.select() }
		: { selectTextOnFocus: true };

/** Unreadable text is stored as typed, so that the schema names the fault. */
function valueOf(text: string, mark: DecimalMark, isInteger?: boolean) {
	if (!text.trim()) return null;
	const decimal = parseTypedNumber(text, mark);
	return decimal !== null && isInteger ? Number(decimal) : (decimal ?? text);
}

/** Takes "1.234,56" and "1234.56" alike. Left empty, it stores null. */
export function NumberField<Values extends FieldValues, Output>({
	isInteger,
	placeholder,
	...props
}: NumberFieldProps<Values, Output>) {
	const { t } = useTranslation();
	const { decimalMark } = useFormat();
	const {
		field: { ref, value, onChange, onBlur },
		frame,
	} = useField(props);
	const [typed, setTyped] = useState<string>();
	const spelled = String(value ?? '').replace('.', decimalMark);
	const isTyped = typed !== undefined && valueOf(typed, decimalMark, isInteger) === value;
	const isRegrouped = isTyped && isAmbiguousNumber(typed) && typed !== spelled;
	const handleChange = (text: string) => {
		setTyped(text);
		onChange(valueOf(text, decimalMark, isInteger));
	};
	return (
		<Input
			{...frame}
			ref={ref}
			hint={isRegrouped ? t('readAs', { number: spelled }) : frame.hint}
			placeholder={placeholder}
			keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
			{...SELECTS_ON_FOCUS}
			value={isTyped ? typed : spelled}
			onChangeText={handleChange}
			onBlur={onBlur}
		/>
	);
}
