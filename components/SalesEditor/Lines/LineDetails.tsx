import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberField, SelectField, TextField } from '@/components/Fields';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { HALF, Pair } from '@/components/SalesEditor/Folds/Pair';
import { growing } from '@/components/SalesEditor/growing';
import { Spot } from '@/components/SalesEditor/Spot';
import { vatRate } from '@/domain/fields';
import { ZERO_REASONS } from '@/domain/sales/taxCases';
import { useFormat } from '@/hooks/useFormat';

import { LineRoleChoice } from './LineRoleChoice';
import { LineTools } from './LineTools';
import { useIsTaxed, useLine } from './useLine';

interface LineDetailsProps {
	rowKey: string;
	isTable: boolean;
}

export function LineDetails({ rowKey, isTable }: LineDetailsProps) {
	const { t } = useTranslation('customers');
	const { percent } = useFormat();
	const { control, type } = useEditor();
	const line = useLine(rowKey);
	const isItem = line.kind === 'item';
	const hasRate = useIsTaxed() && isItem;
	const at = `rows.${rowKey}` as const;
	const rates = Array.from(vatRate.values, (value) => ({ value, label: percent(value) }));
	const reasons = ZERO_REASONS.map((value) => ({ value, label: t(`zeroReasons.${value}`) }));
	return (
		<View className={`gap-3 ${isTable ? 'mb-1 ms-[42px] rounded-card bg-card p-3' : ''}`}>
			{(line.kind !== 'text' || !!line.description) && (
				<Spot field={`${at}.description`}>
					<TextField {...growing(72)} control={control} name={`${at}.description`} />
				</Spot>
			)}
			{isItem && (
				<Pair>
					{(['discountPercent', 'labourPercent'] as const).map((part) => (
						<Spot
							key={part}
							field={`${at}.${part}`}
							className={`justify-end ${isTable ? HALF : 'min-w-32 flex-1'}`}>
							<NumberField control={control} name={`${at}.${part}`} />
						</Spot>
					))}
					{hasRate && (
						<Spot field={`${at}.vatRate`} className='min-w-56 flex-1'>
							<SelectField asChips control={control} name={`${at}.vatRate`} options={rates} />
						</Spot>
					)}
				</Pair>
			)}
			{hasRate && line.vatRate === 0 && (
				<Spot field={`${at}.zeroReason`}>
					<SelectField control={control} name={`${at}.zeroReason`} options={reasons} />
				</Spot>
			)}
			{isItem && (type === 'quote' || line.optional) && <LineRoleChoice rowKey={rowKey} />}
			<LineTools rowKey={rowKey} />
		</View>
	);
}
