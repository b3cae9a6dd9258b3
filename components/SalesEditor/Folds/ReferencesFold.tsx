import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/components/Fields';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import { FORMATS } from '@/domain/sales/content';

import { Fold } from './Fold';

const FORMAT_NAMES = { pdf: 'PDF', zugferd: 'ZUGFeRD', xrechnung: 'XRechnung' };

export function ReferencesFold() {
	const { t } = useTranslation('editor');
	const { control, type } = useEditor();
	const [format, ...references] = useWatch({
		control,
		name: ['format', 'buyerReference', 'orderNumber'],
	});
	const isQuote = type === 'quote';
	return (
		<Fold name='references' facts={[!isQuote && FORMAT_NAMES[format], ...references]}>
			<Spot field='format'>
				<SelectField
					asChips
					control={control}
					name='format'
					label={isQuote ? t('formats.later') : undefined}
					hint={t(`formats.${format}`)}
					options={FORMATS.map((value) => ({ value, label: FORMAT_NAMES[value] }))}
				/>
			</Spot>
			{(['buyerReference', 'orderNumber'] as const).map((name) => (
				<Spot key={name} field={name}>
					<TextField control={control} name={name} />
				</Spot>
			))}
		</Fold>
	);
}
