import { TAX_NOTES } from '@/domain/sales/taxNotes';

export const de = {
	titles: {
		quote: 'Angebot',
		estimate: 'Kostenvoranschlag',
		confirmation: 'Auftragsbestätigung',
		invoice: 'Rechnung',
		partInvoice: 'Teilrechnung',
		downPayment: 'Abschlagsrechnung',
		finalInvoice: 'Schlussrechnung',
		cancellation: 'Stornorechnung',
		correction: 'Rechnungskorrektur',
	},
	draft: 'Entwurf',
	page: 'Seite {page} von {pages}',
	dated: (name: string, day: string) => `${name} vom ${day}`,
	info: {
		number: 'Nummer',
		issueDate: 'Datum',
		serviceDate: 'Leistungsdatum',
		servicePeriod: 'Leistungszeitraum',
		plannedService: 'Ausführung',
		validUntil: 'Gültig bis',
		dueDate: 'Fällig am',
		buyerReference: 'Ihre Referenz',
		leitwegId: 'Leitweg-ID',
		orderNumber: 'Bestellnummer',
		buyerVatId: 'Ihre USt-IdNr.',
		contact: 'Kontakt',
		site: 'Leistungsort',
	},
	basedOn: (quote: string) => `Grundlage: Angebot ${quote}`,
	cancels: (invoice: string) => `Storniert die Rechnung ${invoice}`,
	corrects: (invoice: string) => `Berichtigt die Rechnung ${invoice}`,
	replaces: (invoice: string) => `Ersetzt die Rechnung ${invoice}`,
	columns: {
		position: 'Pos.',
		text: 'Bezeichnung',
		qty: 'Menge',
		price: 'Preis €',
		vat: 'USt.',
		amount: 'Netto €',
		gross: 'Brutto €',
		plain: 'Betrag €',
	},
	option: 'Optional',
	alternative: (position: string) => `Alternative zu Pos. ${position}`,
	lineDiscount: (percent: string) => `abzüglich ${percent} Rabatt`,
	sectionSum: (position: string) => `Summe Abschnitt ${position}`,
	totals: {
		subtotal: 'Zwischensumme',
		discount: 'Rabatt',
		net: 'Summe netto',
		job: 'Gesamtleistung',
		jobNet: 'Gesamtleistung netto',
		restNet: 'Restbetrag netto',
		downPayment: (invoice: string) => `Erhaltener Abschlag, Rechnung ${invoice}`,
		correction: (note: string) => `Bereits berichtigt, Rechnungskorrektur ${note}`,
		received: (gross: string) => `netto aus ${gross} brutto`,
		vat: (rate: string, net: string) => `${rate} USt. auf ${net}`,
		includedVat: (rate: string, net: string) => `darin ${rate} USt. auf ${net} netto`,
		exempt: (net: string) => `Steuerfrei: ${net}`,
		total: 'Gesamtbetrag',
		totalWithVat: 'Gesamtbetrag inkl. USt.',
		rest: 'Restbetrag',
		credit: 'Betrag zu Ihren Gunsten',
		refund: 'Ihr Guthaben',
	},
	taxNotes: TAX_NOTES.de,
	notCounted: 'Beträge in Klammern (Optionen und Alternativen) sind in der Summe nicht enthalten.',
	binding: (day: string) => `An dieses Angebot halten wir uns bis zum ${day} gebunden.`,
	estimate:
		'Dieser Kostenvoranschlag ist unverbindlich. Ist eine wesentliche Überschreitung zu erwarten, teilen wir Ihnen das unverzüglich mit (§ 649 BGB).',
	confirmed: 'Vielen Dank für Ihren Auftrag, den wir hiermit bestätigen.',
	downPayment:
		'Dies ist eine Abschlagsrechnung über eine noch nicht abgeschlossene Leistung. Ihre Zahlung wird in der Schlussrechnung abgezogen.',
	labour: (net: string, vat: string, gross: string) =>
		`Arbeitskosten der Gesamtleistung nach § 35a EStG: ${gross} (${net} netto und ${vat} USt.).`,
	labourWithoutVat: (gross: string) =>
		`Arbeitskosten der Gesamtleistung nach § 35a EStG: ${gross}.`,
	keepTwoYears:
		'Als Privatperson sind Sie verpflichtet, diese Rechnung und den Zahlungsbeleg zwei Jahre lang aufzubewahren (§ 14b Abs. 1 UStG).',
	consumerDefault:
		'Sie kommen spätestens in Verzug, wenn Sie nicht innerhalb von 30 Tagen nach Fälligkeit und Zugang dieser Rechnung zahlen (§ 286 Abs. 3 BGB).',
	xmlView: 'Dies ist die Ansicht einer XRechnung. Maßgeblich ist die XML-Datei.',
	payment: {
		by: (amount: string, day: string) => `Bitte überweisen Sie ${amount} bis zum ${day}.`,
		now: (amount: string) => `Bitte überweisen Sie ${amount}.`,
		skonto: (day: string, percent: string, discount: string, amount: string) =>
			`Bei Zahlung bis zum ${day} ziehen Sie ${percent} Skonto (${discount}) ab und zahlen ${amount}.`,
		skontoOffer: (percent: string, days: number) =>
			`${percent} Skonto bei Zahlung innerhalb von ${days === 1 ? 'einem Tag' : `${days} Tagen`} ab Rechnungsdatum.`,
		retention: (percent: string, amount: string, day: string) =>
			`Der Sicherheitseinbehalt von ${percent} (${amount}) ist am ${day} fällig.`,
		refund: (amount: string) =>
			`${amount} verrechnen wir mit offenen Beträgen oder erstatten sie Ihnen.`,
		nothing: 'Es ist nichts zu zahlen.',
		holder: 'Empfänger',
		purpose: 'Verwendungszweck',
		scan: 'GiroCode',
	},
	footer: {
		phone: 'Tel.',
		taxNumber: 'Steuernummer',
		vatId: 'USt-IdNr.',
		seat: 'Sitz:',
		directors: 'Geschäftsführung:',
	},
	terms: 'Bedingungen',
	withdrawal: {
		title: 'Widerrufsbelehrung',
		formTitle: 'Muster-Widerrufsformular',
		formHint:
			'(Wenn Sie den Vertrag widerrufen wollen, dann füllen Sie bitte dieses Formular aus und senden Sie es zurück.)',
		to: (contact: string) => `An ${contact}:`,
		blanks: [
			'Hiermit widerrufe(n) ich/wir (*) den von mir/uns (*) abgeschlossenen Vertrag über den Kauf der folgenden Waren (*)/die Erbringung der folgenden Dienstleistung (*)',
			'Bestellt am (*)/erhalten am (*)',
			'Name des/der Verbraucher(s)',
			'Anschrift des/der Verbraucher(s)',
			'Unterschrift des/der Verbraucher(s) (nur bei Mitteilung auf Papier)',
			'Datum',
		],
		footnote: '(*) Unzutreffendes streichen.',
	},
};

export type Words = typeof de;
