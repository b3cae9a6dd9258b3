import type { FieldValues } from 'react-hook-form';

import { type BoundProps, useField } from '@/hooks/useField';

import { Toggle } from './Toggle';

export function SwitchField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>) {
	const { field, frame } = useField(props);
	return <Toggle {...frame} value={Boolean(field.value)} onChange={field.onChange} />;
}
