import type { Language } from '@/domain/languages';

import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import hr from './hr.json';
import it from './it.json';
import pl from './pl.json';
import ro from './ro.json';
import ru from './ru.json';
import tr from './tr.json';
import uk from './uk.json';

/** The assistant's fixed sentences. They are model-made, and no native speaker has checked them. */
export const SENTENCES: Record<Language, typeof en> = {
	ar,
	de,
	en,
	es,
	fr,
	hr,
	it,
	pl,
	ro,
	ru,
	tr,
	uk,
};
