import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { growing } from '@/components/SalesEditor/growing';
import { Spot } from '@/components/SalesEditor/Spot';
import type { LineValues } from '@/utils/salesEditor/values';

import { COLUMNS } from './columns';
import type { Combobox } from './useCombobox';

/** Typed into an empty line, it turns the line into a section. */
const SECTION_MARK = '#';

interface TextCellProps {
	rowKey: string;
	kind: LineValues['kind'];
	combobox: Combobox;
}

export function TextCell({ rowKey, kind, combobox }: TextCellProps) {
	const { t } = useTranslation('editor');
	const { control, view, lines, setLine } = useEditor();
	const name = `rows.${rowKey}.text` as const;
	const isItem = kind === 'item';
	const { style, ...grows } = growing(48);
	const handleChange = (text: string) => {
		if (isItem && text === SECTION_MARK && lines.turnIntoSection(rowKey)) return;
		setLine(rowKey, { text });
		combobox.setOpen(isItem && text.trim() !== '');
	};
	const handleEnter = () => (isItem ? view.goTo(`rows.${rowKey}.qty`) : lines.goOn(rowKey));
	return (
		<Spot field={name} className={COLUMNS.text}>
			<TextField
				{...grows}
				{...combobox.inputProps(handleEnter)}
				{...(!isItem && { role: undefined, 'aria-expanded': undefined })}
				isLabelHidden
				control={control}
				name={name}
				placeholder={t(`lines.placeholders.${kind}`)}
				style={[style, { paddingVertical: 11 }, kind === 'section' && { fontWeight: 'bold' }]}
				onChangeText={handleChange}
			/>
		</Spot>
	);
}
