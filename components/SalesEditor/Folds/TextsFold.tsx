import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import { TEXT_SLOTS } from '@/domain/sales/schemas';

import { Fold } from './Fold';
import { ReusableText } from './ReusableText';

const NAMES = [...TEXT_SLOTS, 'notes'] as const;

export function TextsFold() {
	const { t } = useTranslation(['editor', 'checks']);
	const { control } = useEditor();
	const texts = useWatch({ control, name: NAMES });
	return (
		<Fold
			name='texts'
			facts={NAMES.map((name, index) => texts[index] && t(`checks:fields.${name}`))}>
			{TEXT_SLOTS.map((slot) => (
				<ReusableText key={slot} slot={slot} />
			))}
			<Spot field='notes'>
				<TextField multiline control={control} name='notes' hint={t('texts.notesHint')} />
			</Spot>
		</Fold>
	);
}
