import type { Letter } from '@/domain/sales/letter';

const de = {
	for: 'Für',
	pdf: 'Als PDF herunterladen',
	confirmationPdf: 'Auftragsbestätigung herunterladen',
	choose: 'Wählen Sie Optionen und Alternativen. Die Summe passt sich an.',
	netPrices: 'Die Preise der Positionen sind Nettopreise.',
	update: 'Summe neu berechnen',
	answer: 'Ihre Antwort',
	name: 'Ihr Vor- und Nachname',
	accept: 'Angebot verbindlich annehmen',
	// § 312j (3) BGB
	order: 'Zahlungspflichtig bestellen',
	decline: 'Angebot ablehnen',
	confirmDecline: 'Ablehnung senden',
	problems: {
		name: 'Bitte geben Sie Ihren Namen ein.',
		email: 'Bitte geben Sie eine gültige E-Mail-Adresse ein.',
		choice: 'Bitte wählen Sie zu jeder Position höchstens eine Alternative.',
		total: 'Die Summe hat sich durch Ihre Auswahl geändert. Bitte prüfen und bestätigen Sie sie.',
		offline: 'Die Summe konnte nicht neu berechnet werden. Bitte prüfen Sie Ihre Verbindung.',
	},
	states: {
		accepted: 'Vielen Dank für Ihren Auftrag.',
		declined: 'Das Angebot wurde abgelehnt.',
		withdrawn: 'Der Widerruf ist eingegangen.',
		expired:
			'Dieses Angebot ist abgelaufen. Bitte sprechen Sie uns an, wenn Sie noch Interesse haben.',
		replaced:
			'Dieses Angebot wurde durch eine neuere Fassung ersetzt und kann nicht mehr angenommen werden.',
	},
	answeredBy: 'Name',
	answeredAt: 'Eingang',
	mailedTo: 'Bestätigung gesendet an',
	keepPage:
		'Es wurde keine E-Mail versandt. Bitte speichern oder drucken Sie diese Seite als Nachweis.',
	// § 356a BGB
	withdraw: 'Vertrag widerrufen',
	confirmWithdrawal: 'Widerruf bestätigen',
	withdrawOnline:
		'Sie können Ihr Widerrufsrecht nach der Bestellung auch online auf dieser Seite ausüben. Den Eingang bestätigen wir Ihnen mit Datum und Uhrzeit.',
	declaration: (quote: string, seller: string) =>
		`Hiermit widerrufe ich den Vertrag mit ${seller} zu: ${quote}.`,
	receiptEmail: 'E-Mail-Adresse für die Eingangsbestätigung',
	receipt: 'Eingangsbestätigung Ihres Widerrufs',
	received: 'Der folgende Widerruf ist bei uns eingegangen:',
	back: 'Zurück',
	unknown: 'Dieser Link ist ungültig. Bitte prüfen Sie, ob er vollständig ist.',
};

const en: typeof de = {
	for: 'For',
	pdf: 'Download as PDF',
	confirmationPdf: 'Download the order confirmation',
	choose: 'Choose your options and alternatives. The total follows.',
	netPrices: 'The prices of the lines are net of VAT.',
	update: 'Recalculate the total',
	answer: 'Your answer',
	name: 'Your full name',
	accept: 'Accept the quote',
	order: 'Order with obligation to pay',
	decline: 'Decline the quote',
	confirmDecline: 'Send the refusal',
	problems: {
		name: 'Please enter your name.',
		email: 'Please enter a valid e-mail address.',
		choice: 'Please choose at most one alternative for each line.',
		total: 'Your choice has changed the total. Please check and confirm it.',
		offline: 'The total could not be recalculated. Please check your connection.',
	},
	states: {
		accepted: 'Thank you for your order.',
		declined: 'The quote has been declined.',
		withdrawn: 'The withdrawal has been received.',
		expired: 'This quote has expired. Please get in touch if you are still interested.',
		replaced: 'This quote has been replaced by a newer version and can no longer be accepted.',
	},
	answeredBy: 'Name',
	answeredAt: 'Received',
	mailedTo: 'Confirmation sent to',
	keepPage: 'No e-mail was sent. Please save or print this page as your receipt.',
	withdraw: 'Withdraw from contract here',
	confirmWithdrawal: 'Confirm withdrawal',
	withdrawOnline:
		'Once you have ordered, you can also withdraw online on this page. We will confirm receipt with its date and time.',
	declaration: (quote, seller) =>
		`I hereby withdraw from the contract with ${seller} for: ${quote}.`,
	receiptEmail: 'E-mail address for the receipt',
	receipt: 'Receipt of your withdrawal',
	received: 'We have received the following withdrawal:',
	back: 'Back',
	unknown: 'This link is not valid. Please check that it is complete.',
};

export const PAGE_WORDS = { de, en };

export const pageWordsOf = ({ buyer }: Letter) => PAGE_WORDS[buyer.language];

export type Problem = keyof typeof de.problems;
export type ClosedState = keyof typeof de.states;
