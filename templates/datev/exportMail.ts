import type { AdviserSettings, ExportRange } from '@/domain/datev/schemas';

import { periodText } from './coverSheet';

export function exportMail(
	business: string,
	{ consultantNo, clientNo }: AdviserSettings,
	range: ExportRange,
	note?: string | null,
) {
	const paragraphs = [
		'Guten Tag,',
		`anbei die Buchungen ${periodText(range)} im DATEV-Format (Berater ${consultantNo}, Mandant ${clientNo}). Das Deckblatt im Paket nennt die Summen und die Reihenfolge beim Einlesen.`,
		note,
		`Mit freundlichen Grüßen\n${business}`,
	];
	return {
		subject: `Buchungen ${periodText(range)}: ${business}`,
		text: paragraphs.filter(Boolean).join('\n\n'),
	};
}
