import { kindOf } from '@/domain/tax/periods';
import { version } from '@/package.json';

import { profitPayload } from './profitReturn';
import { vatPayload } from './vatReturn';
import { type Declaration, fieldText, PRODUCT, toXml, type XmlTree } from './xml';

const PROCEDURES = {
	vat_advance: { Verfahren: 'ElsterAnmeldung', DatenArt: 'UStVA' },
	pnl: { Verfahren: 'ElsterErklaerung', DatenArt: 'EUER' },
};

function transferHeader({ period, filer }: Declaration, vendorId: string): XmlTree {
	const { street, postcode, city } = filer.address;
	const state = kindOf(period) === 'pnl' ? filer.state?.slice(3) : undefined;
	return {
		'@version': '11',
		...PROCEDURES[kindOf(period)],
		Vorgang: 'send-Auth',
		Empfaenger: state && { '@id': 'L', Ziel: state },
		HerstellerID: vendorId,
		DatenLieferant: fieldText(`${filer.name}, ${street}, ${postcode} ${city}`, 256),
		Datei: { Verschluesselung: 'CMSEncryptedData', Kompression: 'GZIP', TransportSchluessel: '' },
	};
}

/** A return as ERiC takes it: ElsterXML 11, and the name of the form's version. */
export function elsterDelivery(declaration: Declaration, vendorId: string) {
	const { period, filer } = declaration;
	const kind = kindOf(period);
	const block: XmlTree = {
		NutzdatenHeader: {
			'@version': '11',
			NutzdatenTicket: '1',
			Empfaenger: { '@id': 'F', '#text': filer.taxNumber.slice(0, 4) },
			Hersteller: { ProduktName: PRODUCT, ProduktVersion: version },
		},
		Nutzdaten: kind === 'pnl' ? profitPayload(declaration) : vatPayload(declaration, vendorId),
	};
	const root: XmlTree = {
		'@xmlns': 'http://www.elster.de/elsterxml/schema/v11',
		TransferHeader: transferHeader(declaration, vendorId),
		DatenTeil: { Nutzdatenblock: block },
	};
	return {
		form: `${PROCEDURES[kind].DatenArt}_${period.slice(0, 4)}`,
		xml: `<?xml version="1.0" encoding="UTF-8"?>\n${toXml({ Elster: root })}`,
	};
}
