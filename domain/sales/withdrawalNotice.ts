import type { BusinessProfile } from '@/domain/business/schemas';
import type { LetterLanguage } from '@/domain/languages';

type Trader = Pick<BusinessProfile, 'name' | 'address' | 'phone' | 'email'>;

/** Whom a consumer writes to in order to withdraw. */
export const withdrawalContact = ({ name, address, phone, email }: Trader): string =>
	[name, address.street, `${address.postcode} ${address.city}`, phone, email]
		.filter(Boolean)
		.join(', ');

// The German is the statutory model for services (Anlage 1 zu Art. 246a § 1 Abs. 2 EGBGB), which
// protects the trader only while it is used word for word.
const NOTICES: Record<LetterLanguage, (contact: string) => string[]> = {
	de: (contact) => [
		'Widerrufsrecht',
		'Sie haben das Recht, binnen vierzehn Tagen ohne Angabe von Gründen diesen Vertrag zu widerrufen. Die Widerrufsfrist beträgt vierzehn Tage ab dem Tag des Vertragsabschlusses.',
		`Um Ihr Widerrufsrecht auszuüben, müssen Sie uns (${contact}) mittels einer eindeutigen Erklärung (z. B. ein mit der Post versandter Brief oder eine E-Mail) über Ihren Entschluss, diesen Vertrag zu widerrufen, informieren. Sie können dafür das beigefügte Muster-Widerrufsformular verwenden, das jedoch nicht vorgeschrieben ist.`,
		'Zur Wahrung der Widerrufsfrist reicht es aus, dass Sie die Mitteilung über die Ausübung des Widerrufsrechts vor Ablauf der Widerrufsfrist absenden.',
		'Folgen des Widerrufs',
		'Wenn Sie diesen Vertrag widerrufen, haben wir Ihnen alle Zahlungen, die wir von Ihnen erhalten haben, einschließlich der Lieferkosten (mit Ausnahme der zusätzlichen Kosten, die sich daraus ergeben, dass Sie eine andere Art der Lieferung als die von uns angebotene, günstigste Standardlieferung gewählt haben), unverzüglich und spätestens binnen vierzehn Tagen ab dem Tag zurückzuzahlen, an dem die Mitteilung über Ihren Widerruf dieses Vertrags bei uns eingegangen ist. Für diese Rückzahlung verwenden wir dasselbe Zahlungsmittel, das Sie bei der ursprünglichen Transaktion eingesetzt haben, es sei denn, mit Ihnen wurde ausdrücklich etwas anderes vereinbart; in keinem Fall werden Ihnen wegen dieser Rückzahlung Entgelte berechnet.',
		'Haben Sie verlangt, dass die Dienstleistungen während der Widerrufsfrist beginnen sollen, so haben Sie uns einen angemessenen Betrag zu zahlen, der dem Anteil der bis zu dem Zeitpunkt, zu dem Sie uns von der Ausübung des Widerrufsrechts hinsichtlich dieses Vertrags unterrichten, bereits erbrachten Dienstleistungen im Vergleich zum Gesamtumfang der im Vertrag vorgesehenen Dienstleistungen entspricht.',
	],
	en: (contact) => [
		'Right of withdrawal',
		'You may withdraw from this contract within 14 days without giving a reason. The period runs for 14 days from the day on which the contract is concluded.',
		`To withdraw, tell us (${contact}) of your decision in a clear statement, such as a letter sent by post or an e-mail. You may use the attached model form, but you do not have to.`,
		'You meet the deadline if you send your statement before the period ends.',
		'Effects of withdrawal',
		'If you withdraw, we will repay all payments received from you, including delivery costs (except extra costs of a delivery other than our cheapest standard delivery), without delay and at the latest 14 days after the day on which your statement reaches us. We will use the means of payment that you used, unless you have expressly agreed otherwise. The repayment costs you nothing.',
		'If you asked for the services to begin during the withdrawal period, you owe us a fair amount for the share of the agreed services that we had provided when you told us of your withdrawal.',
	],
};

/** The notice that a quote to a consumer carries unless the business has written its own. */
export const defaultWithdrawalNotice = (trader: Trader, language: LetterLanguage = 'de'): string =>
	NOTICES[language](withdrawalContact(trader)).join('\n\n');
