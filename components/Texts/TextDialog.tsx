import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SelectField, TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { LETTER_LANGUAGES } from '@/domain/languages';
import { LANGUAGE_NAMES } from '@/locales/names';
import { textInput } from '@/domain/sales/schemas';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type SavedText, textsApi } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';
import { newId } from '@/utils/newId';

interface TextDialogProps {
	/** With an id, the text to change; without one, what a new text starts from. */
	draft: Pick<SavedText, 'slot'> & Partial<SavedText>;
	onClose: () => void;
}

export function TextDialog({ draft, onClose }: TextDialogProps) {
	const { t } = useTranslation(['editor', 'common', 'checks']);
	const [id] = useState(() => draft.id ?? newId());
	const defaultValues = { name: '', text: '', language: 'de', defaultFor: null, ...draft } as const;
	const form = useZodForm(textInput, { defaultValues });
	const { control } = form;
	const remove = useAction(() => textsApi[':id'].$delete({ param: { id } }), {
		onSuccess: onClose,
	});
	const handleSubmit = form.submit(async (fields) => {
		if (draft.id)
			await textsApi[':id'].$patch({ param: { id }, json: { ...fields, version: draft.version } });
		else await unwrap(textsApi.index.$post({ json: { ...fields, id } }));
		onClose();
	});
	const handleDelete = async () => {
		if (
			await confirm({
				title: t('texts.deleteQuestion'),
				confirmLabel: t('common:delete'),
				isDanger: true,
			})
		)
			remove.run();
	};
	const uses = ([null, 'quote', 'invoice'] as const).map((value) => ({
		value,
		label: t(`texts.defaults.${value ?? 'none'}`),
	}));
	const languages = LETTER_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
	return (
		<FormDialog
			title={t(`checks:fields.${draft.slot}`)}
			form={form}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<TextField control={control} name='name' />
			<TextField multiline control={control} name='text' style={{ minHeight: 160 }} />
			<SelectField control={control} name='defaultFor' options={uses} />
			<SelectField asChips control={control} name='language' options={languages} />
			{!!draft.id && (
				<Button
					variant='danger'
					icon='trash-outline'
					label={t('common:delete')}
					isBusy={remove.isBusy}
					needsConnection
					onPress={handleDelete}
				/>
			)}
		</FormDialog>
	);
}
