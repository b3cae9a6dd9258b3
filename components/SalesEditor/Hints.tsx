import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { salesDocQuery } from '@/hooks/useSalesDoc';

import { useEditor, useSlice } from './EditorContext';
import { FindingRow } from './FindingRow';

/** What the server allows, but finds worth a look. */
export function Hints() {
	const { t } = useTranslation('editor');
	const { id, autosave, isStored } = useEditor();
	const enabled = useSlice(autosave.state, isStored);
	const hints = useQuery({ ...salesDocQuery(id), enabled, select: (doc) => doc.hints }).data;
	if (!hints?.length) return null;
	return (
		<Banner tone='warning' text={t('hints')}>
			<View>
				{hints.map((hint) => (
					<FindingRow key={hint.code} finding={hint} tone='warning' />
				))}
			</View>
		</Banner>
	);
}
