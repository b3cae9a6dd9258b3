import { toDecimal } from '@/domain/money';
import { figureOf, type Figures } from '@/domain/tax/figures';
import type { ProfitKz } from '@/domain/tax/profitForm';

import { type Declaration, fieldText, type Filer, PRODUCT, type XmlTree } from './xml';

const GENERAL = 'BAus/Sonst_unbeschraenkt';

/** Each amount's place below `EUER`, in the schema's order. `zero` is a field that stays 0,00. */
const PLACES: [ProfitKz | 'zero', string][] = [
	['kz111', 'BEin/Kleinunternehmer/Sum/E6000101'],
	['kz112', 'BEin/USt_StPflicht/Sum/E6000401'],
	['kz103', 'BEin/USt_StFrei/Sum/E6000501'],
	['kz140', 'BEin/USt_Vereinnahmt_Unentgeltl/Sum/E6000601'],
	['kz141', 'BEin/USt_Erstattet_Verrechnet/Sum/E6000701'],
	['kz159', 'BEin/GesamtSum/E6001201'],
	['kz100', 'BAus/Ware_Rohstoff_Hilfsstoff/Sum/E6001601'],
	['kz110', 'BAus/Fremdleistung/Sum/E6001701'],
	['kz120', 'BAus/Personal/Sum/E6001801'],
	['kz132', 'BAus/AfA/Wirtschaftsgut_geringwertig/Sum/E6002301'],
	['kz150', 'BAus/Raumkosten_u_sonst/Miete_Pacht/Sum/E6003201'],
	['kz151', 'BAus/Raumkosten_u_sonst/Sonst_Aufw_betr_Grund/Sum/E6003301'],
	['zero', 'BAus/Raumkosten_u_sonst/Davon_Erhalt_Grundstueck/Sum/E6004015'],
	['kz280', `${GENERAL}/Kommunikation/Sum/E6003901`],
	['kz221', `${GENERAL}/Auswertstaetigkeit/Sum/E6004004`],
	['kz281', `${GENERAL}/Fortbildung/Sum/E6004003`],
	['kz194', `${GENERAL}/Rechtsberatung_StB_Buchf/Sum/E6004801`],
	['kz222', `${GENERAL}/Miete_Leasing_bewegl_WG/Sum/E6004304`],
	['kz223', `${GENERAL}/Beitrag_Gebuehr_Abgabe_Versicherung/Sum/E6004402`],
	['kz228', `${GENERAL}/EDV/Sum/E6004405`],
	['kz229', `${GENERAL}/Arbeitsmittel/Sum/E6004408`],
	['kz224', `${GENERAL}/Werbung/Sum/E6004501`],
	['kz185', `${GENERAL}/Vorsteuer/Sum/E6005001`],
	['kz186', `${GENERAL}/USt/Sum/E6005101`],
	['kz183', `${GENERAL}/Sonst_unbeschr_abziehbar/Sum/E6004901`],
	['kz165', 'BAus/Beschr_abziehbar/Nicht_abziehbar/Bewirtung/Sum/E6004101'],
	['kz175', 'BAus/Beschr_abziehbar/Abziehbar/Bewirtung/Sum/E6004102'],
	['kz144', 'BAus/KFZ_u_Fahrtkosten/Leasing/Sum/E6005801'],
	['kz145', 'BAus/KFZ_u_Fahrtkosten/Steuer_Versicherung_Maut/Sum/E6005903'],
	['kz146', 'BAus/KFZ_u_Fahrtkosten/Sonst/Sum/E6006003'],
	['kz199', 'BAus/Summe_BAus/E6005301'],
	['kz159', 'Ermittlung_Gewinn/Uebertrag/E6005501'],
	['kz199', 'Ermittlung_Gewinn/Uebertrag/E6005601'],
	['kz219', 'Ermittlung_Gewinn/Korrektur_GuV/E6006801'],
	['kz219', 'Ermittlung_Gewinn/Stpfl_GuV/E6007002'],
	['kz219', 'Ermittlung_Gewinn/Stpfl_GuV/E6007202'],
	['kz122', 'Zus_Angabe_EinzelUntern/Entnahme_Einlage/Entnahme/Sum/E6006601'],
	['kz123', 'Zus_Angabe_EinzelUntern/Entnahme_Einlage/Einlage/Sum/E6006701'],
];

const ALWAYS = ['kz159', 'kz199', 'kz219', 'kz122', 'kz123'];

/** Taxable income needs the VAT collected beside it, and other room costs their share of repairs. */
const NEEDED_BY: Partial<Record<ProfitKz | 'zero', ProfitKz>> = { kz140: 'kz112', zero: 'kz151' };

function put(tree: XmlTree, [name = '', ...rest]: string[], value: string): XmlTree {
	const child = tree[name];
	const branch = typeof child === 'object' ? child : {};
	return { ...tree, [name]: rest.length > 0 ? put(branch, rest, value) : value };
}

function amountFields(figures: Figures): XmlTree {
	const cents = (key: ProfitKz | 'zero' = 'zero') => (key === 'zero' ? 0 : figureOf(figures, key));
	return PLACES.filter(
		([key]) => ALWAYS.includes(key) || cents(key) || cents(NEEDED_BY[key]),
	).reduce(
		(tree, [key, path]) => put(tree, path.split('/'), toDecimal(cents(key)).replace('.', ',')),
		{},
	);
}

/** A sole trader who is the taxpayer and sold no land. */
const generalFields = ({ name, activity, incomeType }: Filer): XmlTree => ({
	E6000016: fieldText(name, 45),
	E6000017: fieldText(activity ?? '', 25),
	E6000602: incomeType === 'freelance' ? '140' : '120',
	E6000603: incomeType === 'freelance' ? '3' : '2',
	E6000604: '1',
	E6000019: '2',
});

/** The Anlage EÜR, which only ERiC can send. */
export const profitPayload = ({ period, figures, filer }: Declaration): XmlTree => ({
	E77: {
		'@xmlns': `http://finkonsens.de/elster/elstererklaerung/euer/e77/v${period}`,
		'@version': period,
		EUER: { Allg: generalFields(filer), ...amountFields(figures) },
		Vorsatz: {
			Unterfallart: '77',
			Vorgang: '01',
			StNr: filer.taxNumber,
			Zeitraum: period,
			AbsName: fieldText(filer.name, 45),
			AbsStr: fieldText(filer.address.street, 30),
			AbsPlz: filer.address.postcode,
			AbsOrt: fieldText(filer.address.city, 29),
			Copyright: PRODUCT,
			OrdNrArt: 'S',
			Rueckuebermittlung: { Bescheid: '2' },
		},
	},
});
