import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { Select } from '@/components/Fields/Select';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import type { PriceMode } from '@/domain/sales/prices';
import { rowsInOrder } from '@/utils/salesEditor/values';

const MODES: PriceMode[] = ['net', 'gross'];

interface PriceModeChoiceProps {
	value: PriceMode;
	isDisabled: boolean;
}

/** Prices that are already typed could be meant either way, so the user is asked. */
export function PriceModeChoice({ value, isDisabled }: PriceModeChoiceProps) {
	const { t } = useTranslation(['editor', 'checks']);
	const { values, set, lines } = useEditor();
	const [wanted, setWanted] = useState<PriceMode>();
	const handleChange = (priceMode: PriceMode) => {
		if (priceMode === value) return;
		if (rowsInOrder(values()).some(({ line }) => line.unitPrice)) setWanted(priceMode);
		else set({ priceMode });
	};
	return (
		<>
			<Select
				label={t('checks:fields.priceMode')}
				options={MODES.map((mode) => ({ value: mode, label: t(`priceModes.${mode}`) }))}
				value={value}
				onChange={handleChange}
				isDisabled={isDisabled}
			/>
			{wanted && (
				<ActionSheet
					title={t(`priceModes.${wanted}`)}
					onClose={() => setWanted(undefined)}
					actions={[
						{
							label: t('tax.convert'),
							icon: 'calculator-outline',
							onPress: () => lines.convertPrices(wanted),
						},
						{
							label: t('tax.keepNumbers'),
							icon: 'pricetag-outline',
							onPress: () => set({ priceMode: wanted }),
						},
					]}
				/>
			)}
		</>
	);
}
