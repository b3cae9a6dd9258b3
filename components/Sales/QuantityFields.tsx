import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { Line } from '@/domain/sales/content';
import { useFormat } from '@/hooks/useFormat';

interface QuantityFieldsProps {
	lines: Line[];
	/** Binds one line's field to the form that holds the `quantities`. */
	renderField: (field: { name: `quantities.${number}`; label: string; hint: string }) => ReactNode;
}

export function QuantityFields({ lines, renderField }: QuantityFieldsProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	return lines.map((line, index) => {
		if (line.kind === 'section') {
			return (
				<Text key={line.id} variant='heading'>
					{line.text}
				</Text>
			);
		}
		if (line.kind !== 'item') return null;
		const hint = t('convert.ofQuantity', {
			quantity: [format.number(line.qty), line.unit].filter(Boolean).join(' '),
			price: format.money(line.unitPrice),
		});
		return renderField({ name: `quantities.${index}`, label: line.text, hint });
	});
}
