import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Switcher } from '@/components/Switcher';
import { Text } from '@/components/Text';
import { PERSON_ROLES, type PersonRole } from '@/domain/datev/schemas';
import { usePartnerNumbers } from '@/hooks/useAdviser';
import { useDebounced } from '@/hooks/useDebounced';
import type { Partner } from '@/utils/api/datev';

import { PartnerDialog } from './PartnerDialog';

export function PartnerList() {
	const { t } = useTranslation(['datev', 'common']);
	const [role, setRole] = useState<PersonRole>('debtor');
	const [search, setSearch] = useState('');
	const [edited, setEdited] = useState<Partner>();
	const list = usePartnerNumbers(role, useDebounced(search));
	const emptyTitle = search ? t('common:noMatches') : t('partners.empty');
	return (
		<Screen title={t('partners.title')} width='narrow' backTo='/taxes/adviser' isScrolling={false}>
			<Switcher
				label={t('partners.title')}
				options={PERSON_ROLES.map((value) => ({ value, label: t(`partners.${value}`) }))}
				value={role}
				onChange={setRole}
			/>
			<SearchField value={search} onChange={setSearch} />
			<PagedList
				list={list}
				isRuled
				header={<Text tone='muted'>{t('partners.automatic')}</Text>}
				empty={<EmptyState icon='people-outline' title={emptyTitle} />}
				renderItem={(partner) => (
					<ListRow
						title={partner.name}
						subtitle={partner.isFixed ? t('partners.fixed') : null}
						value={partner.account ?? '–'}
						onPress={partner.isFixed ? undefined : () => setEdited(partner)}
					/>
				)}
			/>
			{edited && <PartnerDialog partner={edited} onClose={() => setEdited(undefined)} />}
		</Screen>
	);
}
