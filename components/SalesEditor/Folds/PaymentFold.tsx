import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, NumberField } from '@/components/Fields';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import { useFormat } from '@/hooks/useFormat';

import { Fold } from './Fold';
import { HALF, Pair } from './Pair';

const LABELS = {
	'documentDiscount.percent': 'discountPercent',
	'documentDiscount.net': 'discountAmount',
	'skonto.percent': 'skontoPercent',
	'skonto.days': 'skontoDays',
	'retention.percent': 'retentionPercent',
} as const;

export function PaymentFold() {
	const { t } = useTranslation('editor');
	const { percent, money } = useFormat();
	const { control, type } = useEditor();
	const [cut, skonto, retention] = useWatch({
		control,
		name: ['documentDiscount', 'skonto', 'retention'],
	});
	const fact = (
		name: 'discount' | 'skonto' | 'retention',
		value: string | null,
		spell: (value: string) => string = percent,
	) => Number(value) > 0 && `${t(`totals.${name}`)} ${spell(value ?? '0')}`;
	const number = (name: keyof typeof LABELS) => (
		<Spot field={name} className={HALF}>
			<NumberField
				control={control}
				name={name}
				label={t(`payment.${LABELS[name]}`)}
				isInteger={name === 'skonto.days'}
			/>
		</Spot>
	);
	const facts = [
		fact('discount', cut.percent),
		fact('discount', cut.net, money),
		fact('skonto', skonto.percent),
		fact('retention', retention.percent),
	];
	return (
		<Fold name='payment' facts={facts}>
			<Pair>
				{number('documentDiscount.percent')}
				{number('documentDiscount.net')}
			</Pair>
			{type !== 'credit' && (
				<>
					<Pair>
						{number('skonto.percent')}
						{number('skonto.days')}
					</Pair>
					<Pair>
						{number('retention.percent')}
						<Spot field='retention.releaseDate' className={HALF}>
							<DateField control={control} name='retention.releaseDate' />
						</Spot>
					</Pair>
				</>
			)}
		</Fold>
	);
}
