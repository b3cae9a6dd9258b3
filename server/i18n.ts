import { createInstance, type i18n as I18n } from 'i18next';

import ar from '@/locales/ar';
import de from '@/locales/de';
import en from '@/locales/en';
import es from '@/locales/es';
import fr from '@/locales/fr';
import hr from '@/locales/hr';
import it from '@/locales/it';
import pl from '@/locales/pl';
import ro from '@/locales/ro';
import ru from '@/locales/ru';
import tr from '@/locales/tr';
import uk from '@/locales/uk';

const resources = { ar, de, en, es, fr, hr, it, pl, ro, ru, tr, uk };
const instances = new Map<string, I18n>();

export const SERVER_LANGUAGES = Object.keys(resources);

/** The app's texts, for errors and mails that the server words. */
export function i18nFor(language: string): I18n {
	const known = instances.get(language);
	if (known) return known;
	const i18n = createInstance();
	void i18n.init({
		resources,
		lng: language,
		fallbackLng: 'en',
		initAsync: false,
		interpolation: { escapeValue: false },
	});
	instances.set(language, i18n);
	return i18n;
}
