import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/Fields';
import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import { Text } from '@/components/Text';
import { TAX_MODES } from '@/domain/sales/taxCases';
import { TAX_NOTES } from '@/domain/sales/taxNotes';

import { Fold } from './Fold';
import { PriceModeChoice } from './PriceModeChoice';

export function TaxFold() {
	const { t } = useTranslation('editor');
	const { control, type, customer, proposal } = useEditor();
	const [taxMode, priceMode] = useWatch({ control, name: ['taxMode', 'priceMode'] });
	const usual = useSlice(proposal, (proposed) => proposed.taxMode);
	const notes = TAX_NOTES[useSlice(customer, (chosen) => chosen?.language ?? 'de')];
	const isFixed = type === 'credit';
	const isTaxed = taxMode === 'standard';
	const unusual = taxMode === usual ? undefined : t('tax.usual', { mode: t(`taxModes.${usual}`) });
	return (
		<Fold name='tax' facts={[t(`taxModes.${taxMode}`), isTaxed && t(`priceModes.${priceMode}`)]}>
			<Spot field='taxMode' className='gap-2'>
				<SelectField
					control={control}
					name='taxMode'
					options={TAX_MODES.map((value) => ({ value, label: t(`taxModes.${value}`) }))}
					hint={isFixed ? t('tax.fixed') : unusual}
					isDisabled={isFixed}
				/>
				{!isTaxed && <Text>{t('tax.printed', { note: notes[taxMode] })}</Text>}
			</Spot>
			{isTaxed && <PriceModeChoice value={priceMode} isDisabled={isFixed} />}
		</Fold>
	);
}
