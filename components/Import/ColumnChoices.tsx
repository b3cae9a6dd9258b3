import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Select } from '@/components/Fields';
import { Grid } from '@/components/Grid';
import { IMPORT_FIELDS, type ImportField } from '@/domain/imports/schemas';
import { fieldLabel } from '@/locales/describeFinding';

import type { ImportOptionsProps } from './ImportOptions';

/** Each column of the file, with the field that it is read as. */
export function ColumnChoices({ preview: { columns }, input, onChange }: ImportOptionsProps) {
	const { t, i18n } = useTranslation('imports');
	const chosen = input.columns ?? columns.map(({ field }) => field);
	const options = [
		{ value: null, label: t('leaveOut') },
		...IMPORT_FIELDS[input.kind].map((value) => ({ value, label: fieldLabel(i18n, value) })),
	];
	// A field moves to the column that it is chosen for.
	const handleChoose = (column: number, field: ImportField | null) =>
		onChange({
			columns: chosen.map((old, index) => (index === column ? field : old === field ? null : old)),
		});
	return (
		<Card title={t('columns')} icon='swap-horizontal-outline'>
			<Grid minWidth={220}>
				{columns.map(({ title, example }, index) =>
					title || example ? (
						<Select
							key={index}
							label={title || t('column', { number: index + 1 })}
							hint={example}
							options={options}
							value={chosen[index] ?? null}
							onChange={(field) => handleChoose(index, field)}
						/>
					) : null,
				)}
			</Grid>
		</Card>
	);
}
