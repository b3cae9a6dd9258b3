import { useTranslation } from 'react-i18next';

import { Select } from '@/components/Fields';
import { useMemberOptions } from '@/hooks/useMembers';

interface MemberFilterProps {
	value: string | undefined;
	onChange: (memberId: string | undefined) => void;
}

/** Someone who works alone has nothing to filter. */
export function MemberFilter({ value, onChange }: MemberFilterProps) {
	const { t } = useTranslation(['team', 'common']);
	const people = useMemberOptions();
	if (people.length < 2) return null;
	return (
		<Select<string | null>
			label={t('fields.memberIds')}
			options={[{ value: null, label: t('common:all') }, ...people]}
			value={value ?? null}
			onChange={(id) => onChange(id ?? undefined)}
		/>
	);
}
