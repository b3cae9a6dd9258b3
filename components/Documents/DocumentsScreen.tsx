import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/Fields';
import { ListToolbar } from '@/components/ListToolbar';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/documents/schemas';
import { useDebounced } from '@/hooks/useDebounced';

import { DocumentRow } from './DocumentRow';
import { useWatchedDocuments } from './useWatchedDocuments';

const STATUSES = ['awaiting', 'failed', 'booked', 'unpaid', 'filed'] as const;

export function DocumentsScreen() {
	const { t } = useTranslation(['documents', 'common', 'checks']);
	const params = useLocalSearchParams<{ status?: string }>();
	const [search, setSearch] = useState('');
	const [kind, setKind] = useState<DocumentKind>();
	const [status, setStatus] = useState(STATUSES.find((one) => one === params.status));
	const list = useWatchedDocuments({ kind, status, q: useDebounced(search) });
	const all = { value: undefined, label: t('common:all') };
	const kinds = [all, ...DOCUMENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))];
	const statuses = [all, ...STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))];
	const empty =
		search || kind || status ? (
			<EmptyState icon='search' title={t('common:noMatches')} />
		) : (
			<EmptyState icon='folder-open-outline' title={t('none')} hint={t('capture.hint')} />
		);
	return (
		<Screen title={t('common:modules.documents')} width='narrow' isScrolling={false}>
			<ListToolbar
				search={search}
				onSearch={setSearch}
				addLabel={t('common:modules.capture')}
				onAdd={() => router.navigate('/capture')}
			/>
			<View className='flex-row gap-2'>
				<Select
					label={t('checks:fields.kind')}
					options={kinds}
					value={kind}
					onChange={setKind}
					className='flex-1'
				/>
				<Select
					label={t('checks:fields.status')}
					options={statuses}
					value={status}
					onChange={setStatus}
					className='flex-1'
				/>
			</View>
			<PagedList
				list={list}
				isRuled
				empty={empty}
				renderItem={(document) => <DocumentRow document={document} />}
			/>
		</Screen>
	);
}
