import { STATES } from '@/domain/business/schemas';

// The states keep their German names, which is how every letter from an office spells them.
const STATE_NAMES: Record<(typeof STATES)[number], string> = {
	'DE-BW': 'Baden-Württemberg',
	'DE-BY': 'Bayern',
	'DE-BE': 'Berlin',
	'DE-BB': 'Brandenburg',
	'DE-HB': 'Bremen',
	'DE-HH': 'Hamburg',
	'DE-HE': 'Hessen',
	'DE-MV': 'Mecklenburg-Vorpommern',
	'DE-NI': 'Niedersachsen',
	'DE-NW': 'Nordrhein-Westfalen',
	'DE-RP': 'Rheinland-Pfalz',
	'DE-SL': 'Saarland',
	'DE-SN': 'Sachsen',
	'DE-ST': 'Sachsen-Anhalt',
	'DE-SH': 'Schleswig-Holstein',
	'DE-TH': 'Thüringen',
};

export const STATE_OPTIONS = STATES.map((value) => ({ value, label: STATE_NAMES[value] }));

export const ACCENT_COLORS = ['#0B57A9', '#0D3B66', '#257044', '#845939', '#A8321E', '#5B3A8C'];
