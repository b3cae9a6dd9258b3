import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormDialog } from '@/components/FormDialog';
import { type ItemFields as Fields, itemInput } from '@/domain/catalogue/schemas';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type Item, itemsApi } from '@/utils/api/items';
import { confirm } from '@/utils/confirm';
import { newId } from '@/utils/newId';

import { ItemFields } from './ItemFields';

interface ItemDialogProps {
	/** Without one, the dialog creates an item, starting from `draft`. */
	item?: Item;
	draft?: Partial<Fields>;
	onSaved?: (item: Item) => void;
	onClose: () => void;
}

const BLANK = { name: '', unit: '', netPrice: '', vatRate: 19 } as const;

export function ItemDialog({ item, draft, onSaved, onClose }: ItemDialogProps) {
	const { t } = useTranslation(['customers', 'common']);
	const [{ id, version }] = useState(() => item ?? { id: newId(), version: undefined });
	const form = useZodForm(itemInput, { defaultValues: item ?? { ...BLANK, ...draft } });
	const remove = useAction(() => itemsApi[':id'].$delete({ param: { id } }), {
		success: t('common:deleted'),
		onSuccess: onClose,
	});
	const handleSubmit = form.submit(async (input) => {
		const fields = { ...input, zeroReason: input.vatRate === 0 ? input.zeroReason : null };
		const saved = item
			? await unwrap(itemsApi[':id'].$patch({ param: { id }, json: { ...fields, version } }))
			: await unwrap(itemsApi.index.$post({ json: { ...fields, id } }));
		onClose();
		onSaved?.(saved);
	});
	const handleDelete = async () => {
		if (
			await confirm({
				title: t('deleteQuestion', { name: item?.name }),
				confirmLabel: t('common:delete'),
				isDanger: true,
			})
		)
			remove.run();
	};
	return (
		<FormDialog
			title={t(item ? 'items.edit' : 'items.new')}
			form={form}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<ItemFields control={form.control} />
			{item && (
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
