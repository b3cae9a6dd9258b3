import { letterOf } from '@/__tests__/support/letters';
import { followUpMail, letterMail, reminderMail } from '@/templates/mail/salesMails';

it('names document, amount and account', () => {
	const { subject, text } = letterMail(letterOf());
	expect(subject).toBe('Rechnung RE2027-1 von Malerbetrieb Yılmaz & Söhne GmbH');
	expect(text).toMatch(/^Guten Tag,\n[^]*238,00\s€[^]*04\.05\.2027[^]*DE89 3704/);
});

it('keeps a typed message as text', () => {
	const mail = letterMail(letterOf(), { message: '<img src=x>\nGruß' });
	expect(mail.text).toMatch(/^<img src=x>\nGruß\n\n/);
	expect(mail.html).toContain('&lt;img src=x&gt;<br />Gruß');
	expect(mail.html).not.toMatch(/<img|false|undefined/);
});

it('links to the quote in the language of the customer', () => {
	const link = 'https://office.example/q/abc';
	const quote = letterOf({ kind: 'quote', number: 'AN2027-4', buyer: { language: 'en' } });
	const mail = followUpMail(quote, { link });
	expect(mail.subject).toBe('Following up: Quote AN2027-4');
	expect(mail.text).toContain(link);
	expect(mail.html).toContain(`href="${link}"`);
});

it.each([
	[1, 'Zahlungserinnerung'],
	[2, 'Mahnung'],
	[3, 'Letzte Mahnung'],
])('asks at level %i for the open amount only', (level, title) => {
	const mail = reminderMail(letterOf(), { level, open: 3800, payBy: '2027-06-01' });
	expect(mail.subject).toBe(`${title}: Rechnung RE2027-1`);
	expect(mail.text).toMatch(/ 38,00\s€ offen.*01\.06\.2027/);
	expect(mail.text).not.toContain('238');
});
