import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/Fields';
import { type Role, ROLES } from '@/domain/accounts/schemas';
import type { BoundProps } from '@/hooks/useField';

export function RoleField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>) {
	const { t } = useTranslation('team');
	const role: Role = useWatch({ control: props.control, name: props.name });
	const options = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
	return <SelectField {...props} options={options} hint={t(`roleHints.${role}`)} asChips />;
}
