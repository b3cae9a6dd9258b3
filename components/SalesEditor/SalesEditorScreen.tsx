import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { type DraftAddress, openDraft, type OpenedDraft } from '@/utils/salesEditor/openDraft';

import { SalesEditor } from './SalesEditor';

interface SalesEditorScreenProps {
	address: DraftAddress;
	onFirstChange?: () => void;
}

/** Reads the draft once: from then on what is typed leads, and no refresh replaces it. */
export function SalesEditorScreen({ address, onFirstChange }: SalesEditorScreenProps) {
	const { t } = useTranslation('editor');
	const [wanted, setWanted] = useState(address);
	const [{ data, error }, setResult] = useState<{ data?: OpenedDraft | null; error?: unknown }>({});
	useEffect(() => {
		openDraft(wanted).then(
			(opened) => setResult({ data: opened }),
			(failure: unknown) => setResult({ error: failure }),
		);
	}, [wanted]);
	const reopen = () => {
		setResult({});
		setWanted({ ...wanted, start: wanted.start && { ...wanted.start, isFresh: false } });
	};
	if (data) return <SalesEditor opened={data} onReopen={reopen} onFirstChange={onFirstChange} />;
	return (
		<Screen title={t('draft')} backTo='/sales'>
			<QueryView query={{ data, error, refetch: reopen }}>
				{() => <Redirect href={`/sales/${wanted.id}`} />}
			</QueryView>
		</Screen>
	);
}
