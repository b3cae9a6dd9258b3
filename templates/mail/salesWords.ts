const de = {
	greeting: (name: string) => `Guten Tag ${name},`.replace(' ,', ','),
	regards: 'Mit freundlichen Grüßen',
	from: (title: string, seller: string) => `${title} von ${seller}`,
	attached: (title: string) => `im Anhang erhalten Sie das folgende Dokument: ${title}.`,
	answer: 'Angebot ansehen und beantworten',
	followUpSubject: (title: string) => `Nachfrage: ${title}`,
	followUp: (quote: string) =>
		`konnten Sie unser Angebot ${quote} schon prüfen? Wenn Sie Fragen haben oder etwas ändern möchten, antworten Sie einfach auf diese E-Mail.`,
	open: 'Offener Betrag',
	payBy: 'Zahlbar bis',
	levels: { 1: 'Zahlungserinnerung', 2: 'Mahnung', 3: 'Letzte Mahnung' },
	reminders: {
		1: (invoice: string, open: string, day: string) =>
			`zu unserer Rechnung ${invoice} sind noch ${open} offen. Sicher ist das nur übersehen worden. Bitte überweisen Sie den Betrag bis zum ${day}.`,
		2: (invoice: string, open: string, day: string) =>
			`zu unserer Rechnung ${invoice} sind trotz Fälligkeit weiterhin ${open} offen. Wir fordern Sie auf, den Betrag bis zum ${day} zu überweisen.`,
		3: (invoice: string, open: string, day: string) =>
			`zu unserer Rechnung ${invoice} sind noch immer ${open} offen. Geht der Betrag nicht bis zum ${day} bei uns ein, behalten wir uns das gerichtliche Mahnverfahren vor.`,
	},
	crossed: 'Falls Sie inzwischen gezahlt haben, betrachten Sie diese Nachricht als erledigt.',
};

const en: typeof de = {
	greeting: (name) => `Hello ${name},`.replace(' ,', ','),
	regards: 'Kind regards',
	from: (title, seller) => `${title} from ${seller}`,
	attached: (title) => `Please find this document attached: ${title}.`,
	answer: 'View and answer the quote',
	followUpSubject: (title) => `Following up: ${title}`,
	followUp: (quote) =>
		`Have you had a chance to look at our quote ${quote}? If you have questions or would like a change, just reply to this e-mail.`,
	open: 'Amount open',
	payBy: 'Pay by',
	levels: { 1: 'Payment reminder', 2: 'Second reminder', 3: 'Final reminder' },
	reminders: {
		1: (invoice, open, day) =>
			`${open} of our invoice ${invoice} is still open. It may simply have been overlooked. Please transfer the amount by ${day}.`,
		2: (invoice, open, day) =>
			`${open} of our invoice ${invoice} is overdue and remains unpaid. We ask you to transfer the amount by ${day}.`,
		3: (invoice, open, day) =>
			`${open} of our invoice ${invoice} has still not been paid. If the amount does not reach us by ${day}, we may apply for a court order for payment.`,
	},
	crossed: 'If you have paid in the meantime, please disregard this message.',
};

export const MAIL_WORDS = { de, en };
