import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Option } from '@/types/options';

interface ChipsProps<Value> {
	label: string;
	options: readonly Option<Value>[];
	/** An array lets several be chosen; `onChange` then names the one to toggle. */
	value: Value | readonly Value[] | null | undefined;
	onChange: (value: Value) => void;
}

export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
	const isMultiple = Array.isArray(value);
	return (
		<View
			role={isMultiple ? 'group' : 'radiogroup'}
			aria-label={label}
			className='flex-row flex-wrap gap-x-2'>
			{options.map((option) => {
				const isChosen = isMultiple ? value.includes(option.value) : option.value === value;
				return (
					<Touchable
						key={String(option.value)}
						role={isMultiple ? 'checkbox' : 'radio'}
						aria-checked={isChosen}
						onPress={() => onChange(option.value)}
						className='min-h-12 min-w-12 max-w-full justify-center py-1'>
						<View
							className={`rounded-full border px-3.5 py-2 ${isChosen ? 'border-on-highlight bg-highlight' : 'border-outline bg-transparent'}`}>
							<Text
								variant={isChosen ? 'strong' : 'body'}
								tone={isChosen ? 'onHighlight' : 'ink'}
								className='text-center'>
								{option.label}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
