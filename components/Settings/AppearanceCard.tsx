import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { FieldFrame } from '@/components/Fields';
import { LanguageSelect } from '@/components/LanguageSelect';
import { useTheme } from '@/hooks/useTheme';
import { setPreferences } from '@/utils/preferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceCard() {
	const { t } = useTranslation('account');
	const { choice } = useTheme();
	const themes = THEMES.map((value) => ({ value, label: t(`appearance.themes.${value}`) }));
	return (
		<Card title={t('appearance.title')} icon='language-outline'>
			<LanguageSelect />
			<FieldFrame label={t('appearance.theme')}>
				<Chips
					label={t('appearance.theme')}
					options={themes}
					value={choice}
					onChange={(theme) => setPreferences({ theme })}
				/>
			</FieldFrame>
		</Card>
	);
}
