import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/hooks/useTheme';
import { setPreferences } from '@/utils/preferences';

export function ThemeButton() {
	const { t } = useTranslation();
	const other = useTheme().scheme === 'dark' ? 'light' : 'dark';
	return (
		<IconButton
			icon={other === 'dark' ? 'moon-outline' : 'sunny-outline'}
			label={t(`switchTheme.${other}`)}
			onPress={() => setPreferences({ theme: other })}
		/>
	);
}
