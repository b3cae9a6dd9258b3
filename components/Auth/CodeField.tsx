import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import type { BoundProps } from '@/hooks/useField';

interface CodeFieldProps<Values extends FieldValues, Output> extends BoundProps<Values, Output> {
	sentTo: string;
}

export function CodeField<Values extends FieldValues, Output>({
	sentTo,
	...field
}: CodeFieldProps<Values, Output>) {
	const { t } = useTranslation('account');
	const hint = t('code.sent', { email: sentTo });
	return <TextField {...field} kind='digits' autoComplete='one-time-code' autoFocus hint={hint} />;
}
