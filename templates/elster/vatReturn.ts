import iconv from 'iconv-lite';

import { toDecimal } from '@/domain/money';
import { figureOf, type Figures, keysOf, type Kz, numberOf } from '@/domain/tax/figures';
import { lengthOf, ordinalOf } from '@/domain/tax/periods';
import { isBase, VAT_PAIRS } from '@/domain/tax/vatForm';

import { CHARSET, type Declaration, fieldText, toXml, type XmlTree } from './xml';

function isDeclared(figures: Figures, kz: Kz): boolean {
	const together = VAT_PAIRS.find((pair) => pair.includes(kz)) ?? [kz];
	return kz === 'kz83' || together.some((key) => figureOf(figures, key) !== 0);
}

function amountFields(figures: Figures): XmlTree {
	const keys = keysOf(figures).filter((kz) => isDeclared(figures, kz));
	return Object.fromEntries(
		keys
			.sort((a, b) => numberOf(a) - numberOf(b))
			.map((kz) => {
				const cents = figureOf(figures, kz);
				return [`Kz${numberOf(kz)}`, isBase(kz) ? String(cents / 100) : toDecimal(cents)];
			}),
	);
}

/** The Umsatzsteuer-Voranmeldung. Only a return sent through ERiC carries a `vendorId`. */
export function vatPayload(declaration: Declaration, vendorId?: string): XmlTree {
	const { period, figures, filer, createdOn, isCorrection } = declaration;
	const year = period.slice(0, 4);
	return {
		Anmeldungssteuern: {
			'@xmlns': `http://finkonsens.de/elster/elsteranmeldung/ustva/v${year}`,
			'@version': year,
			Erstellungsdatum: createdOn.replaceAll('-', ''),
			DatenLieferant: {
				Name: fieldText(filer.name, 45),
				Strasse: fieldText(filer.address.street, 30),
				PLZ: fieldText(filer.address.postcode, 12),
				Ort: fieldText(filer.address.city, 30),
			},
			Steuerfall: {
				Umsatzsteuervoranmeldung: {
					Jahr: year,
					Zeitraum: lengthOf(period) === 'quarter' ? `4${ordinalOf(period)}` : period.slice(5),
					Steuernummer: filer.taxNumber,
					Kz09: vendorId,
					Kz10: isCorrection ? '1' : undefined,
					...amountFields(figures),
				},
			},
		},
	};
}

/** The file that Mein ELSTER reads into its form. */
export function vatUploadFile(declaration: Declaration): Uint8Array {
	const head = `<?xml version="1.0" encoding="${CHARSET}" standalone="no"?>\n`;
	return iconv.encode(head + toXml(vatPayload(declaration)), CHARSET);
}
