export { camtOf, csvOf, mt940Of, OWN_IBAN } from '@/bench/support/statements';

export const BOOKING = {
	date: '2027-03-01',
	amount: '238.00',
	name: 'Jürgen Groß',
	purpose: 'Danke',
};

export const importFile = async (office, content, more = {}) =>
	office.post('/bank/import', { fileKey: await office.upload(content, 'umsaetze'), ...more });
