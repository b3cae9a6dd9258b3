import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { growing } from '@/components/SalesEditor/growing';
import { Spot } from '@/components/SalesEditor/Spot';
import { excerptOf } from '@/components/Texts/excerpt';
import { TextDialog } from '@/components/Texts/TextDialog';
import { useTexts } from '@/hooks/useTexts';
import type { SavedText } from '@/utils/api/sales';
import { notify } from '@/utils/notices';

interface ReusableTextProps {
	slot: SavedText['slot'];
}

export function ReusableText({ slot }: ReusableTextProps) {
	const { t } = useTranslation(['editor', 'checks']);
	const { control, set, customer } = useEditor();
	const text = useWatch({ control, name: slot });
	const saved = useTexts().data?.filter((one) => one.slot === slot) ?? [];
	const [open, setOpen] = useState<'pick' | 'save'>();
	const close = () => setOpen(undefined);
	const take = (picked: SavedText) => {
		set({ [slot]: picked.text });
		const undo = { label: t('undo'), onPress: () => set({ [slot]: text }) };
		if (text && text !== picked.text) notify(t('texts.replaced'), { action: undo });
	};
	return (
		<Spot field={slot}>
			<TextField {...growing(96)} control={control} name={slot} />
			<View className='flex-row flex-wrap gap-x-2'>
				{saved.length > 0 && (
					<Button
						variant='plain'
						icon='albums-outline'
						label={t('texts.pick')}
						onPress={() => setOpen('pick')}
					/>
				)}
				{!!text && !saved.some((one) => one.text === text.trim()) && (
					<Button
						variant='plain'
						icon='bookmark-outline'
						label={t('texts.save')}
						onPress={() => setOpen('save')}
					/>
				)}
			</View>
			{open === 'pick' && (
				<ActionSheet
					title={t(`checks:fields.${slot}`)}
					onClose={close}
					actions={saved.map((one) => ({
						label: one.name,
						hint: excerptOf(one.text),
						icon: 'document-text-outline',
						onPress: () => take(one),
					}))}
				/>
			)}
			{open === 'save' && (
				<TextDialog
					draft={{ slot, text: text ?? '', language: customer.get()?.language ?? 'de' }}
					onClose={close}
				/>
			)}
		</Spot>
	);
}
