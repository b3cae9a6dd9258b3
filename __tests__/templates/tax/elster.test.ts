import { XMLParser } from 'fast-xml-parser';

import { profitFigures } from '@/domain/tax/profitForm';
import { vatFigures } from '@/domain/tax/vatForm';
import { elsterDelivery } from '@/templates/elster/envelope';
import { vatUploadFile } from '@/templates/elster/vatReturn';

const filer = {
	name: 'Yılmaz & Söhne <5 € Service>',
	address: {
		street: 'Straße des 17. Juni, Hinterhaus links 135',
		postcode: '80331',
		city: 'München',
	},
	taxNumber: '9198011310010',
	state: 'DE-BY',
	activity: 'Malerbetrieb',
	incomeType: 'trade',
};
const effect = (role, taxCase, net, vat) => ({ role, taxCase, net, vat });
const declare = (period, figures, isCorrection = false) => ({
	period,
	figures,
	isCorrection,
	filer,
	createdOn: '2027-01-06',
});
const compact = (xml) => xml.replace(/>\s+</g, '><').trim();
const parse = (xml) => new XMLParser({ ignoreAttributes: false, parseTagValue: false }).parse(xml);

describe('the upload file', () => {
	it('is ISO-8859-15, with whole-euro bases and its fields in ascending order', () => {
		const figures = vatFigures([
			effect('revenue', 'vat19', 100_099, 19_019),
			effect('revenue', 'vat7', -20_050, -1404),
			effect('fuel', 'input19', 5000, 950),
			effect('software', 'boughtEuService', 99, 19),
		]);
		const bytes = vatUploadFile(declare('2026-Q4', figures, true));
		// Read as Latin-1, the euro sign's byte 0xA4 shows as ¤.
		expect(compact(Buffer.from(bytes).toString('latin1'))).toBe(
			compact(`<?xml version="1.0" encoding="ISO-8859-15" standalone="no"?>
			<Anmeldungssteuern xmlns="http://finkonsens.de/elster/elsteranmeldung/ustva/v2026" version="2026">
				<Erstellungsdatum>20270106</Erstellungsdatum>
				<DatenLieferant>
					<Name>Yilmaz &amp; Söhne &lt;5 ¤ Service&gt;</Name>
					<Strasse>Straße des 17. Juni, Hinterhau</Strasse> <PLZ>80331</PLZ> <Ort>München</Ort>
				</DatenLieferant>
				<Steuerfall><Umsatzsteuervoranmeldung>
					<Jahr>2026</Jahr> <Zeitraum>44</Zeitraum> <Steuernummer>9198011310010</Steuernummer>
					<Kz10>1</Kz10> <Kz46>0</Kz46> <Kz47>0.19</Kz47> <Kz66>9.50</Kz66> <Kz67>0.19</Kz67>
					<Kz81>1000</Kz81> <Kz83>166.50</Kz83> <Kz86>-200</Kz86>
				</Umsatzsteuervoranmeldung></Steuerfall>
			</Anmeldungssteuern>`),
		);
	});

	it('holds only Kz 83 for a month without business', () => {
		const { Steuerfall } = parse(
			vatUploadFile(declare('2027-03', vatFigures([]))),
		).Anmeldungssteuern;
		expect(Steuerfall.Umsatzsteuervoranmeldung).toEqual({
			Jahr: '2027',
			Zeitraum: '03',
			Steuernummer: '9198011310010',
			Kz83: '0.00',
		});
	});
});

describe('a delivery for ERiC', () => {
	it('addresses a VAT return to the tax office and names the vendor', () => {
		const { form, xml } = elsterDelivery(declare('2027-03', vatFigures([])), '12345');
		const { TransferHeader, DatenTeil } = parse(xml).Elster;
		expect(form).toBe('UStVA_2027');
		expect(Object.keys(TransferHeader).join()).toBe(
			'Verfahren,DatenArt,Vorgang,HerstellerID,DatenLieferant,Datei,@_version',
		);
		expect(TransferHeader).toMatchObject({ Verfahren: 'ElsterAnmeldung', DatenArt: 'UStVA' });
		expect(DatenTeil.Nutzdatenblock.NutzdatenHeader.Empfaenger).toEqual({
			'@_id': 'F',
			'#text': '9198',
		});
		expect(compact(xml)).toContain('</Steuernummer><Kz09>12345</Kz09><Kz83>');
	});

	it('nests the EÜR with decimal commas, and with the fields that others require', () => {
		const figures = profitFigures([
			effect('revenue', 'photovoltaic', 100_000, 0),
			effect('energy', 'input19', 120_050, 22_810),
		]);
		const { form, xml } = elsterDelivery(declare('2026', figures), '12345');
		expect(form).toBe('EUER_2026');
		expect(compact(xml)).toContain('<Empfaenger id="L"><Ziel>BY</Ziel></Empfaenger>');
		expect(compact(xml)).toContain(
			compact(`<E6000017>Malerbetrieb</E6000017> <E6000602>120</E6000602> <E6000603>2</E6000603>
			<E6000604>1</E6000604> <E6000019>2</E6000019> </Allg>
			<BEin>
				<USt_StPflicht><Sum><E6000401>1000,00</E6000401></Sum></USt_StPflicht>
				<USt_Vereinnahmt_Unentgeltl><Sum><E6000601>0,00</E6000601></Sum></USt_Vereinnahmt_Unentgeltl>
				<GesamtSum><E6001201>1000,00</E6001201></GesamtSum>
			</BEin>
			<BAus>
				<Raumkosten_u_sonst>
					<Sonst_Aufw_betr_Grund><Sum><E6003301>1200,50</E6003301></Sum></Sonst_Aufw_betr_Grund>
					<Davon_Erhalt_Grundstueck><Sum><E6004015>0,00</E6004015></Sum></Davon_Erhalt_Grundstueck>
				</Raumkosten_u_sonst>
				<Sonst_unbeschraenkt><Vorsteuer><Sum><E6005001>228,10</E6005001></Sum></Vorsteuer></Sonst_unbeschraenkt>
				<Summe_BAus><E6005301>1428,60</E6005301></Summe_BAus>
			</BAus>
			<Ermittlung_Gewinn>
				<Uebertrag><E6005501>1000,00</E6005501><E6005601>1428,60</E6005601></Uebertrag>
				<Korrektur_GuV><E6006801>-428,60</E6006801></Korrektur_GuV>
				<Stpfl_GuV><E6007002>-428,60</E6007002><E6007202>-428,60</E6007202></Stpfl_GuV>
			</Ermittlung_Gewinn>
			<Zus_Angabe_EinzelUntern><Entnahme_Einlage>
				<Entnahme><Sum><E6006601>0,00</E6006601></Sum></Entnahme>
				<Einlage><Sum><E6006701>0,00</E6006701></Sum></Einlage>
			</Entnahme_Einlage></Zus_Angabe_EinzelUntern>
			</EUER><Vorsatz><Unterfallart>77</Unterfallart>`),
		);
	});

	it('has a place for every line of the statement', () => {
		const keys = Object.keys(profitFigures([]));
		const figures = Object.fromEntries(keys.map((kz) => [kz, Number(kz.slice(2)) * 100]));
		const { xml } = elsterDelivery(declare('2026', figures), '12345');
		expect(keys.filter((kz) => !xml.includes(`>${kz.slice(2)},00<`))).toEqual([]);
	});
});
