import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PickDialog } from '@/components/Fields/PickDialog';
import { useItems } from '@/hooks/useItems';
import type { Item } from '@/utils/api/items';

import { ItemDialog } from './ItemDialog';
import { useDescribeItem } from './useDescribeItem';

interface ItemPickerProps {
	onPick: (item: Item) => void;
	onClose: () => void;
}

/** Picks an item from the catalogue, or creates one, and then closes. */
export function ItemPicker({ onPick, onClose }: ItemPickerProps) {
	const { t } = useTranslation(['customers', 'common']);
	const describe = useDescribeItem();
	const [isCreating, setIsCreating] = useState(false);
	const handlePick = (item: Item) => {
		onClose();
		onPick(item);
	};
	if (isCreating) return <ItemDialog onSaved={handlePick} onClose={() => setIsCreating(false)} />;
	return (
		<PickDialog
			title={t('common:modules.catalogue')}
			useList={useItems}
			describe={describe}
			onPick={handlePick}
			onClose={onClose}
			footer={
				<Button
					variant='outlined'
					icon='add'
					label={t('items.new')}
					onPress={() => setIsCreating(true)}
				/>
			}
		/>
	);
}
