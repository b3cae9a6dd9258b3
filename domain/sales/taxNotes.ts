import type { LetterLanguage } from '@/domain/languages';

import type { SaleCase } from './taxCases';

/** Why no VAT is charged, as the letter must say it (§ 14 (4) no. 8, § 14a UStG). */
export const TAX_NOTES: Record<LetterLanguage, Partial<Record<SaleCase, string>>> = {
	de: {
		photovoltaic: 'Nullsteuersatz für Photovoltaikanlagen (§ 12 Abs. 3 UStG)',
		exempt: 'Steuerfreie Leistung (§ 4 UStG)',
		smallBusiness: 'Steuerbefreiung für Kleinunternehmer (§ 19 UStG)',
		reverseCharge: 'Steuerschuldnerschaft des Leistungsempfängers (§ 13b UStG)',
		euService: 'Steuerschuldnerschaft des Leistungsempfängers (Reverse Charge, § 3a Abs. 2 UStG)',
		euGoods: 'Steuerfreie innergemeinschaftliche Lieferung (§ 4 Nr. 1b, § 6a UStG)',
		export: 'Steuerfreie Ausfuhrlieferung (§ 4 Nr. 1a, § 6 UStG)',
		nonEuService: 'Nicht im Inland steuerbare Leistung (§ 3a UStG)',
	},
	en: {
		photovoltaic: 'Zero rate for photovoltaic systems (§ 12 (3) UStG)',
		exempt: 'Supply exempt from VAT (§ 4 UStG)',
		smallBusiness:
			'VAT exemption for small businesses (Steuerbefreiung für Kleinunternehmer, § 19 UStG)',
		reverseCharge: 'Reverse charge (Steuerschuldnerschaft des Leistungsempfängers, § 13b UStG)',
		euService: 'Reverse charge (Steuerschuldnerschaft des Leistungsempfängers, § 3a (2) UStG)',
		euGoods: 'VAT-exempt intra-Community supply (§ 4 no. 1b, § 6a UStG)',
		export: 'VAT-exempt export (§ 4 no. 1a, § 6 UStG)',
		nonEuService: 'Service not taxable in Germany (§ 3a UStG)',
	},
};
