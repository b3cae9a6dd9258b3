import { useTranslation } from 'react-i18next';

import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';

export const usePosition = (rowKey: string) =>
	useSlice(useEditor().reading, ({ positions }) => positions.get(rowKey) ?? '');

/** "Line 2.1", "Section 2" or "Text line". */
export function useLineName(rowKey: string) {
	const { t } = useTranslation('editor');
	const kind = useEditor().values().rows[rowKey]?.kind ?? 'item';
	return t(`lines.names.${kind}`, { position: usePosition(rowKey) });
}
