import { NumberField, TextField } from '@/components/Fields';
import { SubmitContext } from '@/components/Fields/Input';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';

import { COLUMNS } from './columns';
import type { Combobox } from './useCombobox';

interface NumberCellsProps {
	rowKey: string;
	isTable: boolean;
	combobox: Combobox;
}

/** Quantity, unit and price. Enter moves through them and on to the next line. */
export function NumberCells({ rowKey, isTable, combobox }: NumberCellsProps) {
	const { control, view, lines } = useEditor();
	const nameOf = <Part extends 'qty' | 'unit' | 'unitPrice'>(part: Part) =>
		`rows.${rowKey}.${part}` as const;
	const spot = (part: 'qty' | 'unit' | 'unitPrice') => ({
		field: nameOf(part),
		className: isTable ? COLUMNS[part] : 'min-w-0 flex-1',
	});
	const cell = { control, isLabelHidden: isTable };
	return (
		<>
			<Spot {...spot('qty')}>
				<SubmitContext value={() => view.goTo(nameOf('unit'))}>
					<NumberField {...cell} name={nameOf('qty')} />
				</SubmitContext>
			</Spot>
			<Spot {...spot('unit')}>
				<TextField
					{...cell}
					{...combobox.inputProps(() => view.goTo(nameOf('unitPrice')))}
					name={nameOf('unit')}
					autoCapitalize='none'
					onFocus={() => combobox.setOpen(true)}
					onChange={() => combobox.setOpen(true)}
				/>
			</Spot>
			<Spot {...spot('unitPrice')}>
				<SubmitContext value={() => lines.goOn(rowKey)}>
					<NumberField {...cell} name={nameOf('unitPrice')} />
				</SubmitContext>
			</Spot>
		</>
	);
}
