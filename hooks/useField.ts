import { useEffect } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fieldLabel } from '@/locales/describeFinding';

export interface BoundProps<Values extends FieldValues, Output> {
	control: Control<Values, unknown, Output>;
	name: FieldPath<Values>;
	/** By default the text `fields.<last part of name>`. */
	label?: string;
	isLabelHidden?: boolean;
	hint?: string;
	isDisabled?: boolean;
	className?: string;
}

const shownFields = new WeakMap<object, Set<string>>();

/** A finding about a field that is folded away or absent needs another place to show. */
export const isFieldShown = (control: object, name: string) =>
	shownFields.get(control)?.has(name) ?? false;

/** Binds an input to the form: its value, and the label, hint and error around it. */
export function useField<Values extends FieldValues, Output>({
	control,
	name,
	label,
	isLabelHidden,
	hint,
	isDisabled,
	className,
}: BoundProps<Values, Output>) {
	const { i18n } = useTranslation();
	const { field, fieldState } = useController({ control, name });
	useEffect(() => {
		const names = shownFields.get(control) ?? new Set();
		shownFields.set(control, names.add(name));
		return () => void names.delete(name);
	}, [control, name]);
	const ownLabel = label ?? fieldLabel(i18n, name.slice(name.lastIndexOf('.') + 1));
	return {
		field,
		frame: {
			label: ownLabel,
			isLabelHidden,
			hint,
			error: fieldState.error?.message,
			isDisabled,
			className,
		},
	};
}
