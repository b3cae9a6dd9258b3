import { createContext, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { FieldFrame, type FrameProps, inputLook } from './FieldFrame';

/** What Enter does in the single-line inputs beneath it. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

interface InputProps extends FrameProps, TextInputProps {
	ref?: Ref<TextInput>;
}

export function Input({
	label,
	isLabelHidden,
	hint,
	error,
	isDisabled,
	className,
	...input
}: InputProps) {
	const { colors } = useTheme();
	const submit = use(SubmitContext);
	return (
		<FieldFrame {...{ label, isLabelHidden, hint, error, className }}>
			<TextInput
				aria-label={label}
				aria-invalid={!!error}
				readOnly={isDisabled}
				placeholderTextColor={colors.muted}
				textAlignVertical={input.multiline ? 'top' : 'center'}
				onSubmitEditing={input.multiline ? undefined : () => submit?.()}
				className={`web:placeholder:italic ${inputLook({ error, isDisabled })} ${input.multiline ? 'min-h-24 py-3' : ''}`}
				{...input}
			/>
		</FieldFrame>
	);
}
