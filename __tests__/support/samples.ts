export const BUSINESS = {
	name: 'Malerbetrieb Yılmaz',
	legalForm: 'Einzelunternehmen',
	address: { street: 'Farbgasse 4', postcode: '80331', city: 'München', country: 'DE' },
	taxNumber: '198/113/10010',
	vatId: 'DE136695976',
	smallBusiness: false,
	iban: 'DE02120300000000202051',
	numberPrefix: 'RE',
	locale: 'de',
	contactName: 'Deniz Yılmaz',
	phone: '089 1234567',
	email: 'buero@yilmaz.example',
	state: 'DE-BY',
};

export const CUSTOMER = {
	name: 'Müller Bau GmbH',
	kind: 'b2b',
	email: 'rechnung@mueller.example',
	address: { street: 'Hauptstraße 1', postcode: '10115', city: 'Berlin', country: 'DE' },
};

export const line = (qty, unitPrice, more = {}) => ({
	text: 'Leistung',
	qty,
	unitPrice,
	vatRate: 19,
	...more,
});
