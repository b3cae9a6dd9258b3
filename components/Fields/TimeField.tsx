import type { FieldValues } from 'react-hook-form';

import { type BoundProps, useField } from '@/hooks/useField';

import { MomentInput } from './MomentInput';

/** Stores `HH:mm`, or null when empty. */
export function TimeField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>) {
	const { field, frame } = useField(props);
	return <MomentInput mode='time' value={field.value} onChange={field.onChange} {...frame} />;
}
