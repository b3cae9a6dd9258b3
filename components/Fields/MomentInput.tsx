import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toDate, toDay } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';

import { FieldFrame, type FrameProps, inputLook } from './FieldFrame';

export interface MomentInputProps extends FrameProps {
	mode: 'date' | 'time';
	/** `YYYY-MM-DD` or `HH:mm`. */
	value: string | null | undefined;
	onChange: (value: string | null) => void;
}

export function MomentInput({ mode, value, onChange, ...frame }: MomentInputProps) {
	const { t } = useTranslation();
	const format = useFormat();
	const isDate = mode === 'date';
	const shown = value && isDate ? format.day(value) : value;
	const handlePress = () =>
		DateTimePickerAndroid.open({
			mode,
			is24Hour: true,
			value: value ? toDate(isDate ? value : `2000-01-01T${value}`) : new Date(),
			neutralButton: { label: t('clear') },
			onNeutralButtonPress: () => onChange(null),
			onValueChange: (_, date) => onChange(isDate ? toDay(date) : lightFormat(date, 'HH:mm')),
		});
	return (
		<FieldFrame {...frame}>
			<Touchable
				aria-label={frame.label}
				aria-valuetext={shown ?? ''}
				disabled={frame.isDisabled}
				onPress={handlePress}
				className={`justify-center ${inputLook(frame)}`}>
				<Text tone={shown ? 'ink' : 'muted'}>{shown || t('choose')}</Text>
			</Touchable>
		</FieldFrame>
	);
}
