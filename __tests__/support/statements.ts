export const OWN_IBAN = 'DE89370400440532013000';

/** A booking is `{date, amount, name?, purpose?, iban?, status?}`, its amount a decimal string. */
export const BOOKING = {
	date: '2027-03-01',
	amount: '238.00',
	name: 'Jürgen Groß',
	purpose: 'Danke',
};

const unsigned = (amount) => amount.replace('-', '');
const isOut = (amount) => amount.startsWith('-');

function camtEntry({ date, amount, name = '', purpose = '', iban = '', status = 'BOOK' }) {
	const role = isOut(amount) ? 'Cdtr' : 'Dbtr';
	return `<Ntry><Amt Ccy="EUR">${unsigned(amount)}</Amt><CdtDbtInd>${isOut(amount) ? 'DBIT' : 'CRDT'}</CdtDbtInd>
<Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>${date}</Dt></BookgDt><NtryDtls><TxDtls><RltdPties>
<${role}><Pty><Nm>${name}</Nm></Pty></${role}><${role}Acct><Id><IBAN>${iban}</IBAN></Id></${role}Acct>
</RltdPties><RmtInf><Ustrd>${purpose}</Ustrd></RmtInf></TxDtls></NtryDtls></Ntry>`;
}

export const camtOf = (bookings, account = OWN_IBAN) => `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.052.001.08"><BkToCstmrAcctRpt><Rpt><Id>1</Id>
<Acct><Id><IBAN>${account}</IBAN></Id></Acct>${bookings.map(camtEntry).join('')}</Rpt></BkToCstmrAcctRpt></Document>`;

function mt940Entry({ date, amount, name = '', purpose = '', iban = '' }) {
	const digits = date.replaceAll('-', '');
	const subfields = `SVWZ+${purpose}`.match(/.{1,27}/g).map((text, index) => `?2${index}${text}`);
	return [
		`:61:${digits.slice(2)}${digits.slice(4)}${isOut(amount) ? 'D' : 'C'}R${unsigned(amount).replace('.', ',')}NTRFNONREF`,
		...`:86:166?00GUTSCHRIFT${subfields.join('')}?31${iban}?32${name}`.match(/.{1,65}/g),
	];
}

export function mt940Of(bookings) {
	const cents = bookings.reduce((total, { amount }) => total + Math.round(amount * 100), 0);
	const closing = `${cents < 0 ? 'D' : 'C'}270331EUR${(Math.abs(cents) / 100).toFixed(2).replace('.', ',')}`;
	const head = [':20:STARTUMS', ':25:37040044/532013000', ':28C:1/1', ':60F:C270101EUR0,'];
	return [...head, ...bookings.flatMap(mt940Entry), `:62F:${closing}`, '-', ''].join('\r\n');
}

const CSV_HEADER =
	'Auftragskonto;Buchungstag;Verwendungszweck;Beguenstigter/Zahlungspflichtiger;Kontonummer/IBAN;Betrag;Waehrung;Info';

function csvRow({ date, amount, name = '', purpose = '', iban = '', status = 'BOOK' }) {
	const info = status === 'BOOK' ? 'Umsatz gebucht' : 'Umsatz vorgemerkt';
	const day = date.split('-').reverse().join('.');
	const cells = [OWN_IBAN, day, purpose, name, iban, amount.replace('.', ','), 'EUR', info];
	return cells.map((cell) => `"${cell}"`).join(';');
}

export const csvOf = (bookings) => [CSV_HEADER, ...bookings.map(csvRow), ''].join('\r\n');

export const importFile = async (office, content, more = {}) =>
	office.post('/bank/import', { fileKey: await office.upload(content, 'umsaetze'), ...more });
