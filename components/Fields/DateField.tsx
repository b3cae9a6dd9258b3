import type { FieldValues } from 'react-hook-form';

import { type BoundProps, useField } from '@/hooks/useField';

import { MomentInput } from './MomentInput';

/** Stores `YYYY-MM-DD`, or null when empty. */
export function DateField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>) {
	const { field, frame } = useField(props);
	return <MomentInput mode='date' value={field.value} onChange={field.onChange} {...frame} />;
}
