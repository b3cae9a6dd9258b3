import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError } from '@/components/LoadError';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';

import { AssignmentEditor } from './AssignmentEditor';

interface EditorLoaderProps {
	initial?: ComponentProps<typeof AssignmentEditor>['initial'];
	query: { error: unknown; refetch: () => unknown };
}

/** The form starts from its values once, so it waits until they are there. */
export function EditorLoader({ initial, query }: EditorLoaderProps) {
	const { t } = useTranslation('team');
	if (initial) return <AssignmentEditor initial={initial} />;
	return (
		<Screen title={t('fields.assignmentId')} width='narrow' backTo='/schedule'>
			{query.error ? <LoadError error={query.error} onRetry={query.refetch} /> : <Loading />}
		</Screen>
	);
}
