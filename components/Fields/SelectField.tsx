import type { FieldValues } from 'react-hook-form';

import { Chips } from '@/components/Chips';
import { type BoundProps, useField } from '@/hooks/useField';
import type { Option } from '@/types/options';

import { FieldFrame } from './FieldFrame';
import { Select } from './Select';

interface SelectFieldProps<Values extends FieldValues, Output, Value> extends BoundProps<
	Values,
	Output
> {
	/** An option whose value is null lets the user choose nothing. */
	options: readonly Option<Value>[];
	/** Shows all options at once; for up to four short ones. */
	asChips?: boolean;
	onChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Output, Value>({
	options,
	asChips,
	onChange,
	...props
}: SelectFieldProps<Values, Output, Value>) {
	const { field, frame } = useField(props);
	const handleChange = (value: Value) => {
		field.onChange(value);
		onChange?.(value);
	};
	const choice = { options, value: field.value as Value, onChange: handleChange };
	if (!asChips || frame.isDisabled) return <Select {...frame} {...choice} />;
	return (
		<FieldFrame {...frame}>
			<Chips label={frame.label} {...choice} />
		</FieldFrame>
	);
}
