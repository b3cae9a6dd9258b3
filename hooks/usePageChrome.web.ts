import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirection } from '@/hooks/useDirection';
import { useTheme } from '@/hooks/useTheme';

export function usePageChrome() {
	const { scheme, colors } = useTheme();
	const lang = useTranslation().i18n.language;
	const dir = useDirection();
	useEffect(() => {
		Object.assign(document.documentElement, { lang, dir });
		Object.assign(document.body.style, { colorScheme: scheme, background: colors.background });
		document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.background);
	}, [lang, dir, scheme, colors]);
}
