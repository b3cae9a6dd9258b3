import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { type BoundProps, useField } from '@/hooks/useField';

import { PickButton } from './PickButton';
import { PickDialog, type PickSource } from './PickDialog';

export interface PickFieldProps<Values extends FieldValues, Output, Item>
	extends BoundProps<Values, Output>, PickSource<Item> {
	/** The name of the record whose id the form holds. */
	chosenText?: string | null;
	onPick?: (item: Item) => void;
	isOptional?: boolean;
	create?: { label: string; onPress: () => void };
}

/** Stores the id of a record that the user searches for and picks. */
export function PickField<Values extends FieldValues, Output, Item extends { id: string }>({
	useList,
	describe,
	chosenText,
	onPick,
	isOptional,
	create,
	...props
}: PickFieldProps<Values, Output, Item>) {
	const { t } = useTranslation();
	const { field, frame } = useField(props);
	const [isOpen, setIsOpen] = useState(false);
	const [picked, setPicked] = useState<Item>();
	const text = picked && picked.id === field.value ? describe(picked).title : chosenText;
	const handlePick = (item?: Item) => {
		setIsOpen(false);
		setPicked(item);
		field.onChange(item?.id ?? null);
		if (item) onPick?.(item);
	};
	const footer = (create || isOptional) && (
		<>
			{create && (
				<Button
					variant='outlined'
					icon='add'
					label={create.label}
					onPress={() => {
						setIsOpen(false);
						create.onPress();
					}}
				/>
			)}
			{isOptional && <Button variant='plain' label={t('none')} onPress={() => handlePick()} />}
		</>
	);
	return (
		<>
			<PickButton
				{...frame}
				text={field.value ? (text ?? '…') : t('choose')}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<PickDialog
					title={frame.label}
					useList={useList}
					describe={describe}
					onPick={handlePick}
					onClose={() => setIsOpen(false)}
					footer={footer}
				/>
			)}
		</>
	);
}
