import 'i18next';

import type { Texts } from '@/locales/types';

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common';
		resources: Texts;
	}
}
