import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useEditor } from '@/components/SalesEditor/EditorContext';

import { COLUMNS } from './columns';
import { ItemSuggestions } from './ItemSuggestions';
import { LineAmount } from './LineAmount';
import { LineFacts } from './LineFacts';
import { LinePosition } from './LinePosition';
import { NumberCells } from './NumberCells';
import { TextCell } from './TextCell';
import { UnitSuggestions } from './UnitSuggestions';
import { useCombobox } from './useCombobox';

interface LineInputsProps {
	rowKey: string;
	isTable: boolean;
	isUnfolded: boolean;
}

export function LineInputs({ rowKey, isTable, isUnfolded }: LineInputsProps) {
	const { t } = useTranslation();
	const { view, values } = useEditor();
	const kind = values().rows[rowKey]?.kind ?? 'item';
	const [items, units] = [useCombobox(), useCombobox()];
	const text = <TextCell rowKey={rowKey} kind={kind} combobox={items} />;
	const numbers = kind === 'item' && (
		<NumberCells rowKey={rowKey} isTable={isTable} combobox={units} />
	);
	const amount = kind !== 'text' && <LineAmount rowKey={rowKey} />;
	const itemList = items.isOpen && <ItemSuggestions rowKey={rowKey} combobox={items} />;
	const unitList = units.isOpen && <UnitSuggestions rowKey={rowKey} combobox={units} />;
	const facts = !isUnfolded && (
		<LineFacts rowKey={rowKey} className={isTable ? 'me-14 ms-[42px]' : ''} />
	);
	const toggle = (
		<IconButton
			icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
			label={t('details')}
			onPress={() => view.toggle(rowKey)}
		/>
	);
	if (isTable) {
		return (
			<View className='gap-1'>
				<View className='flex-row items-start gap-1.5'>
					<View className={`min-h-12 justify-center ${COLUMNS.position}`}>
						<LinePosition rowKey={rowKey} />
					</View>
					{text}
					{numbers}
					<View className={`min-h-12 justify-center ${COLUMNS.amount}`}>{amount}</View>
					{toggle}
				</View>
				{itemList}
				{unitList}
				{facts}
			</View>
		);
	}
	return (
		<View className='gap-2'>
			<View className='-mb-2 -me-2 -mt-2 flex-row items-center gap-2'>
				<View className='flex-1'>
					<LinePosition rowKey={rowKey} isNamed />
				</View>
				{amount}
				{toggle}
			</View>
			<View className='flex-row'>{text}</View>
			{itemList}
			{numbers && <View className='flex-row gap-2'>{numbers}</View>}
			{unitList}
			{facts}
		</View>
	);
}
