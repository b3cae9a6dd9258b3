import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/hooks/useTheme';

interface SearchFieldProps {
	value: string;
	onChange: (text: string) => void;
	label?: string;
	autoFocus?: boolean;
	className?: string;
}

export function SearchField({
	value,
	onChange,
	label,
	autoFocus,
	className = '',
}: SearchFieldProps) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return (
		<View className={`flex-row items-center gap-2 rounded-md bg-surface ps-3 ${className}`}>
			<Icon name='search' size={20} tone='muted' />
			<TextInput
				role='searchbox'
				aria-label={label ?? t('search')}
				placeholder={label ?? t('search')}
				placeholderTextColor={colors.muted}
				value={value}
				onChangeText={onChange}
				autoFocus={autoFocus}
				autoCapitalize='none'
				autoCorrect={false}
				enterKeyHint='search'
				maxLength={200}
				className='min-h-12 min-w-0 flex-1 px-1 font-sans text-base text-ink'
			/>
			{!!value && <IconButton icon='close' label={t('clear')} onPress={() => onChange('')} />}
		</View>
	);
}
