import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { ListRow } from '@/components/ListRow';
import type { ChoiceProps } from '@/types/options';

import type { FrameProps } from './FieldFrame';
import { PickButton } from './PickButton';

export type SelectProps<Value> = ChoiceProps<Value> & FrameProps;

export function Select<Value>({ options, value, onChange, ...frame }: SelectProps<Value>) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const chosen = options.find((option) => (option.value ?? null) === (value ?? null));
	const handleChoose = (next: Value) => {
		setIsOpen(false);
		onChange(next);
	};
	return (
		<>
			<PickButton {...frame} text={chosen?.label ?? t('choose')} onPress={() => setIsOpen(true)} />
			{isOpen && (
				<Dialog shape='sheet' title={frame.label} onClose={() => setIsOpen(false)}>
					<View>
						{options.map((option) => (
							<ListRow
								key={String(option.value)}
								title={option.label}
								icon={option === chosen ? 'radio-button-on' : 'radio-button-off'}
								trailing={<View />}
								onPress={() => handleChoose(option.value)}
							/>
						))}
					</View>
				</Dialog>
			)}
		</>
	);
}
