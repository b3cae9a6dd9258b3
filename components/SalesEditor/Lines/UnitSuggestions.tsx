import { useTranslation } from 'react-i18next';

import { useEditor } from '@/components/SalesEditor/EditorContext';
import { UNITS } from '@/domain/sales/units';

import { Suggestions } from './Suggestions';
import type { Combobox } from './useCombobox';
import { useLine } from './useLine';

const MOST = 10;

interface UnitSuggestionsProps {
	rowKey: string;
	combobox: Combobox;
}

/** In the language of the letter. "m2" and "qm" both find "m²". */
export function UnitSuggestions({ rowKey, combobox }: UnitSuggestionsProps) {
	const { t } = useTranslation('checks');
	const { setLine, view, customer } = useEditor();
	const typed = (useLine(rowKey).unit ?? '').trim().toLowerCase();
	const language = customer.get()?.language ?? 'de';
	const suggestions = UNITS.filter(({ de, en, also }) =>
		[de, de.normalize('NFKC'), en, ...also.split(' ')].some((name) =>
			name.toLowerCase().startsWith(typed),
		),
	)
		.slice(0, MOST)
		.map((unit) => ({
			title: unit[language],
			onPick: () => {
				setLine(rowKey, { unit: unit[language] });
				view.goTo(`rows.${rowKey}.unitPrice`);
			},
		}));
	return (
		<Suggestions isCompact label={t('fields.unit')} combobox={combobox} suggestions={suggestions} />
	);
}
