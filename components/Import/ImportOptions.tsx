import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Select, Toggle } from '@/components/Fields';
import { CUSTOMER_KINDS } from '@/domain/customers/schemas';
import { vatRate } from '@/domain/fields';
import { DUPLICATE_RULES, type ImportInput } from '@/domain/imports/schemas';
import { useFormat } from '@/hooks/useFormat';
import type { ImportPreview } from '@/utils/api/imports';

export interface ImportOptionsProps {
	preview: ImportPreview;
	input: ImportInput;
	onChange: (change: Partial<ImportInput>) => void;
}

const MARKS = [
	{ value: ',', label: '1.234,56' },
	{ value: '.', label: '1,234.56' },
] as const;

export function ImportOptions({ preview, input, onChange }: ImportOptionsProps) {
	const { t } = useTranslation(['imports', 'customers']);
	const format = useFormat();
	const isMarkAsked =
		input.decimalMark || preview.faults.some(({ code }) => code === 'unclearNumber');
	return (
		<Card title={t('options')} icon='options-outline'>
			{isMarkAsked && (
				<Select
					label={t('decimalMark')}
					options={[...MARKS]}
					value={input.decimalMark}
					onChange={(decimalMark) => onChange({ decimalMark })}
				/>
			)}
			{preview.counts.duplicates > 0 && (
				<Select
					label={t('counts.duplicates')}
					options={DUPLICATE_RULES.map((value) => ({ value, label: t(`duplicates.${value}`) }))}
					value={input.duplicates}
					onChange={(duplicates) => onChange({ duplicates })}
				/>
			)}
			{input.kind === 'customers' ? (
				<Select
					label={t('usualKind')}
					options={CUSTOMER_KINDS.map((value) => ({ value, label: t(`customers:kinds.${value}`) }))}
					value={input.customerKind}
					onChange={(customerKind) => onChange({ customerKind })}
				/>
			) : (
				<Select
					label={t('usualRate')}
					options={[...vatRate.values].map((value) => ({ value, label: format.percent(value) }))}
					value={input.vatRate}
					onChange={(rate) => onChange({ vatRate: rate })}
				/>
			)}
			<Toggle
				label={t('hasHeader')}
				value={input.hasHeader ?? preview.hasHeader}
				onChange={(hasHeader) => onChange({ hasHeader })}
			/>
		</Card>
	);
}
