import { useTranslation } from 'react-i18next';

import { useDescribeItem } from '@/components/Catalogue/useDescribeItem';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useItems } from '@/hooks/useItems';

import { Suggestions } from './Suggestions';
import type { Combobox } from './useCombobox';
import { useLine } from './useLine';

const MOST = 5;
const LONGEST_SEARCH = 100;

interface ItemSuggestionsProps {
	rowKey: string;
	combobox: Combobox;
}

export function ItemSuggestions({ rowKey, combobox }: ItemSuggestionsProps) {
	const { t } = useTranslation();
	const { lines } = useEditor();
	const describe = useDescribeItem();
	const { items } = useItems(
		useDebounced(useLine(rowKey).text.trim().slice(0, LONGEST_SEARCH), 120),
	);
	const suggestions = items
		.slice(0, MOST)
		.map((item) => ({ ...describe(item), onPick: () => lines.takeItem(rowKey, item) }));
	return (
		<Suggestions label={t('modules.catalogue')} combobox={combobox} suggestions={suggestions} />
	);
}
