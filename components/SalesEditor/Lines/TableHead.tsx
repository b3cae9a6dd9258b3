import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditor } from '@/components/SalesEditor/EditorContext';
import { Text } from '@/components/Text';

import { COLUMNS } from './columns';

/** For the eye only: each input carries its own label. */
export function TableHead() {
	const { t } = useTranslation(['editor', 'checks']);
	const [taxMode, priceMode] = useWatch({
		control: useEditor().control,
		name: ['taxMode', 'priceMode'],
	});
	const amount =
		taxMode === 'standard' ? t(`lines.amount.${priceMode}`) : t('checks:fields.amount');
	return (
		<View aria-hidden className='flex-row items-end gap-1.5 border-b border-outline pb-1 pe-[54px]'>
			<View className={COLUMNS.position} />
			{(['text', 'qty', 'unit', 'unitPrice'] as const).map((name) => (
				<Text key={name} variant='label' className={COLUMNS[name]}>
					{t(`checks:fields.${name}`)}
				</Text>
			))}
			<View className={`items-end ${COLUMNS.amount}`}>
				<Text variant='label'>{amount}</Text>
			</View>
		</View>
	);
}
