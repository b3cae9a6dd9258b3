import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import type { BoundProps } from '@/hooks/useField';

export function NewPasswordField<Values extends FieldValues, Output>(
	field: BoundProps<Values, Output>,
) {
	const { t } = useTranslation('account');
	return (
		<TextField {...field} kind='password' autoComplete='new-password' hint={t('passwordHint')} />
	);
}
